import { View } from 'react-native';

import styles from './style';
import { useManagerState } from 'App/AppContext';
import { isChaosAbility } from 'Domain/Modes/planechase';
import { ManaText } from 'Interface/Components';

export function RulesText({ text, isChaos }) {
    const isTablet = useManagerState('navigation', (state) => state.isTablet);
    return (
        <View style={styles.paragraphs}>
            {text.split('\n').map((paragraph, index) => (
                <View
                    key={index}
                    style={[styles.paragraph, isChaos && isChaosAbility(paragraph) && styles.highlightedParagraph]}
                >
                    <ManaText style={isTablet && styles.tabletText}>{paragraph}</ManaText>
                </View>
            ))}
        </View>
    );
}
