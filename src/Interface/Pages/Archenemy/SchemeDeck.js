import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import styles from './style';
import { CARD_ASPECT_RATIO } from 'Constants/cards';
import { EmptyState } from 'Interface/Components';
import { MODE_ICONS } from 'Interface/format/modeIcons';
import { GradientFill } from 'Interface/Primitives';
import { modePalettes } from 'res/themes/modes';

const CARD_HEIGHT_FRACTION = 0.32;

/** From the bottom card to the top card. */
const CARD_ROTATIONS = ['-9deg', '6deg', '0deg'];

/** The face-down deck, shown while no scheme is face up. */
export function SchemeDeck() {
    const { t } = useTranslation();
    const height = useWindowDimensions().height * CARD_HEIGHT_FRACTION;
    const { light, middle, dark } = modePalettes.archenemy;
    const LucideIcon = MODE_ICONS.archenemy;

    const illustration = (
        <View aria-hidden style={[styles.deck, { height, width: height * CARD_ASPECT_RATIO }]}>
            {CARD_ROTATIONS.map((rotate) => (
                <View key={rotate} style={[styles.cardBack, { transform: [{ rotate }] }]}>
                    <GradientFill stopColors={[middle, dark]} />
                    <View>
                        <LucideIcon size={height * 0.3} color={light} strokeWidth={1.2} />
                    </View>
                </View>
            ))}
        </View>
    );

    return (
        <ScrollView contentContainerStyle={styles.deckContent}>
            <EmptyState
                illustration={illustration}
                title={t('archenemy.empty.title')}
                message={t('archenemy.empty.message')}
            />
        </ScrollView>
    );
}
