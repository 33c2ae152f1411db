import { createStore } from 'zustand/vanilla';

import { openCustomTokensDocument } from 'Data/User/customTokens';

/** Holds the player's own tokens, newest first. The store changes only after a successful write. */
export function createCustomTokenManager({ userStorage }) {
    const tokensDocument = openCustomTokensDocument(userStorage);
    const store = createStore(() => ({ tokens: [] }));

    async function loadState() {
        store.setState({ tokens: (await tokensDocument.loadData()) ?? [] });
    }

    function findToken(tokenId) {
        return store.getState().tokens.find(({ id }) => id === tokenId) ?? null;
    }

    async function replaceTokens(tokens) {
        const isSaved = await tokensDocument.saveData(tokens);
        // The document retries its latest data later, so a failed change has to be withdrawn from it.
        if (isSaved) store.setState({ tokens });
        else await tokensDocument.saveData(store.getState().tokens);
        return isSaved;
    }

    /** Adds `token`, or replaces the token with its id. Resolves false when the write fails. */
    function saveToken(token) {
        const { tokens } = store.getState();
        if (!findToken(token.id)) return replaceTokens([token, ...tokens]);
        return replaceTokens(tokens.map((storedToken) => (storedToken.id === token.id ? token : storedToken)));
    }

    function removeToken(tokenId) {
        return replaceTokens(store.getState().tokens.filter(({ id }) => id !== tokenId));
    }

    return { store, loadState, findToken, saveToken, removeToken };
}
