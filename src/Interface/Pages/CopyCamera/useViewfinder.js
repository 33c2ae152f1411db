import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState, useSyncExternalStore } from 'react';

import { useAdapters, useManagers, useManagerState } from 'App/AppContext';
import { useLayoutSize } from 'Interface/hooks/useLayoutSize';

function useIsAppVisible() {
    const { appState } = useAdapters();
    const subscribe = useCallback(
        (onChange) => {
            const subscription = appState.addEventListener('change', onChange);
            return () => subscription.remove();
        },
        [appState]
    );
    return useSyncExternalStore(subscribe, () => appState.currentState !== 'background');
}

export function useViewfinder() {
    const { copyCamera } = useManagers();
    const isCapturing = useManagerState('copyCamera', (state) => state.isCapturing);
    const isFocused = useIsFocused();
    const isAppVisible = useIsAppVisible();
    const [viewport, handleLayout] = useLayoutSize();
    const [isRunning, setIsRunning] = useState(false);
    const cameraRef = useRef(null);

    return {
        cameraProps: { ref: cameraRef, isActive: isFocused && isAppVisible, onRunningChange: setIsRunning },
        viewport,
        handleLayout,
        isCapturing,
        canCapture: isRunning && !isCapturing,
        capturePhoto: () => copyCamera.capturePhoto(cameraRef.current, viewport)
    };
}
