import { useMemo, useState } from 'react';

import { useManagerState } from 'App/AppContext';
import { buildTokenSearchIndex, searchTokens } from 'Domain/Cards/Search/tokenSearch';
import { useScrollReset } from 'Interface/hooks/useScrollReset';

export function useTokenIndex() {
    const tokens = useManagerState('cards', (state) => state.tokens);
    const [query, setQuery] = useState('');
    const [kind, setKind] = useState(null);

    const searchIndex = useMemo(() => buildTokenSearchIndex(tokens), [tokens]);
    const { matches, isApproximate } = useMemo(
        () => searchTokens(searchIndex, { query, kind }),
        [searchIndex, query, kind]
    );
    const gridRef = useScrollReset(matches);

    function clearFilters() {
        setQuery('');
        setKind(null);
    }

    return { query, setQuery, kind, setKind, matches, isApproximate, gridRef, clearFilters };
}
