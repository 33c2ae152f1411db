import { useEffect } from 'react';
import {
    cancelAnimation,
    Easing,
    useReducedMotion,
    useSharedValue,
    withRepeat,
    withTiming
} from 'react-native-reanimated';

const LOOP_TIMING = { duration: 2800, easing: Easing.linear };
const LOOP_END = 1.7;

/** Returns a shared value that repeatedly rises from 0 past 1, the end of a motion. With reduced motion it stays there. */
export function useLoopProgress() {
    const isMotionReduced = useReducedMotion();
    const progress = useSharedValue(isMotionReduced ? LOOP_END : 0);

    useEffect(() => {
        if (!isMotionReduced) progress.value = withRepeat(withTiming(LOOP_END, LOOP_TIMING), -1);
        return () => cancelAnimation(progress);
    }, [isMotionReduced, progress]);

    return progress;
}
