import { pickItem } from 'Utils/random';

export function createMomirManager({ adapters, catalog, printQueue }) {
    /** Enqueues a uniformly chosen creature. Resolves with `{ card, requestId }`, or null when `manaValue` has none. */
    async function printMomirCreature(manaValue) {
        const cardIds = await catalog.loadMomirCardIds(manaValue);
        const card = cardIds.length > 0 ? await catalog.loadCard(pickItem(cardIds, adapters.random)) : null;
        return card && { card, requestId: printQueue.printCard(card) };
    }

    return { printMomirCreature };
}
