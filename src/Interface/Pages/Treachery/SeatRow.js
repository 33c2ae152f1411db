import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { useManagers } from 'App/AppContext';
import { IconTile, ManaText, Panel, Text } from 'Interface/Components';
import { ROLE_ICONS } from 'Interface/format/modeIcons';
import { Touchable } from 'Interface/Primitives';
import { SeatBadge } from 'Interface/Widgets';
import { describeIdentity } from 'Managers/Mode/describeIdentity';
import { colors } from 'res/themes';
import { roleColors } from 'res/themes/modes';

/** The result for a hidden identity does not depend on its role. */
function describeSeat(identity, t) {
    if (!identity.isUnveiled) {
        const subtitle = identity.isDelivered ? t('treachery.seat.delivered') : t('treachery.seat.undelivered');
        return {
            status: t('treachery.seat.hidden'),
            subtitle,
            icon: EyeOff,
            tint: colors.textSecondary,
            abilities: []
        };
    }
    const { roleName, name, goal, abilities } = describeIdentity(identity);
    const subtitle = identity.identityId ? name : goal;
    return { status: roleName, subtitle, icon: ROLE_ICONS[identity.role], tint: roleColors[identity.role], abilities };
}

export function SeatRow({ seatIndex, identity, isNext }) {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const { status, subtitle, icon, tint, abilities } = describeSeat(identity, t);
    const seatNumber = seatIndex + 1;

    return (
        <Touchable
            testID={`identity-row-${seatNumber}`}
            onPress={() => navigation.openPage('TreacheryIdentity', { seatIndex })}
        >
            <Panel style={[styles.seat, isNext && styles.nextSeat]}>
                <View style={styles.seatHeading}>
                    <SeatBadge seatIndex={seatIndex} size={34} />
                    <View style={styles.seatTexts}>
                        <Text variant='strong'>{t('treachery.seat.title', { seatNumber, status })}</Text>
                        <Text variant='caption' style={{ color: tint }}>
                            {subtitle}
                        </Text>
                    </View>
                    <IconTile icon={icon} tint={tint} size={36} />
                </View>
                {abilities.length > 0 && (
                    <ManaText variant='caption' color='textSecondary'>
                        {abilities.join('\n')}
                    </ManaText>
                )}
            </Panel>
        </Touchable>
    );
}
