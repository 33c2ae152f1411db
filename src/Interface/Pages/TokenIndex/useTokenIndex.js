import { useDeferredValue, useMemo, useState } from 'react';

import { useManagerState } from 'App/AppContext';
import { buildTokenSearchIndex, searchTokens } from 'Domain/Cards/tokenSearch';
import { useScrollReset } from 'Interface/hooks/useScrollReset';

export function useTokenIndex() {
    const tokens = useManagerState('cards', (state) => state.tokens);
    const [query, setQuery] = useState('');
    const [kind, setKind] = useState(null);

    const deferredQuery = useDeferredValue(query);
    const searchIndex = useMemo(() => buildTokenSearchIndex(tokens), [tokens]);
    const matches = useMemo(
        () => searchTokens(searchIndex, { query: deferredQuery, kind }),
        [searchIndex, deferredQuery, kind]
    );
    const gridRef = useScrollReset(matches);

    function clearFilters() {
        setQuery('');
        setKind(null);
    }

    return { query, setQuery, kind, setKind, matches, isSearching: deferredQuery.trim() !== '', gridRef, clearFilters };
}
