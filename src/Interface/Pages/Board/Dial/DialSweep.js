import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from 'res/themes';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const AnimatedPath = Animated.createAnimatedComponent(Path);
const FULL_TURN = 2 * Math.PI;
const MAX_ARC_RADIANS = FULL_TURN * 0.95;

/** A knob under the finger, and the arc that it has swept since touch-down. Both update on the UI thread. */
export function DialSweep({ dial, pointerId, touchTracks }) {
    const { x: centerX, y: centerY, radius, microphoneRadius } = dial;
    const arcRadius = (radius + microphoneRadius) / 2;
    const knobRadius = (radius - microphoneRadius) * 0.38;
    const sweepRadians = useSharedValue(0);

    useAnimatedReaction(
        () => touchTracks.get()[pointerId],
        ({ startX, startY, x, y }) => {
            const radians = Math.atan2(y - centerY, x - centerX) - Math.atan2(startY - centerY, startX - centerX);
            // Adds the whole turns that keep the sweep continuous across the ±180° seam.
            sweepRadians.set(radians + FULL_TURN * Math.round((sweepRadians.get() - radians) / FULL_TURN));
        }
    );

    function getArcPoint({ x, y }, radiansBehindFinger) {
        'worklet';
        const angle = Math.atan2(y - centerY, x - centerX) - radiansBehindFinger;
        return { cx: radius + arcRadius * Math.cos(angle), cy: radius + arcRadius * Math.sin(angle) };
    }

    const knobProps = useAnimatedProps(() => getArcPoint(touchTracks.get()[pointerId], 0));
    const arcProps = useAnimatedProps(() => {
        const radians = Math.max(-MAX_ARC_RADIANS, Math.min(sweepRadians.get(), MAX_ARC_RADIANS));
        const start = getArcPoint(touchTracks.get()[pointerId], radians);
        const end = getArcPoint(touchTracks.get()[pointerId], 0);
        const flags = `${Math.abs(radians) > Math.PI ? 1 : 0} ${radians > 0 ? 1 : 0}`;
        return { d: `M${start.cx} ${start.cy}A${arcRadius} ${arcRadius} 0 ${flags} ${end.cx} ${end.cy}` };
    });

    return (
        <View style={StyleSheet.absoluteFill}>
            <Svg width={2 * radius} height={2 * radius}>
                <AnimatedPath
                    animatedProps={arcProps}
                    fill='none'
                    stroke={colors.highlight}
                    strokeOpacity={0.45}
                    strokeWidth={2 * knobRadius}
                    strokeLinecap='round'
                />
                <AnimatedCircle animatedProps={knobProps} r={knobRadius} fill={colors.highlight} />
            </Svg>
        </View>
    );
}
