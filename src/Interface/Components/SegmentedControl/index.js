import { View } from 'react-native';

import styles from './style';
import { Text } from '../Text';
import { MAX_COMPACT_FONT_SCALE } from '../Text/fontScales';
import { Touchable } from 'Interface/Primitives';

/** @param {{ label: string, options: { value: unknown, label: string, isDisabled?: boolean }[] }} props */
export function SegmentedControl({ label, options, value, onChange }) {
    return (
        <View role='radiogroup' aria-label={label} style={styles.group}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role='radio'
                        aria-checked={isSelected}
                        isDisabled={option.isDisabled}
                        onPress={() => onChange(option.value)}
                        style={styles.segment}
                    >
                        <View style={[styles.face, isSelected && styles.selectedFace]}>
                            <Text
                                variant={isSelected ? 'captionStrong' : 'caption'}
                                color={isSelected ? 'textPrimary' : 'textSecondary'}
                                isCentered
                                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                            >
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}
