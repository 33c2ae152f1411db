import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors } from 'res/themes';

/** Fills its parent, which clips it with `overflow: 'hidden'`. */
export function AccentGradient() {
    const gradientId = useId();
    return (
        <View style={StyleSheet.absoluteFill}>
            <Svg width='100%' height='100%' viewBox='0 0 1 1' preserveAspectRatio='none'>
                <Defs>
                    <LinearGradient id={gradientId} x1='0' y1='0' x2='1' y2='0.4'>
                        <Stop offset='0' stopColor={colors.accentStart} />
                        <Stop offset='1' stopColor={colors.accentEnd} />
                    </LinearGradient>
                </Defs>
                <Rect width='1' height='1' fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}
