import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { useManagers, useManagerState } from 'App/AppContext';
import { PARTNERS } from 'Domain/Game/game';
import {
    COUNTER_STATS,
    createLifeEvent,
    createStatEvent,
    DESIGNATION_STATS,
    getStatRange,
    getStatValue,
    listDamageSources,
    listDamageStats
} from 'Domain/Game/stats';
import { Button, Dialog, Section, Stepper, SwitchRow, Text } from 'Interface/Components';
import { describeStat, formatInteger } from 'Interface/format/describeGame';
import { SeatArtSection, SeatBadge, StatIcon } from 'Interface/Widgets';

function StatStepper({ seatIndex, seat, stat }) {
    const { game } = useManagers();
    const value = getStatValue(seat, stat);
    const { stepSize, maxValue } = getStatRange(stat);
    return (
        <Stepper
            label={describeStat(stat)}
            value={value}
            min={0}
            max={maxValue}
            step={stepSize}
            onChange={(nextValue) => game.dispatchEvent(createStatEvent(seatIndex, stat, nextValue - value))}
        />
    );
}

/** A `leading` icon and two equal columns. */
function DetailRow({ leading, children: [firstColumn, secondColumn] }) {
    return (
        <View style={styles.row}>
            <View style={styles.leading}>{leading}</View>
            <View style={styles.column}>{firstColumn}</View>
            <View style={styles.column}>{secondColumn}</View>
        </View>
    );
}

function DamageSection({ seatIndex, seat }) {
    const { t } = useTranslation();
    const playerCount = useManagerState('game', (state) => state.game.playerCount);
    return (
        <Section title={t('game.stats.commanderDamage')}>
            <DetailRow>
                {PARTNERS.map((partner) => (
                    <Text key={partner} variant='caption' color='textSecondary' isCentered>
                        {t(`game.seatDetail.partners.${partner}`)}
                    </Text>
                ))}
            </DetailRow>
            {listDamageSources(seat, playerCount).map((sourceIndex) => (
                <DetailRow key={sourceIndex} leading={<SeatBadge seatIndex={sourceIndex} />}>
                    {listDamageStats(sourceIndex).map((stat) => (
                        <StatStepper key={stat.partner} seatIndex={seatIndex} seat={seat} stat={stat} />
                    ))}
                </DetailRow>
            ))}
        </Section>
    );
}

function CounterSection({ seatIndex, seat }) {
    const { t } = useTranslation();
    return (
        <Section title={t('game.seatDetail.counters')}>
            <View style={styles.counterGrid}>
                {COUNTER_STATS.map((stat) => (
                    <View key={stat.name} style={styles.counter}>
                        <View style={styles.counterLabel}>
                            <StatIcon stat={stat} size={22} />
                            <Text variant='caption' style={styles.column}>
                                {describeStat(stat)}
                            </Text>
                        </View>
                        <StatStepper seatIndex={seatIndex} seat={seat} stat={stat} />
                    </View>
                ))}
            </View>
        </Section>
    );
}

function DesignationSwitches({ seatIndex, seat }) {
    const { game } = useManagers();
    return (
        <View>
            {DESIGNATION_STATS.map((stat) => (
                <View key={stat.name} style={styles.row}>
                    <View style={styles.leading}>
                        <StatIcon stat={stat} />
                    </View>
                    <View style={styles.column}>
                        <SwitchRow
                            title={describeStat(stat)}
                            value={getStatValue(seat, stat) > 0}
                            onChange={(isActive) =>
                                game.dispatchEvent(createStatEvent(seatIndex, stat, isActive ? 1 : -1))
                            }
                        />
                    </View>
                </View>
            ))}
        </View>
    );
}

/** Every value of one seat, editable without a gesture. */
export function SeatDetail({ seatIndex, onClose }) {
    const { t } = useTranslation();
    const { game } = useManagers();
    const seat = useManagerState('game', (state) => state.game.seats[seatIndex]);
    const changeLife = (life) => game.dispatchEvent(createLifeEvent(seatIndex, life - seat.life));

    // Another player's voice command or dial turn can remove the seat while this overlay is open.
    useEffect(() => {
        if (!seat) onClose();
    }, [seat, onClose]);
    if (!seat) return null;

    return (
        <Dialog
            title={t('game.seat', { seatNumber: seatIndex + 1 })}
            footer={<Button label={t('game.seatDetail.done')} onPress={onClose} />}
            onClose={onClose}
        >
            <DetailRow leading={<SeatBadge seatIndex={seatIndex} />}>
                <Text variant='strong'>{t('game.life')}</Text>
                <Stepper
                    label={t('game.life')}
                    value={seat.life}
                    valueText={formatInteger(seat.life)}
                    min={-Infinity}
                    max={Infinity}
                    onChange={changeLife}
                />
            </DetailRow>
            <CounterSection seatIndex={seatIndex} seat={seat} />
            <DesignationSwitches seatIndex={seatIndex} seat={seat} />
            <DamageSection seatIndex={seatIndex} seat={seat} />
            <SeatArtSection seatIndex={seatIndex} />
        </Dialog>
    );
}
