import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import styles from './style';
import { AccentGradient } from 'Interface/Primitives';
import { durations } from 'res/themes';

/** `fraction` is in the range 0 to 1. */
export function ProgressBar({ fraction, label, hasGradient = false }) {
    const percent = Math.round(fraction * 100);
    const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`, { duration: durations.normal }) }));

    return (
        <View
            accessible
            role='progressbar'
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <Animated.View style={[styles.fill, fillStyle]}>{hasGradient && <AccentGradient />}</Animated.View>
        </View>
    );
}
