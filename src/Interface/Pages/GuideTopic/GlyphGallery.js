import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { FingerTrail } from './FingerTrail';
import styles from './style';
import { useLoopProgress } from './useLoopProgress';
import { GLYPH_PATHS } from 'Domain/Gestures/Glyphs/glyphPaths';
import { Panel, Section, Text } from 'Interface/Components';

export function GlyphGallery() {
    const { t } = useTranslation();
    const progress = useLoopProgress();

    return (
        <Section title={t('guide.glyphsTitle')}>
            <View style={styles.glyphGrid}>
                {Object.entries(GLYPH_PATHS).map(([glyph, points]) => (
                    <Panel key={glyph} accessible style={styles.glyphPanel}>
                        <Svg width={104} height={104} viewBox='-16 -16 132 132'>
                            <FingerTrail points={points} progress={progress} fingerRadius={9} />
                        </Svg>
                        <Text variant='strong' isCentered>
                            {t(`guide.glyphs.${glyph}.result`)}
                        </Text>
                        <Text variant='caption' color='textSecondary' isCentered>
                            {t(`guide.glyphs.${glyph}.shape`)}
                        </Text>
                    </Panel>
                ))}
            </View>
        </Section>
    );
}
