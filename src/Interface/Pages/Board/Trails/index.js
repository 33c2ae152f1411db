import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';

import styles from './style';
import { useManagerState } from 'App/AppContext';
import { colors, seatColors } from 'res/themes';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const ARROWHEAD_LENGTH_DP = 20;
const ARROWHEAD_SPREAD_RADIANS = 0.55;

function GlyphTrail({ pointerId, touchTracks }) {
    const glowProps = useAnimatedProps(() => ({ d: touchTracks.get()[pointerId].path }));
    const lineProps = useAnimatedProps(() => ({ d: touchTracks.get()[pointerId].path }));
    return (
        <>
            <AnimatedPath animatedProps={glowProps} stroke={colors.highlight} strokeOpacity={0.25} strokeWidth={20} />
            <AnimatedPath animatedProps={lineProps} stroke={colors.highlight} strokeWidth={8} />
        </>
    );
}

/** The arrow ends under the finger, or at `lockPoint` once the target is locked. */
function DamageArrow({ pointerId, touchTracks, lockPoint, color }) {
    const shaftProps = useAnimatedProps(() => {
        const { startX, startY, x, y } = { ...touchTracks.get()[pointerId], ...lockPoint };
        return { d: `M${startX} ${startY}L${x} ${y}` };
    });
    const endProps = useAnimatedProps(() => {
        const { startX, startY, x, y } = { ...touchTracks.get()[pointerId], ...lockPoint };
        const backwardAngle = Math.atan2(startY - y, startX - x);
        const [leftTip, rightTip] = [-1, 1].map((side) => {
            const angle = backwardAngle + side * ARROWHEAD_SPREAD_RADIANS;
            return `${x + ARROWHEAD_LENGTH_DP * Math.cos(angle)} ${y + ARROWHEAD_LENGTH_DP * Math.sin(angle)}`;
        });
        const sourceRing = `M${startX - 8} ${startY}a8 8 0 1 0 16 0a8 8 0 1 0 -16 0`;
        return { d: `${sourceRing}M${leftTip}L${x} ${y}L${rightTip}` };
    });
    return (
        <>
            <AnimatedPath animatedProps={shaftProps} stroke={color} strokeWidth={6} strokeDasharray='1 13' />
            <AnimatedPath animatedProps={endProps} stroke={color} strokeWidth={6} />
        </>
    );
}

function hasTrail({ phase, sourceIndex }) {
    return phase === 'stroke' || phase === 'drag' || (phase === 'slide' && sourceIndex !== null);
}

function PointerTrail({ pointerId, touchTracks }) {
    const [phase, sourceIndex, anchorPoint] = useManagerState(
        'board',
        useShallow(({ pointers }) => {
            const pointer = pointers.filter(hasTrail).find(({ id }) => id === pointerId);
            return pointer ? [pointer.phase, pointer.sourceIndex, pointer.anchorPoint] : [];
        })
    );
    if (!phase) return null;
    if (phase === 'stroke') return <GlyphTrail pointerId={pointerId} touchTracks={touchTracks} />;
    const color = seatColors[sourceIndex].light;
    return <DamageArrow pointerId={pointerId} touchTracks={touchTracks} lockPoint={anchorPoint} color={color} />;
}

function listTrailPointerIds({ pointers }) {
    return pointers.filter(hasTrail).map(({ id }) => id);
}

/** React only mounts a trail or an arrow. Its path follows the finger on the UI thread. */
export function Trails({ touchTracks }) {
    const pointerIds = useManagerState('board', useShallow(listTrailPointerIds));
    if (pointerIds.length === 0) return null;
    return (
        <View aria-hidden testID='trails' style={styles.layer}>
            <Svg width='100%' height='100%'>
                <G fill='none' strokeLinecap='round' strokeLinejoin='round'>
                    {pointerIds.map((pointerId) => (
                        <PointerTrail key={pointerId} pointerId={pointerId} touchTracks={touchTracks} />
                    ))}
                </G>
            </Svg>
        </View>
    );
}
