import Animated, { interpolate, useAnimatedProps } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';

import { getPathLength, resamplePath } from 'Domain/Gestures/Glyphs/sampleStroke';
import { colors } from 'res/themes';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const AnimatedPath = Animated.createAnimatedComponent(Path);

const SEGMENT_COUNT = 60;
const TRAIL_PROPS = {
    fill: 'none',
    stroke: colors.highlight,
    strokeWidth: 5,
    strokeLinecap: 'round',
    strokeLinejoin: 'round'
};

/** A fingertip that lands and follows `points` as the shared value `progress` goes from 0 to 1. */
export function FingerTrail({ points, progress, fingerRadius }) {
    const pathData = `M${points.map(({ x, y }) => `${x},${y}`).join(' L')}`;
    const length = getPathLength(points);
    const stops = resamplePath(points, SEGMENT_COUNT);
    const stopFractions = stops.map((_, index) => index / (stops.length - 1));
    const stopXs = stops.map(({ x }) => x);
    const stopYs = stops.map(({ y }) => y);

    const trailProps = useAnimatedProps(() => ({ strokeDashoffset: length * Math.max(0, 1 - progress.value) }));
    const fingerProps = useAnimatedProps(() => ({
        cx: interpolate(progress.value, stopFractions, stopXs, 'clamp'),
        cy: interpolate(progress.value, stopFractions, stopYs, 'clamp'),
        r: interpolate(progress.value, [0, 0.2], [1.6 * fingerRadius, fingerRadius], 'clamp'),
        opacity: interpolate(progress.value, [0, 0.2], [0, 1], 'clamp')
    }));

    return (
        <>
            <Path d={pathData} {...TRAIL_PROPS} opacity={0.25} />
            <AnimatedPath d={pathData} {...TRAIL_PROPS} strokeDasharray={[length, length]} animatedProps={trailProps} />
            <AnimatedCircle
                fill={colors.white}
                fillOpacity={0.45}
                stroke={colors.white}
                strokeWidth={2}
                animatedProps={fingerProps}
            />
        </>
    );
}
