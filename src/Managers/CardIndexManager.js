import { buildCardSearchIndex } from 'Domain/Cards/Search/cardSearch';
import { createTimeSlicer } from 'Utils/timeSlicing';

/** Builds the card search index on first use, and keeps it until the card data changes. */
export function createCardIndexManager({ adapters, catalog }) {
    let searchIndex = null;

    /** Resolves null when the card list is missing or unreadable. */
    async function loadSearchIndex() {
        if (searchIndex && searchIndex.nameIndex === catalog.getNameIndex()) return searchIndex;
        const cardList = await catalog.loadCardList();
        const { runSteps } = createTimeSlicer(adapters);
        searchIndex = cardList && (await runSteps(buildCardSearchIndex(cardList, catalog.getNameIndex())));
        return searchIndex;
    }

    return { loadSearchIndex };
}
