import fc from 'fast-check';

import { canFillBooster, drawBooster } from '../booster';
import { createSeededRandom } from 'test/fakes/createSeededRandom';

const ORDINARY_COUNTS = { common: 30, uncommon: 12, rare: 8, mythic: 3, basicLand: 5 };

function createSetCards(boosterCounts) {
    return Object.entries(boosterCounts).flatMap(([pool, count]) =>
        Array.from({ length: count }, (_, index) => ({
            name: `${pool} ${index}`,
            rarity: pool === 'basicLand' ? 'common' : pool,
            isBasicLand: pool === 'basicLand',
            isInBooster: true
        }))
    );
}

function drawCards(setCards, boosterCount = 1) {
    const random = createSeededRandom();
    return Array.from({ length: boosterCount }, () => drawBooster(setCards, random)).flat();
}

function countDrawnPools(boosterCounts, boosterCount) {
    const counts = {};
    for (const { isBasicLand, rarity } of drawCards(createSetCards(boosterCounts), boosterCount)) {
        const pool = isBasicLand ? 'basicLand' : rarity;
        counts[pool] = (counts[pool] ?? 0) + 1;
    }
    return counts;
}

describe('drawBooster', () => {
    it('draws 10 commons, 3 uncommons, a rare and a basic land from a set without mythics', () => {
        const counts = countDrawnPools({ ...ORDINARY_COUNTS, mythic: 0 }, 100);

        expect(counts).toEqual({ common: 1000, uncommon: 300, rare: 100, basicLand: 100 });
    });

    it('replaces the rare with a mythic in one booster of eight', () => {
        const { mythic } = countDrawnPools(ORDINARY_COUNTS, 8000);

        // The standard deviation of the count is 30.
        expect(Math.abs(mythic - 1000)).toBeLessThan(90);
    });

    it('fills a missing rarity from the next lower one', () => {
        expect(countDrawnPools({ common: 30, uncommon: 12, basicLand: 5 })).toMatchObject({ uncommon: 4 });
    });

    it('replaces a missing basic land with a common', () => {
        expect(countDrawnPools({ common: 30, uncommon: 12, rare: 8 })).toEqual({ common: 11, uncommon: 3, rare: 1 });
    });

    it('fills every slot of a set that has only special cards', () => {
        expect(countDrawnPools({ special: 20 })).toEqual({ special: 15 });
    });

    it('skips cards that are not in boosters', () => {
        const promoCard = { name: 'Promo', rarity: 'rare', isBasicLand: false, isInBooster: false };

        expect(drawCards([...createSetCards(ORDINARY_COUNTS), promoCard], 200)).not.toContain(promoCard);
    });

    it('does not favor a card with many variants', () => {
        const setCards = createSetCards(ORDINARY_COUNTS);
        const variants = Array.from({ length: 20 }, () => ({ ...setCards[0] }));

        expect(drawCards([...setCards, ...variants], 20)).toEqual(drawCards(setCards, 20));
    });

    it('throws for a set that cannot fill a booster', () => {
        expect(() => drawCards(createSetCards({ rare: 40 }))).toThrow('slot "common"');
    });
});

describe('canFillBooster', () => {
    it.each([
        [true, ORDINARY_COUNTS],
        [true, { common: 15 }],
        [true, { special: 121 }],
        [false, { common: 14 }],
        [false, { common: 10, uncommon: 12, rare: 8 }],
        [false, { rare: 60, mythic: 20 }]
    ])('returns %s for %j', (isExpected, boosterCounts) => {
        expect(canFillBooster({ boosterCounts })).toBe(isExpected);
    });

    it('accepts only sets that yield 15 distinct names', () => {
        const countsArbitrary = fc
            .record({
                common: fc.nat(16),
                uncommon: fc.nat(4),
                rare: fc.nat(2),
                mythic: fc.nat(2),
                basicLand: fc.nat(1)
            })
            .filter((boosterCounts) => canFillBooster({ boosterCounts }));

        fc.assert(
            fc.property(countsArbitrary, fc.integer(), (boosterCounts, seed) => {
                const booster = drawBooster(createSetCards(boosterCounts), createSeededRandom(seed));
                expect(new Set(booster.map(({ name }) => name)).size).toBe(15);
            })
        );
    });
});
