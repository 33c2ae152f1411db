import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/** Fills its parent with evenly spaced `stopColors`, from the top or from the top left corner. */
export function GradientFill({ stopColors, isDiagonal = false }) {
    const gradientId = useId();
    const stops = stopColors.map((color, index) => (
        <Stop key={index} offset={index / (stopColors.length - 1)} stopColor={color} />
    ));

    return (
        <View style={StyleSheet.absoluteFill}>
            <Svg width='100%' height='100%' viewBox='0 0 1 1' preserveAspectRatio='none'>
                <Defs>
                    <LinearGradient id={gradientId} x1='0' y1='0' x2={isDiagonal ? '1' : '0'} y2='1'>
                        {stops}
                    </LinearGradient>
                </Defs>
                <Rect width='1' height='1' fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}
