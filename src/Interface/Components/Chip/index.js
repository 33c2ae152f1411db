import { View } from 'react-native';

import styles from './style';
import { Text } from '../Text';
import { Touchable } from 'Interface/Primitives';
import { sizes } from 'res/themes';

export function Chip({ label, isSelected = false, maxFontScale = sizes.maxFontScale, ...touchableProps }) {
    return (
        <Touchable aria-selected={isSelected} style={styles.touchArea} {...touchableProps}>
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <Text
                    variant={isSelected ? 'captionStrong' : 'caption'}
                    color={isSelected ? 'textOnAccent' : 'textPrimary'}
                    maxFontSizeMultiplier={maxFontScale}
                >
                    {label}
                </Text>
            </View>
        </Touchable>
    );
}
