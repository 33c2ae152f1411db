import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { EmptyState, IconTile, ManaText, Panel, Text } from 'Interface/Components';
import { MODE_ICONS, ROLE_ICONS } from 'Interface/format/modeIcons';
import { describeIdentity } from 'Managers/Mode/describeIdentity';
import { colors, seatColors } from 'res/themes';
import { roleColors } from 'res/themes/modes';

/** The page cannot be scrolled while the button is held, so the text must fit a small phone. */
const MAX_FONT_SCALE = 1.2;

export function IdentityBack({ seatIndex }) {
    const { t } = useTranslation();
    return (
        <Panel style={styles.card}>
            <EmptyState
                icon={MODE_ICONS.treachery}
                tint={seatColors[seatIndex].light}
                title={t('treachery.identity.coverTitle', { seatNumber: seatIndex + 1 })}
                message={t('treachery.identity.coverMessage')}
            />
        </Panel>
    );
}

/** A hidden identity has no role color, whose glow other players could see, and a screen reader does not speak it. */
export function IdentityFace({ identity }) {
    const { role, identityId, isUnveiled } = identity;
    const { roleName, name, goal, abilities } = describeIdentity(identity);
    const tint = isUnveiled ? roleColors[role] : colors.link;

    return (
        <Panel testID='identity-face' aria-hidden={!isUnveiled} style={[styles.card, { borderColor: tint }]}>
            <View style={styles.heading}>
                <IconTile icon={ROLE_ICONS[role]} tint={tint} size={64} />
                <View style={styles.headingTexts}>
                    <Text testID='identity-role' variant='title' maxFontSizeMultiplier={MAX_FONT_SCALE}>
                        {roleName}
                    </Text>
                    {identityId !== null && (
                        <Text variant='strong' maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ color: tint }}>
                            {name}
                        </Text>
                    )}
                </View>
            </View>
            {abilities.map((ability) => (
                <ManaText key={ability} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                    {ability}
                </ManaText>
            ))}
            <View style={styles.goal}>
                <Text variant='caption' color='textSecondary' maxFontSizeMultiplier={MAX_FONT_SCALE}>
                    {goal}
                </Text>
            </View>
        </Panel>
    );
}
