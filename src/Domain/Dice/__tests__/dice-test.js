import { DIE_SIDE_COUNTS, pickCoinFace, pickDieValue } from '../dice';

const SAMPLE_COUNT = 1200;

/** Counts the results of `pickResult` over evenly spaced values of the random source. */
function countResults(pickResult) {
    const counts = {};
    for (let index = 0; index < SAMPLE_COUNT; index++) {
        const result = pickResult(() => (index + 0.5) / SAMPLE_COUNT);
        counts[result] = (counts[result] ?? 0) + 1;
    }
    return counts;
}

it.each(DIE_SIDE_COUNTS)('gives each value of a d%i the same probability', (sideCount) => {
    const expectedCounts = Array.from({ length: sideCount }, (_, index) => [index + 1, SAMPLE_COUNT / sideCount]);

    expect(countResults((random) => pickDieValue(sideCount, random))).toEqual(Object.fromEntries(expectedCounts));
});

it('gives both coin faces the same probability', () => {
    expect(countResults(pickCoinFace)).toEqual({ heads: 600, tails: 600 });
});
