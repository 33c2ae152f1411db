import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import styles from './style';
import { Numeral } from '../Numeral';
import { isDesignation } from 'Domain/Game/stats';
import { getFirstVisibleStep } from 'Domain/Gestures/Layout/stripLayout';
import { getStripScale } from 'Domain/Gestures/strips';
import { colors, durations } from 'res/themes';

/** Cells rendered beyond each end of the lane, so that none is missing while it scrolls. */
const OVERSCAN_COUNT = 4;

/** The row of amounts in a lane, which scrolls to keep the selected amount visible. */
export function AmountScale({ strip, seat, stripLayout }) {
    const { t } = useTranslation();
    const { cellWidth, cellCount, lanes } = stripLayout;
    const { stepSize, maxValue, selectedStep } = getStripScale(strip, seat);
    const firstStep = getFirstVisibleStep(stripLayout, selectedStep);
    const steps = Array.from(
        { length: cellCount + 2 * OVERSCAN_COUNT },
        (_, index) => firstStep - OVERSCAN_COUNT + index
    ).filter((step) => step >= 0 && step * stepSize <= maxValue);
    const scrollStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(-firstStep * cellWidth, { duration: durations.fast }) }]
    }));

    function renderCell(step) {
        const value = step * stepSize;
        const isSelected = step === selectedStep;
        const text = isDesignation(strip.stat) ? [t('board.strip.no'), t('board.strip.yes')][value] : String(value);
        const fontSizeRatio = isSelected && text.length < 3 ? 0.72 : 0.5;
        return (
            <View
                key={step}
                testID={`strip-amount-${value}`}
                style={[styles.cell, isSelected && styles.selectedCell, { left: step * cellWidth, width: cellWidth }]}
            >
                <Numeral
                    fontSize={Math.min(cellWidth, lanes[0].height) * fontSizeRatio}
                    color={isSelected ? colors.textOnAccent : colors.white}
                >
                    {text}
                </Numeral>
            </View>
        );
    }

    return (
        <View style={styles.scaleViewport}>
            <Animated.View style={[styles.scale, scrollStyle]}>{steps.map(renderCell)}</Animated.View>
        </View>
    );
}
