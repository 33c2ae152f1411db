import { createStore } from 'zustand/vanilla';

import { createCustomCard, summarizeCustomToken } from 'Domain/Cards/customToken';

/** Presents the player's custom tokens and the downloaded catalog as one collection. */
export function createCardManager({ catalog, customTokens }) {
    const store = createStore(() => ({ tokens: listTokens() }));

    /** Custom tokens come first, then the catalog's in most-made order. */
    function listTokens() {
        return [...customTokens.store.getState().tokens.map(summarizeCustomToken), ...catalog.store.getState().tokens];
    }

    function handleSourceChange(state, previousState) {
        if (state.tokens !== previousState.tokens) store.setState({ tokens: listTokens() });
    }

    async function loadCard(cardId) {
        const customToken = customTokens.findToken(cardId);
        return customToken ? createCustomCard(customToken) : catalog.loadCard(cardId);
    }

    catalog.store.subscribe(handleSourceChange);
    customTokens.store.subscribe(handleSourceChange);

    return { store, loadCard };
}
