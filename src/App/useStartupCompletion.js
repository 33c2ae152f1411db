import { useEffect } from 'react';

import { useAdapters, useManagers } from './AppContext';
import { finishStartup } from './startApp';

/** Hides the launch screen and starts the deferred work, one frame after `isBoardDrawn` becomes true. */
export function useStartupCompletion(isBoardDrawn) {
    const { screen } = useAdapters();
    const managers = useManagers();

    useEffect(() => {
        if (!isBoardDrawn) return undefined;
        const frameId = requestAnimationFrame(() => {
            screen.hideLaunchScreen();
            finishStartup(managers);
        });
        return () => cancelAnimationFrame(frameId);
    }, [isBoardDrawn, managers, screen]);
}
