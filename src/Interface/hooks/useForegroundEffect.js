import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from 'App/AppContext';

/** Calls `onForeground` each time that the app becomes active again, such as after a visit to system settings. */
export function useForegroundEffect(onForeground) {
    const { appState } = useAdapters();
    const handleStateChange = useEffectEvent((state) => {
        if (state === 'active') onForeground();
    });

    useEffect(() => {
        const subscription = appState.addEventListener('change', (state) => handleStateChange(state));
        return () => subscription.remove();
    }, [appState]);
}
