import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { getAdjustableProps, getButtonProps } from 'Interface/accessibility';
import { Numeral } from '../Numeral';
import { getBoxStyle } from '../style';
import { useManagers } from 'App/AppContext';
import { createStatEvent, getStatKey, getStatRange, getStatValue, isDesignation, isLethal } from 'Domain/Game/stats';
import { describeStat } from 'Interface/format/describeGame';
import { SeatBadge, StatIcon } from 'Interface/Widgets';
import { colors } from 'res/themes';

const CHIP_PADDING_RATIO = 0.1;

function StatChip({ seatIndex, seat, chip }) {
    const { t } = useTranslation();
    const { board } = useManagers();
    const { stat, value, height } = chip;
    const label = t('board.chipLabel', { seatNumber: seatIndex + 1, name: describeStat(stat) });
    const lethalColor = isLethal(chip) ? colors.textOnAccent : undefined;
    const hasPartnerDamage = getStatValue(seat, { ...stat, partner: 'B' }) > 0;
    const padding = height * CHIP_PADDING_RATIO;
    const iconSize = height - 2 * padding;

    function adjustStat(direction) {
        const event = createStatEvent(seatIndex, stat, direction * getStatRange(stat).stepSize);
        board.performGesture({ type: 'stripCommit', event });
    }

    return (
        <View
            {...getAdjustableProps(label, value, adjustStat)}
            testID={`seat-${seatIndex + 1}-${getStatKey(stat)}`}
            style={[
                styles.chip,
                isLethal(chip) && styles.lethalChip,
                getBoxStyle(chip),
                { paddingHorizontal: padding }
            ]}
        >
            <View style={[styles.chipIcon, { minWidth: iconSize }]}>
                <StatIcon stat={stat} size={iconSize} color={lethalColor} isPartnerShown={hasPartnerDamage} />
            </View>
            {!isDesignation(stat) && (
                <Numeral fontSize={height * (value < 100 ? 0.66 : 0.5)} color={lethalColor} style={styles.chipValue}>
                    {value}
                </Numeral>
            )}
        </View>
    );
}

/** The seat number, a chip per counter and damage source, and the count of those that do not fit. */
export function SeatChips({ seatIndex, seat, contentLayout }) {
    const { t } = useTranslation();
    const { board } = useManagers();
    const { chips, overflow } = contentLayout;
    const seatNumber = seatIndex + 1;
    const openSeatDetail = () => board.performGesture({ type: 'seatNumberTap', seatIndex });

    return (
        <>
            <View
                {...getButtonProps(t('board.seatDetailLabel', { seatNumber }), openSeatDetail)}
                testID={`seat-${seatNumber}-number`}
                style={getBoxStyle(contentLayout.seatNumber)}
            >
                <SeatBadge seatIndex={seatIndex} size={contentLayout.seatNumber.height} />
            </View>
            {chips.map((chip) => (
                <StatChip key={getStatKey(chip.stat)} seatIndex={seatIndex} seat={seat} chip={chip} />
            ))}
            {overflow && (
                <View
                    {...getButtonProps(
                        t('board.overflowLabel', { seatNumber, count: overflow.hiddenCount }),
                        openSeatDetail
                    )}
                    style={[styles.chip, styles.overflowChip, getBoxStyle(overflow)]}
                >
                    <Numeral fontSize={overflow.height * 0.52} color={colors.link}>
                        {t('board.overflow', { hiddenCount: overflow.hiddenCount })}
                    </Numeral>
                </View>
            )}
        </>
    );
}
