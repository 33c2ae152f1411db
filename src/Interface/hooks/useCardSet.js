import { useCallback } from 'react';

import { useCatalogData } from './useCatalogData';
import { useManagers } from 'App/AppContext';

/** Loads a CardSet and its SetCards. Both are undefined when the set is missing or unreadable. */
export function useCardSet(setCode) {
    const { catalog } = useManagers();
    const loadSet = useCallback(async () => {
        const [sets, setCards] = await Promise.all([catalog.loadSets(), catalog.loadSetCards(setCode)]);
        return setCards.length > 0 ? { set: sets.find(({ code }) => code === setCode), setCards } : null;
    }, [catalog, setCode]);
    const { value, isLoading } = useCatalogData(loadSet);
    return { ...value, isLoading };
}
