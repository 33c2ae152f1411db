import { useMemo, useState } from 'react';

import { searchCards } from 'Domain/Cards/Search/cardSearch';

/** FlashList computes a layout for every item whenever its data grows, so it receives the results in pages. */
const PAGE_SIZE = 300;

export function useCardBrowser(searchIndex) {
    const [query, setQuery] = useState('');
    const [sort, setSort] = useState('name');
    const [paging, setPaging] = useState({ rows: null, limit: PAGE_SIZE });

    const { rows, isApproximate } = useMemo(
        () => searchCards(searchIndex, { query, sort }),
        [searchIndex, query, sort]
    );
    const limit = paging.rows === rows ? paging.limit : PAGE_SIZE;
    const listedRows = useMemo(() => rows.slice(0, limit), [rows, limit]);

    function listNextPage() {
        if (limit < rows.length) setPaging({ rows, limit: limit + PAGE_SIZE });
    }

    return { query, setQuery, sort, setSort, rows, listedRows, isApproximate, listNextPage };
}
