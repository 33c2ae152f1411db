import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Easing, interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const ROLL_TIMING = { duration: 600, easing: Easing.out(Easing.cubic) };
const COIN_HALF_TURN_COUNT = 5;

/** Announces `description`, spins a die or flips a coin, and fades the captions in as it settles. */
export function useDiceResult(description, isCoin) {
    const progress = useSharedValue(0);

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(description);
        progress.value = withTiming(1, ROLL_TIMING);
    }, [description, progress]);

    const shapeStyle = useAnimatedStyle(() => {
        const remaining = 1 - progress.value;
        const motion = isCoin
            ? { scaleY: Math.abs(Math.cos(remaining * COIN_HALF_TURN_COUNT * Math.PI)) }
            : { rotate: `${remaining * -540}deg` };
        return { transform: [{ scale: 1 - 0.6 * remaining }, motion] };
    });
    const captionStyle = useAnimatedStyle(() => ({ opacity: interpolate(progress.value, [0, 0.8, 1], [0, 0, 1]) }));

    return { shapeStyle, captionStyle };
}
