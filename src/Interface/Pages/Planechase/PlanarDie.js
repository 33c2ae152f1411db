import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import styles from './style';
import { splitManaText } from 'Domain/Printing/manaSymbols';
import { Text } from 'Interface/Components';
import { AccentGradient } from 'Interface/Primitives';

const ROLL_TIMING = { duration: 600, easing: Easing.out(Easing.cubic) };
const PEAK_SCALE_GAIN = 0.35;

const getSymbolIcon = (notation) => splitManaText(notation)[0].symbol.parts[0].icon;
const FACE_ICONS = { chaos: getSymbolIcon('{CHAOS}'), planeswalk: getSymbolIcon('{PW}') };

/** Tosses and spins the die each time that `rollCount` rises. */
function useRollStyle(rollCount) {
    const progress = useSharedValue(1);
    const previousRollCount = useRef(rollCount);

    useEffect(() => {
        if (rollCount > previousRollCount.current) {
            progress.set(0);
            progress.set(withTiming(1, ROLL_TIMING));
        }
        previousRollCount.current = rollCount;
    }, [rollCount, progress]);

    return useAnimatedStyle(() => ({
        transform: [
            { scale: 1 + PEAK_SCALE_GAIN * Math.sin(progress.get() * Math.PI) },
            { rotate: `${progress.get() * 720}deg` }
        ]
    }));
}

export function PlanarDie({ dieFace, rollCount }) {
    const rollStyle = useRollStyle(rollCount);
    return (
        <Animated.View aria-hidden style={[styles.die, rollStyle]}>
            <AccentGradient />
            <View style={styles.dieFace} />
            <Text
                color='textOnAccent'
                allowFontScaling={false}
                style={[styles.dieSymbol, dieFace === null && styles.idleSymbol]}
            >
                {FACE_ICONS[dieFace ?? 'planeswalk']}
            </Text>
        </Animated.View>
    );
}
