import { GestureStateManager, useManualGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useManagers } from 'App/AppContext';

/**
 * Forwards every touch to the board manager. `touchTracks` is a shared value for animations on the UI thread:
 * by pointer id, the latest touch's `{ startX, startY, x, y, path }`, where `path` is SVG path data.
 */
export function useTouchGesture() {
    const { handleTouches } = useManagers().board;
    const touchTracks = useSharedValue({});

    const gesture = useManualGesture({
        onTouchesDown: ({ changedTouches }) => {
            'worklet';
            const tracks = { ...touchTracks.get() };
            for (const { id, x, y } of changedTouches) tracks[id] = { startX: x, startY: y, x, y, path: `M${x} ${y}` };
            touchTracks.set(tracks);
            scheduleOnRN(handleTouches, 'down', changedTouches, Date.now());
        },
        onTouchesMove: ({ changedTouches }) => {
            'worklet';
            const tracks = { ...touchTracks.get() };
            for (const { id, x, y } of changedTouches) {
                if (tracks[id]) tracks[id] = { ...tracks[id], x, y, path: `${tracks[id].path}L${x} ${y}` };
            }
            touchTracks.set(tracks);
            scheduleOnRN(handleTouches, 'move', changedTouches, Date.now());
        },
        onTouchesUp: ({ changedTouches, numberOfTouches, handlerTag }) => {
            'worklet';
            scheduleOnRN(handleTouches, 'up', changedTouches, Date.now());
            // A manual gesture never finishes by itself.
            if (numberOfTouches === 0) GestureStateManager.fail(handlerTag);
        },
        onTouchesCancel: ({ changedTouches }) => {
            'worklet';
            scheduleOnRN(handleTouches, 'cancel', changedTouches, Date.now());
        }
    });

    return { gesture, touchTracks };
}
