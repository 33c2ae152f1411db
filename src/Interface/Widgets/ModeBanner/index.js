import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles, { EMBLEM_SIZE, getRingStyle } from './style';
import { MAX_PLAYER_COUNT } from 'Domain/Game/game';
import { getMinPlayerCount } from 'Domain/Modes/modeState';
import { Text } from 'Interface/Components';
import { MODE_ICONS } from 'Interface/format/modeIcons';
import { GradientFill } from 'Interface/Primitives';
import { modePalettes } from 'res/themes/modes';

const RING_DIAMETERS = [110, 170, 240, 320, 410];
const GRADIENT_END = { x: 1, y: 0.3 };

/** The name and summary of `mode` on its color. `badge` replaces the player range. */
export function ModeBanner({ mode, badge, hasName = true }) {
    const { t } = useTranslation();
    const palette = modePalettes[mode];
    const LucideIcon = MODE_ICONS[mode];

    return (
        <View style={styles.banner}>
            <GradientFill stopColors={[palette.dark, palette.middle]} end={GRADIENT_END} />
            <View style={styles.texts}>
                {badge ? (
                    <View style={styles.badge}>
                        <Text variant='label' color='textOnAccent'>
                            {badge}
                        </Text>
                    </View>
                ) : (
                    <Text variant='label' style={{ color: palette.light }}>
                        {t('modes.playerRange', { minCount: getMinPlayerCount(mode), maxCount: MAX_PLAYER_COUNT })}
                    </Text>
                )}
                {hasName && <Text variant='title'>{t(`modes.names.${mode}`)}</Text>}
                <Text variant={hasName ? 'caption' : 'heading'}>{t(`modes.summaries.${mode}`)}</Text>
            </View>
            <View aria-hidden style={[styles.emblem, { backgroundColor: palette.dark }]}>
                {RING_DIAMETERS.map((diameter) => (
                    <View key={diameter} style={[styles.ring, getRingStyle(diameter)]} />
                ))}
                <LucideIcon size={EMBLEM_SIZE * 0.55} color={palette.light} strokeWidth={1.6} />
            </View>
        </View>
    );
}
