import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { getEventMode } from 'Domain/Modes/modeEvents';
import { IconTile, Text } from 'Interface/Components';
import { describeGameEvent, formatInteger } from 'Interface/format/describeGame';
import { MODE_ICONS } from 'Interface/format/modeIcons';
import { SeatBadge } from 'Interface/Widgets';

const BADGE_SIZE = 30;
const MAX_TIME_FONT_SCALE = 1.2;

/** Names the event's seat, with its resulting life when the event changed that. */
function describeSeatResult(t, { event: { kind, payload }, game }) {
    const values = { seatNumber: payload.seatIndex + 1, life: formatInteger(game.seats[payload.seatIndex].life) };
    if (kind === 'changeCommanderDamage') {
        return t('game.history.seatDamage', { ...values, source: `${payload.sourceIndex + 1}${payload.partner}` });
    }
    return kind === 'changeLife' ? t('game.history.seatLife', values) : t('game.seat', values);
}

export function HistoryRow({ entry }) {
    const { t } = useTranslation();
    const { event, isUndone } = entry;
    const { seatIndex } = event.payload;
    const hasSeat = seatIndex !== undefined;

    return (
        <View accessible testID='history-row' style={styles.row}>
            {hasSeat ? (
                <SeatBadge seatIndex={seatIndex} size={BADGE_SIZE} />
            ) : (
                <IconTile icon={MODE_ICONS[getEventMode(event)] ?? Users} size={BADGE_SIZE} />
            )}
            <View style={styles.texts}>
                <Text
                    variant='strong'
                    color={isUndone ? 'textSecondary' : 'textPrimary'}
                    style={isUndone && styles.undoneText}
                >
                    {describeGameEvent(event)}
                </Text>
                {hasSeat && (
                    <Text variant='caption' color='textSecondary'>
                        {describeSeatResult(t, entry)}
                    </Text>
                )}
            </View>
            <Text
                variant='caption'
                color={isUndone ? 'highlight' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
            >
                {isUndone ? t('game.history.undone') : t('game.history.time', { time: new Date(event.time) })}
            </Text>
        </View>
    );
}
