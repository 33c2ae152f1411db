import { useEffect, useRef } from 'react';

/** Returns a ref for a FlashList, which scrolls to its start whenever `results` changes. */
export function useScrollReset(results) {
    const listRef = useRef(null);

    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [results]);

    return listRef;
}
