import fc from 'fast-check';

import { dealArtwork, listCardPins, planArtwork } from '../artworkSelection';
import { DEAL_MODES } from 'Constants/settings';
import { createSeededRandom } from 'test/fakes/createSeededRandom';

const createArtworks = (ids) => ids.map((id) => ({ id, isCrossover: id === 'crossover' }));
const ARTWORKS = createArtworks(['a', 'b', 'c']);

/** Keeps the deal state between calls, as the artwork manager does. */
function createDealer(baseOptions) {
    const defaults = {
        mode: 'sequential',
        isCrossoverAllowed: true,
        pinnedArtworkId: null,
        excludedArtworkIds: [],
        random: createSeededRandom()
    };
    let state;

    function runStep(step, { artworks = ARTWORKS, ...options } = {}) {
        const { artwork, dealState } = step(artworks, state, { ...defaults, ...baseOptions, ...options });
        state = dealState ?? state;
        return artwork?.id ?? null;
    }

    return {
        planId: () => runStep(planArtwork),
        dealIds: (count, options) => Array.from({ length: count }, () => runStep(dealArtwork, options))
    };
}

describe.each(DEAL_MODES)('in %s mode', (mode) => {
    it('deals only the pinned artwork', () => {
        expect(createDealer({ mode, pinnedArtworkId: 'b' }).dealIds(3)).toEqual(['b', 'b', 'b']);
    });

    it('skips excluded artworks', () => {
        expect(new Set(createDealer({ mode, excludedArtworkIds: ['b'] }).dealIds(30))).toEqual(new Set(['a', 'c']));
    });

    it('deals the full set when every artwork is excluded', () => {
        expect(new Set(createDealer({ mode, excludedArtworkIds: ['a', 'b', 'c'] }).dealIds(30)).size).toBe(3);
    });

    it('skips crossover artworks when they are not allowed', () => {
        const artworks = createArtworks(['a', 'crossover', 'b']);

        expect(createDealer({ mode, isCrossoverAllowed: false }).dealIds(30, { artworks })).not.toContain('crossover');
    });

    it('deals the planned artwork', () => {
        const dealer = createDealer({ mode });

        for (let dealIndex = 0; dealIndex < 20; dealIndex++) {
            const plannedId = dealer.planId();
            expect(dealer.dealIds(1)).toEqual([plannedId]);
        }
    });

    it('replaces a planned artwork that was excluded afterwards', () => {
        const dealer = createDealer({ mode });
        const plannedId = dealer.planId();

        expect(dealer.dealIds(1, { excludedArtworkIds: [plannedId] })).not.toEqual([plannedId]);
    });
});

it('deals null for a card without artworks', () => {
    expect(createDealer().dealIds(1, { artworks: [] })).toEqual([null]);
});

it('deals a pinned crossover artwork even when crossovers are not allowed', () => {
    const dealer = createDealer({ isCrossoverAllowed: false, pinnedArtworkId: 'crossover' });

    expect(dealer.dealIds(1, { artworks: createArtworks(['a', 'crossover']) })).toEqual(['crossover']);
});

describe('listCardPins', () => {
    const card = { id: 'wolf', artworks: ARTWORKS };
    const tokens = [{ id: 'wolf' }, { id: 'wolf-with-deathtouch' }];

    it.each([
        ['includes a pin of the card', { cardId: 'wolf', artworkId: 'a' }, 1],
        [
            'omits a pin of another token with the same illustration',
            { cardId: 'wolf-with-deathtouch', artworkId: 'a' },
            0
        ],
        ['includes a pin whose token id changed in an update', { cardId: 'previous-wolf', artworkId: 'a' }, 1],
        ['omits a pin of an artwork that the card lacks', { cardId: 'previous-wolf', artworkId: 'other' }, 0]
    ])('%s', (_, pin, expectedCount) => {
        expect(listCardPins(card, [pin], tokens)).toHaveLength(expectedCount);
    });
});

it('cycles in order in sequential mode', () => {
    expect(createDealer().dealIds(4)).toEqual(['a', 'b', 'c', 'a']);
});

it('continues a sequence when an update adds an artwork before its position', () => {
    const dealer = createDealer();
    dealer.dealIds(2);

    expect(dealer.dealIds(2, { artworks: createArtworks(['new', 'a', 'b', 'c']) })).toEqual(['c', 'new']);
});

it('starts a sequence at the first artwork after a change of mode', () => {
    const dealer = createDealer();
    dealer.dealIds(2, { mode: 'shuffle' });

    expect(dealer.dealIds(1)).toEqual(['a']);
});

describe('shuffle mode', () => {
    const seeds = fc.integer({ min: 1, max: 1e6 });
    const dealShuffled = (seed, count) =>
        createDealer({ mode: 'shuffle', random: createSeededRandom(seed) }).dealIds(count);

    it('deals every artwork once in each round', () => {
        fc.assert(
            fc.property(seeds, (seed) => {
                const ids = dealShuffled(seed, 9);
                return [0, 3, 6].every((start) => new Set(ids.slice(start, start + 3)).size === 3);
            })
        );
    });

    it('never deals an artwork twice in a row', () => {
        fc.assert(
            fc.property(seeds, (seed) => dealShuffled(seed, 12).every((id, index, ids) => id !== ids[index - 1]))
        );
    });

    it('adds a new artwork to the current round', () => {
        const dealer = createDealer({ mode: 'shuffle' });

        const ids = [...dealer.dealIds(2), ...dealer.dealIds(2, { artworks: createArtworks(['a', 'b', 'c', 'd']) })];

        expect(ids.sort()).toEqual(['a', 'b', 'c', 'd']);
    });
});

it('repeats an artwork a third of the time in random mode with three artworks', () => {
    const ids = createDealer({ mode: 'random' }).dealIds(3000);

    expect(ids.filter((id, index) => id === ids[index - 1]).length / ids.length).toBeCloseTo(1 / 3, 1);
});
