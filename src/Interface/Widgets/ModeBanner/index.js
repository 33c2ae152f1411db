import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import styles, { EMBLEM_SIZE, getRingStyle } from './style';
import { Text } from 'Interface/Components';
import { MODE_ICONS } from 'Interface/format/modeIcons';
import { modePalettes } from 'res/themes/modes';

const RING_DIAMETERS = [110, 170, 240, 320, 410];

function Gradient({ palette }) {
    const gradientId = useId();
    return (
        <View style={StyleSheet.absoluteFill}>
            <Svg width='100%' height='100%' viewBox='0 0 1 1' preserveAspectRatio='none'>
                <Defs>
                    <LinearGradient id={gradientId} x1='0' y1='0' x2='1' y2='0.3'>
                        <Stop offset='0' stopColor={palette.dark} />
                        <Stop offset='1' stopColor={palette.middle} />
                    </LinearGradient>
                </Defs>
                <Rect width='1' height='1' fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}

/** The name and summary of `mode` on its color. `badge` replaces the player range. */
export function ModeBanner({ mode, badge, hasName = true }) {
    const { t } = useTranslation();
    const palette = modePalettes[mode];
    const LucideIcon = MODE_ICONS[mode];

    return (
        <View style={styles.banner}>
            <Gradient palette={palette} />
            <View style={styles.texts}>
                {badge ? (
                    <View style={styles.badge}>
                        <Text variant='label' color='textOnAccent'>
                            {badge}
                        </Text>
                    </View>
                ) : (
                    <Text variant='label' style={{ color: palette.light }}>
                        {t(`modes.playerRanges.${mode}`)}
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
