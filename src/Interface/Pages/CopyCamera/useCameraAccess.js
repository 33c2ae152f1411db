import { useCallback, useEffect, useState } from 'react';

import { useAdapters } from 'App/AppContext';
import { useForegroundEffect } from 'Interface/hooks/useForegroundEffect';

/** A device without a camera is never asked for the permission. */
async function resolveAccess({ camera, permissions }) {
    const device = await camera.findDevice();
    if (!device) return { status: 'missing' };
    const permission = await permissions.requestPermission('camera');
    return { status: permission === 'unavailable' ? 'blocked' : permission, device };
}

/** @returns {{ status: 'pending' | 'granted' | 'denied' | 'blocked' | 'missing' | 'failed', device?: object }} */
export function useCameraAccess() {
    const adapters = useAdapters();
    const [access, setAccess] = useState({ status: 'pending' });
    const reportFailure = useCallback(() => setAccess({ status: 'failed' }), []);

    const requestAccess = useCallback(() => {
        resolveAccess(adapters).then(setAccess, reportFailure);
    }, [adapters, reportFailure]);

    useEffect(requestAccess, [requestAccess]);

    // Closing the system prompt also activates the app, so an unconditional request would repeat the prompt.
    useForegroundEffect(async () => {
        if (access.status === 'granted' || access.status === 'pending') return;
        if ((await adapters.permissions.checkPermission('camera')) === 'granted') requestAccess();
    });

    return { ...access, requestAccess, reportFailure };
}
