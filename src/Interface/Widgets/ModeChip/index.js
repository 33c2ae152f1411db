import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { useManagers, useManagerState } from 'App/AppContext';
import { MODE_PAGE_NAMES } from 'Constants/modes';
import { getActiveCard } from 'Domain/Modes/modeState';
import { Text } from 'Interface/Components';
import { MODE_ICONS } from 'Interface/format/modeIcons';
import { Touchable } from 'Interface/Primitives';
import { modePalettes } from 'res/themes/modes';

/** Names the active scheme or plane on the board, and opens the mode's page. A phone has room for the text only. */
export function ModeChip() {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const isTablet = useManagerState('navigation', (state) => state.isTablet);
    const mode = useManagerState('game', (state) => state.game.mode);
    const activeCard = useManagerState('game', (state) => getActiveCard(state.game));
    if (mode === 'standard') return null;

    const text = activeCard?.name ?? t(`modes.chipTexts.${mode}`);
    const palette = modePalettes[mode];
    const LucideIcon = MODE_ICONS[mode];

    return (
        <Touchable
            testID='mode-chip'
            aria-label={t('modes.chipLabel', { modeName: t(`modes.names.${mode}`), text })}
            onPress={() => navigation.openPage(MODE_PAGE_NAMES[mode])}
            style={styles.touchArea}
        >
            <View
                style={[
                    styles.chip,
                    !isTablet && styles.compactChip,
                    { borderColor: palette.middle, backgroundColor: palette.dark }
                ]}
            >
                {isTablet && <LucideIcon size={16} color={palette.light} />}
                <Text
                    variant='captionStrong'
                    allowFontScaling={false}
                    numberOfLines={isTablet ? 1 : 2}
                    style={[styles.text, !isTablet && styles.compactText]}
                >
                    {text}
                </Text>
            </View>
        </Touchable>
    );
}
