import { useCallback } from 'react';

import { useAsyncResult } from './useAsyncResult';
import { useManagers, useManagerState } from 'App/AppContext';

/** Loads a card, and again after an edit or a card data update. `card` is null when it is missing or unreadable. */
export function useCard(cardId) {
    const { cards } = useManagers();
    const tokens = useManagerState('cards', (state) => state.tokens);
    const loadCard = useCallback(() => cards.loadCard(cardId), [cards, cardId]);
    const { status, value } = useAsyncResult(loadCard, tokens);
    const isStale = value !== null && value.id !== cardId;
    return { card: isStale ? null : value, isLoading: isStale || status === 'loading' };
}
