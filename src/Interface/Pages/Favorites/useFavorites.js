import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useManagers, useManagerState } from 'App/AppContext';
import { MAX_UNCONFIRMED_QUANTITY } from 'Constants/cards';
import { useAsyncResult } from 'Interface/hooks/useAsyncResult';

export function useFavorites() {
    const { t } = useTranslation();
    const { artworks, favorites, navigation, notices, printQueue } = useManagers();
    const storedFavorites = useManagerState('artworks', (state) => state.favorites);
    const tokens = useManagerState('cards', (state) => state.tokens);
    const loadEntries = useCallback(() => favorites.loadEntries(storedFavorites), [favorites, storedFavorites]);
    const { value: entries } = useAsyncResult(loadEntries, tokens);
    const [requestId, setRequestId] = useState(null);

    function printEntry({ card, artwork }) {
        setRequestId(printQueue.printCard(card, { artwork }));
    }

    function confirmPrintAll() {
        return navigation.requestConfirmation({
            title: t('favorites.confirmPrintAll.title', { count: entries.length }),
            message: t('favorites.confirmPrintAll.message'),
            confirmLabel: t('favorites.print')
        });
    }

    async function printAll() {
        if (entries.length > MAX_UNCONFIRMED_QUANTITY && !(await confirmPrintAll())) return;
        setRequestId(favorites.printEntries(entries));
    }

    function removeEntry({ card, artwork, favoritedAt }) {
        artworks.removeFavorite(artwork);
        notices.showNotice({
            message: t('favorites.removed', { name: card.name }),
            action: { label: t('favorites.undo'), onPress: () => artworks.addFavorite(card, artwork, favoritedAt) }
        });
    }

    return { entries, hasStoredFavorites: storedFavorites.length > 0, requestId, printEntry, printAll, removeEntry };
}
