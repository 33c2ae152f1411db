import { pickItem } from 'Utils/random';

const COMMON_COUNT = 10;
const UNCOMMON_COUNT = 3;
const MYTHIC_PROBABILITY = 1 / 8;

/** The commons, the uncommons, a rare or mythic, and a basic land. */
export const BOOSTER_CARD_COUNT = COMMON_COUNT + UNCOMMON_COUNT + 2;

/** A slot falls back to the later rarities. Some sets, such as Time Spiral Timeshifted, have only special cards. */
const RARITIES = ['mythic', 'rare', 'uncommon', 'common', 'special', 'bonus'];

/** Returns the pools that can fill `slot`, a rarity or 'basicLand', in order of preference. */
function listSlotPools(slot) {
    return slot === 'basicLand' ? [slot, ...listSlotPools('common')] : RARITIES.slice(RARITIES.indexOf(slot));
}

/** @param {import('./types').CardSet} set */
export function canFillBooster({ boosterCounts }) {
    const countCandidates = (slot) => listSlotPools(slot).reduce((sum, pool) => sum + (boosterCounts[pool] ?? 0), 0);
    const commonCount = boosterCounts.basicLand ? COMMON_COUNT : COMMON_COUNT + 1;
    return (
        countCandidates('common') >= commonCount &&
        countCandidates('uncommon') >= commonCount + UNCOMMON_COUNT &&
        countCandidates('rare') >= commonCount + UNCOMMON_COUNT + 1
    );
}

/** Keeps the first printing of each name in a pool, so that a card with many variants is not drawn more often. */
function groupCardsByPool(setCards) {
    const cardsByPool = new Map(['basicLand', ...RARITIES].map((pool) => [pool, new Map()]));
    for (const card of setCards.filter(({ isInBooster }) => isInBooster)) {
        const cardsByName = cardsByPool.get(card.isBasicLand ? 'basicLand' : card.rarity);
        if (cardsByName && !cardsByName.has(card.name)) cardsByName.set(card.name, card);
    }
    return cardsByPool;
}

/**
 * Returns BOOSTER_CARD_COUNT cards with distinct names: commons, uncommons, the rare or mythic, then the basic land.
 *
 * @param {import('./types').SetCard[]} setCards The cards of a set that satisfies `canFillBooster`.
 */
export function drawBooster(setCards, random) {
    const cardsByPool = groupCardsByPool(setCards);

    function drawCard(slot) {
        const pool = listSlotPools(slot).find((candidatePool) => cardsByPool.get(candidatePool).size > 0);
        if (!pool) throw new RangeError(`setCards has no card left for the slot "${slot}"`);
        const card = pickItem([...cardsByPool.get(pool).values()], random);
        cardsByPool.forEach((cardsByName) => cardsByName.delete(card.name));
        return card;
    }

    // The slots with the fewest fallbacks are drawn first, so that another slot never takes their last candidate.
    const commons = Array.from({ length: COMMON_COUNT }, () => drawCard('common'));
    const basicLand = drawCard('basicLand');
    const uncommons = Array.from({ length: UNCOMMON_COUNT }, () => drawCard('uncommon'));
    const rare = drawCard(random() < MYTHIC_PROBABILITY ? 'mythic' : 'rare');
    return [...commons, ...uncommons, rare, basicLand];
}

/** Returns the JobRequest that prints the printing of a SetCard. */
export function createSetCardRequest({ cardId, printingId, name, thumbnail }) {
    return { title: name, thumbnail, content: { type: 'card', cardId, printingId, part: 'whole' } };
}
