import { useCallback } from 'react';

import { useAsyncResult } from './useAsyncResult';
import { useManagerState } from 'App/AppContext';

/** Calls the memoized `loadValue`, and again after each card data update. */
export function useCatalogData(loadValue) {
    const updatedAt = useManagerState('catalog', (state) => state.updatedAt);
    const loadResult = useCallback(
        async () => ({ value: await loadValue(), loadValue, updatedAt }),
        [loadValue, updatedAt]
    );
    const { status, value: result } = useAsyncResult(loadResult);
    const isCurrent = result?.loadValue === loadValue && result.updatedAt === updatedAt;
    return { value: isCurrent ? result.value : null, isLoading: !isCurrent && status !== 'failed' };
}
