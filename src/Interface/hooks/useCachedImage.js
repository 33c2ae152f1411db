import { useEffect, useState } from 'react';

import { useAdapters, useManagers, useManagerState } from 'App/AppContext';
import { NETWORK_ERROR_CODES } from 'Utils/downloadErrors';

const RETRY_DELAY_MS = 15000;

/** Returns the file address of `source` once it is on the device, and keeps trying while the network is down. */
export function useCachedImage(source) {
    const { files, clock } = useAdapters();
    const { images } = useManagers();
    const path = useManagerState('images', () => (source ? images.getCachedPath(source) : null));
    // A recycled list cell changes `source`, so the failure is remembered per source.
    const [failedSource, setFailedSource] = useState(null);

    useEffect(() => {
        if (!source || path) return undefined;
        const controller = new AbortController();
        let retryTimerId;

        function requestImage() {
            images.cacheImage(source, { signal: controller.signal }).catch((error) => {
                if (controller.signal.aborted) return;
                setFailedSource(source);
                if (NETWORK_ERROR_CODES.includes(error.code))
                    retryTimerId = clock.setTimeout(requestImage, RETRY_DELAY_MS);
            });
        }

        requestImage();
        return () => {
            controller.abort();
            clock.clearTimeout(retryTimerId);
        };
    }, [source, path, images, clock]);

    return { uri: path && files.getFileUri(path), hasFailed: Boolean(source) && failedSource === source };
}
