import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eraser from 'lucide-react-native/icons/eraser';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountScale } from './AmountScale';
import styles from './style';
import { Numeral } from '../Numeral';
import { SeatPanel } from '../SeatPanel';
import { getBoxStyle } from '../style';
import { useManagerState } from 'App/AppContext';
import { PARTNERS } from 'Domain/Game/game';
import { getStatValue, isLethal } from 'Domain/Game/stats';
import { Icon } from 'Interface/Components';
import { formatInteger } from 'Interface/format/describeGame';
import { StatIcon } from 'Interface/Widgets';
import { colors, seatColors } from 'res/themes';

/** The seat's life before and after the selected commander damage. */
function LifePreview({ strip: { stat, amount }, seat, fontSize }) {
    const life = seat.life - amount;
    const isDefeat = life <= 0 || isLethal({ stat, value: getStatValue(seat, stat) + amount });
    return (
        <View style={styles.lifePreview}>
            <Numeral fontSize={fontSize} color={colors.textSecondary}>
                {formatInteger(seat.life)}
            </Numeral>
            <Icon icon={ChevronRight} size={fontSize * 0.75} color='textSecondary' />
            <Numeral testID='strip-life' fontSize={fontSize} color={isDefeat ? colors.danger : colors.white}>
                {formatInteger(life)}
            </Numeral>
        </View>
    );
}

function Lane({ seatLayout, laneIndex, label, color, children }) {
    const { lanes, labelWidth } = seatLayout.strip;
    return (
        <View
            testID={`strip-lane-${laneIndex}`}
            style={[styles.lane, getBoxStyle(lanes[laneIndex]), color && { backgroundColor: color }]}
        >
            {label !== undefined && (
                <Numeral fontSize={labelWidth * 0.7} style={[styles.laneLabel, { width: labelWidth }]}>
                    {label}
                </Numeral>
            )}
            {children}
        </View>
    );
}

/** One lane per partner. The selected lane holds the scale. */
function AttackLanes({ strip, seat, seatLayout }) {
    const { t } = useTranslation();
    return PARTNERS.map((partner, laneIndex) => {
        const isSelected = partner === strip.stat.partner;
        const color = isSelected ? seatColors[strip.stat.sourceIndex].middle : undefined;
        return (
            <Lane key={partner} seatLayout={seatLayout} laneIndex={laneIndex} label={partner} color={color}>
                {isSelected ? (
                    <AmountScale strip={strip} seat={seat} stripLayout={seatLayout.strip} />
                ) : (
                    <Numeral fontSize={14 * seatLayout.scale} color={colors.textSecondary} style={styles.laneHint}>
                        {t(`board.strip.laneHints.${partner}`)}
                    </Numeral>
                )}
            </Lane>
        );
    });
}

function EditLanes({ strip, seat, seatLayout }) {
    const { t } = useTranslation();
    const { sourceIndex, partner = '' } = strip.stat;
    const fontSize = 17 * seatLayout.scale;
    return (
        <>
            <Lane
                seatLayout={seatLayout}
                laneIndex={0}
                label={partner}
                color={seatColors[sourceIndex]?.middle ?? colors.selected}
            >
                <AmountScale strip={strip} seat={seat} stripLayout={seatLayout.strip} />
            </Lane>
            <Lane seatLayout={seatLayout} laneIndex={1}>
                <Icon icon={Eraser} size={fontSize} />
                <Numeral fontSize={fontSize} color={colors.link} style={styles.clearLabel}>
                    {t('board.strip.clear')}
                </Numeral>
            </Lane>
        </>
    );
}

export function Strip({ strip, seatLayout }) {
    const { t } = useTranslation();
    const seat = useManagerState('game', (state) => state.game.seats[strip.seatIndex]);
    const { scale } = seatLayout;
    const Lanes = strip.isAttack ? AttackLanes : EditLanes;

    return (
        <SeatPanel testID='strip' seatLayout={seatLayout}>
            <View style={[styles.header, getBoxStyle(seatLayout.strip.header)]}>
                <StatIcon stat={strip.stat} size={24 * scale} isPartnerShown={false} />
                <Numeral fontSize={15 * scale} color={colors.textPrimary} style={styles.title}>
                    {t(`game.stats.${strip.stat.name}`)}
                </Numeral>
                {strip.stat.name === 'commanderDamage' && (
                    <LifePreview strip={strip} seat={seat} fontSize={21 * scale} />
                )}
            </View>
            <Lanes strip={strip} seat={seat} seatLayout={seatLayout} />
        </SeatPanel>
    );
}
