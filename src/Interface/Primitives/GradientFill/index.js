import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const DOWNWARD = { x: 0, y: 1 };

/** Fills its parent with evenly spaced `stopColors`, from its top left corner to `end`, in fractions of its size. */
export function GradientFill({ stopColors, end = DOWNWARD }) {
    const gradientId = useId();
    const stops = stopColors.map((color, index) => (
        <Stop key={index} offset={index / (stopColors.length - 1)} stopColor={color} />
    ));

    return (
        <View style={StyleSheet.absoluteFill}>
            <Svg width='100%' height='100%' viewBox='0 0 1 1' preserveAspectRatio='none'>
                <Defs>
                    <LinearGradient id={gradientId} x1='0' y1='0' x2={end.x} y2={end.y}>
                        {stops}
                    </LinearGradient>
                </Defs>
                <Rect width='1' height='1' fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}
