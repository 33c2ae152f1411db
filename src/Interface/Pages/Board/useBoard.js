import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useMemo, useState } from 'react';

import { useAdapters, useManagers, useManagerState } from 'App/AppContext';
import { useStartupCompletion } from 'App/useStartupCompletion';
import { computeBoardLayout } from 'Domain/Gestures/Layout/boardLayout';

/** `layout` is null until the board has been measured. */
export function useBoard() {
    const { appState } = useAdapters();
    const { board, wakeLock } = useManagers();
    const playerCount = useManagerState('game', (state) => state.game.playerCount);
    const [size, setSize] = useState(null);
    const layout = useMemo(() => size && computeBoardLayout(size, playerCount), [size, playerCount]);

    useLayoutEffect(() => board.setLayout(layout), [board, layout]);
    useStartupCompletion(layout !== null);

    useFocusEffect(
        useCallback(() => {
            const subscription = appState.addEventListener('change', board.cancelInput);
            wakeLock.setWakeLock('board', true);
            return () => {
                subscription.remove();
                wakeLock.setWakeLock('board', false);
                board.cancelInput();
            };
        }, [appState, board, wakeLock])
    );

    function handleLayout({ nativeEvent }) {
        const { width, height } = nativeEvent.layout;
        // A page that another page covers can be measured as empty.
        if (width > 0 && height > 0) setSize({ width, height });
    }

    return { layout, handleLayout };
}
