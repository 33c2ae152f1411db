import { countPrintedPacks, listDraftSets, replaceSet, resizeSets } from '../chaosDraft';
import { createSeededRandom } from 'test/fakes/createSeededRandom';

const CURRENT_DATE = '2025-01-01';
const BOOSTER_SET = {
    code: 'one',
    name: 'One',
    type: 'expansion',
    releasedAt: CURRENT_DATE,
    isDigital: false,
    boosterCounts: { common: 100, uncommon: 80, rare: 50 }
};

const createSets = (count) => Array.from({ length: count }, (_, index) => ({ code: `set-${index}` }));
const drawSets = (draftSets, sets = []) =>
    resizeSets({ playerCount: 8, roundCount: 3, sets }, draftSets, createSeededRandom());

const PRINTED_DRAFT = { sets: createSets(3), requestId: 'draft' };
const DRAFT_JOBS = Array.from({ length: 48 }, (_, index) => ({
    requestId: 'draft',
    content: { type: index % 16 === 0 ? 'header' : 'card' }
}));

it('lists a paper booster set from its release date', () => {
    expect(listDraftSets([BOOSTER_SET], CURRENT_DATE)).toEqual([
        { code: 'one', name: 'One', releasedAt: CURRENT_DATE }
    ]);
});

it.each([
    ['a digital set', { isDigital: true }],
    ['an unreleased set', { releasedAt: '2025-01-02' }],
    ['a set of preconstructed decks', { type: 'commander' }],
    ['a set without English cards', { code: 'fbb' }],
    ['a bonus sheet', { boosterCounts: { special: 121 } }],
    ['a set that cannot fill a booster', { boosterCounts: { common: 2, rare: 40 } }]
])('does not list %s', (_, changes) => {
    expect(listDraftSets([{ ...BOOSTER_SET, ...changes }], CURRENT_DATE)).toEqual([]);
});

it('draws a different set for each pack', () => {
    expect(new Set(drawSets(createSets(24))).size).toBe(24);
});

it('repeats sets evenly when there are fewer sets than packs', () => {
    expect(drawSets(createSets(2)).filter(({ code }) => code === 'set-0')).toHaveLength(12);
});

it('keeps the drawn sets when packs are added', () => {
    expect(drawSets(createSets(100), createSets(6)).slice(0, 6)).toEqual(createSets(6));
});

it('replaces one set with a set that is not in the draft', () => {
    const [first, second, third, fourth] = createSets(4);

    const sets = replaceSet([first, second, third], 1, createSets(4), createSeededRandom());

    expect(sets).toEqual([first, fourth, third]);
});

it('keeps a set that has no replacement', () => {
    expect(replaceSet(createSets(1), 0, createSets(1), createSeededRandom())).toEqual(createSets(1));
});

it.each([
    [0, 48],
    [0, 33],
    [1, 32],
    [3, 0]
])('counts %i of 3 packs as printed with %i jobs left', (expectedCount, jobCount) => {
    const jobs = [{ requestId: 'other' }, ...DRAFT_JOBS.slice(DRAFT_JOBS.length - jobCount)];

    expect(countPrintedPacks(PRINTED_DRAFT, jobs)).toBe(expectedCount);
});

it('does not count a pack as printed after a card is removed from a later pack', () => {
    expect(countPrintedPacks(PRINTED_DRAFT, DRAFT_JOBS.slice(15, -1))).toBe(0);
});
