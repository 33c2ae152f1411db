import { useEffect, useState } from 'react';

const INITIAL_RESULT = { status: 'loading', value: null };

/**
 * Calls the memoized `loadValue` whenever it or `reloadKey` changes. A result stays until the next one settles.
 *
 * @returns {{ status: 'loading' | 'ready' | 'failed', value: unknown }}
 */
export function useAsyncResult(loadValue, reloadKey) {
    const [result, setResult] = useState(INITIAL_RESULT);

    useEffect(() => {
        let isCurrent = true;
        loadValue().then(
            (value) => isCurrent && setResult({ status: 'ready', value }),
            () => isCurrent && setResult({ status: 'failed', value: null })
        );
        return () => {
            isCurrent = false;
        };
    }, [loadValue, reloadKey]);

    return result;
}
