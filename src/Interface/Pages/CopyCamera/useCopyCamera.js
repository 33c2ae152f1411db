import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { useManagers, useManagerState } from 'App/AppContext';

/** The header and Android's back button dispatch GO_BACK, and the iOS edge swipe dispatches POP. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Returns the current step. While a photo is not queued, going back returns to the previous step. */
export function useCopyCamera() {
    const { copyCamera } = useManagers();
    const stack = useNavigation();
    const step = useManagerState('copyCamera', (state) => state.step);
    const isQueued = useManagerState('copyCamera', (state) => state.requestId !== null);

    usePreventRemove(step !== 'capture' && !isQueued, ({ data: { action } }) => {
        if (!BACK_ACTION_TYPES.includes(action.type)) stack.dispatch(action);
        else if (step === 'preview') copyCamera.editCrop();
        else copyCamera.discardPhoto();
    });

    useEffect(() => {
        return () => {
            copyCamera.discardPhoto();
        };
    }, [copyCamera]);

    return { step };
}
