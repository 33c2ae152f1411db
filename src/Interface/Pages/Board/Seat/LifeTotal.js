import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { LifeSign } from './LifeSign';
import styles from './style';
import { getAdjustableProps } from 'Interface/accessibility';
import { Numeral } from '../Numeral';
import boardStyles, { getBoxStyle } from '../style';
import { useManagers, useManagerState } from 'App/AppContext';
import { createLifeEvent } from 'Domain/Game/stats';
import { formatInteger, formatSignedInteger, isAmbiguousUpsideDown } from 'Interface/format/describeGame';
import { colors, durations } from 'res/themes';
import { boardColors } from 'res/themes/board';

const PULSE_AMPLITUDE = 0.06;
const PULSE_ATTACK_MS = 50;

/** Centers text on a `box` that is as tall as the digits. The line itself is larger, and must not be clipped. */
function BoxedNumeral({ box: { width, height, fontSize }, ...numeralProps }) {
    const lineBox = { x: width / 2, y: height / 2, width: width + fontSize / 2, height: fontSize * 1.3 };
    return (
        <View style={[boardStyles.centered, getBoxStyle(lineBox)]}>
            <Numeral fontSize={fontSize} {...numeralProps} />
        </View>
    );
}

/** Grows briefly when `life` rises and shrinks when it falls. */
function usePulseStyle(life) {
    const scale = useSharedValue(1);
    const previousLife = useRef(life);

    useEffect(() => {
        const direction = Math.sign(life - previousLife.current);
        previousLife.current = life;
        if (direction === 0) return;
        const attack = withTiming(1 + direction * PULSE_AMPLITUDE, { duration: PULSE_ATTACK_MS });
        scale.set(withSequence(attack, withTiming(1, { duration: durations.fast })));
    }, [life, scale]);

    return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}

export function LifeTotal({ seatIndex, life, box, isDefeated }) {
    const { t } = useTranslation();
    const { board } = useManagers();
    const pulseStyle = usePulseStyle(life);
    const seatNumber = seatIndex + 1;
    const color = isDefeated ? boardColors.defeatedLife : colors.white;
    const underlineWidth = (box.width / box.characterCount) * (String(life).length - 0.15);
    const underlineStyle = { width: underlineWidth, left: (box.width - underlineWidth) / 2, backgroundColor: color };

    function changeLife(amount) {
        board.performGesture({ type: 'lifeTap', event: createLifeEvent(seatIndex, amount) });
    }

    return (
        <Animated.View
            {...getAdjustableProps(t('board.lifeLabel', { seatNumber }), life, changeLife)}
            style={[getBoxStyle(box), pulseStyle]}
        >
            <BoxedNumeral testID={`seat-${seatNumber}-life`} box={box} color={color}>
                {formatInteger(life)}
            </BoxedNumeral>
            {isAmbiguousUpsideDown(life) && <View style={[styles.underline, underlineStyle]} />}
        </Animated.View>
    );
}

/** The running delta, and the plus sign, which the delta replaces on a narrow seat. */
export function LifeDelta({ seatIndex, contentLayout: { delta: box, plusSign } }) {
    const lifeDelta = useManagerState('game', (state) => state.lifeDeltas[seatIndex] ?? 0);
    const text = formatSignedInteger(lifeDelta);
    const fontSize = box.fontSize * Math.min(1, box.characterCount / text.length);
    const testIdPrefix = `seat-${seatIndex + 1}`;

    return (
        <>
            {(lifeDelta === 0 || !box.isAboveLife) && (
                <LifeSign icon={Plus} box={plusSign} testID={`${testIdPrefix}-plus`} />
            )}
            {lifeDelta !== 0 && (
                <View aria-hidden testID={`${testIdPrefix}-delta`} style={getBoxStyle(box)}>
                    <BoxedNumeral box={{ ...box, fontSize }}>{text}</BoxedNumeral>
                </View>
            )}
        </>
    );
}
