import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors, seatColors } from 'res/themes';
import { defeatedSeatColor } from 'res/themes/board';

const RING_SPACING_DP = 38;
const RING_COUNT = 16;

/** A glow from the player's edge, and rings that are concentric with the dial across all seats. */
export const SeatBackground = memo(({ seatLayout, isDefeated }) => {
    const { seatIndex, width, height, dial, scale } = seatLayout;
    const { light, middle, dark } = isDefeated ? defeatedSeatColor : seatColors[seatIndex];
    const gradientId = useId();
    const ringRadii = Array.from(
        { length: RING_COUNT },
        (_, index) => dial.radius + (index + 1) * RING_SPACING_DP * scale
    );

    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width={width} height={height}>
                <Defs>
                    <RadialGradient id={gradientId} cx='50%' cy='135%' r='145%'>
                        <Stop offset='0' stopColor={light} />
                        <Stop offset='0.46' stopColor={middle} />
                        <Stop offset='1' stopColor={dark} />
                    </RadialGradient>
                </Defs>
                <Rect width={width} height={height} fill={`url(#${gradientId})`} />
                {ringRadii.map((radius) => (
                    <Circle
                        key={radius}
                        cx={dial.x}
                        cy={dial.y}
                        r={radius}
                        fill='none'
                        stroke={colors.white}
                        strokeOpacity={0.07}
                    />
                ))}
            </Svg>
        </View>
    );
});
