import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { Numeral } from '../Numeral';
import { SeatPanel } from '../SeatPanel';
import { GLYPHS } from 'Domain/Gestures/Glyphs/glyphPaths';
import { GlyphShape } from 'Interface/Components';
import { colors } from 'res/themes';
import { statColors } from 'res/themes/board';

/** Shows the six shapes after a stroke that matched none. */
export function GlyphHelp({ seatLayout }) {
    const { t } = useTranslation();
    const { scale, strip } = seatLayout;
    return (
        <SeatPanel testID='glyph-help' seatLayout={seatLayout}>
            <Numeral fontSize={14 * scale} color={colors.textPrimary} style={styles.title}>
                {t('board.glyphHelpTitle')}
            </Numeral>
            <View style={styles.grid}>
                {GLYPHS.map((glyph) => (
                    <View key={glyph} style={styles.cell}>
                        <GlyphShape glyph={glyph} size={strip.height * 0.22} color={statColors[glyph]} />
                        <Numeral fontSize={12 * scale} color={colors.textSecondary} style={styles.name}>
                            {t(`game.stats.${glyph}`)}
                        </Numeral>
                    </View>
                ))}
            </View>
        </SeatPanel>
    );
}
