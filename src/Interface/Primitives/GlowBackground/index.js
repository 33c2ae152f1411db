import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from 'res/themes';

function Glow({ x, y, radius, color, opacity }) {
    const gradientId = useId();
    return (
        <>
            <Defs>
                <RadialGradient id={gradientId} cx={x} cy={y} r={radius} gradientUnits='userSpaceOnUse'>
                    <Stop offset='0' stopColor={color} stopOpacity={opacity} />
                    <Stop offset='1' stopColor={color} stopOpacity={0} />
                </RadialGradient>
            </Defs>
            <Rect width='100' height='200' fill={`url(#${gradientId})`} />
        </>
    );
}

export const GlowBackground = memo(() => (
    <View style={StyleSheet.absoluteFill}>
        <Svg width='100%' height='100%' viewBox='0 0 100 200' preserveAspectRatio='none'>
            <Glow x={5} y={0} radius={95} color={colors.accentStart} opacity={0.22} />
            <Glow x={105} y={140} radius={100} color={colors.accentEnd} opacity={0.15} />
        </Svg>
    </View>
));
