import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { Text } from 'Interface/Components';
import { GradientFill, Touchable } from 'Interface/Primitives';
import { payphoneGradients } from 'res/themes/payphone';

const KEY_ROWS = [[1, 2, 3, 4], [5, 6, 7, 8], [9, 10, 11, 12], [13, 14, 15, 16], [0]];

function Key({ manaValue, isSelected, onSelect }) {
    const { t } = useTranslation();
    const [isPressed, setIsPressed] = useState(false);

    return (
        <Touchable
            role='radio'
            aria-label={t('payphone.keyLabel', { manaValue })}
            aria-checked={isSelected}
            onPress={() => onSelect(manaValue)}
            onPressIn={() => setIsPressed(true)}
            onPressOut={() => setIsPressed(false)}
            style={[
                styles.key,
                manaValue === 0 && styles.zeroKey,
                (isPressed || isSelected) && styles.depressedKey,
                isSelected && styles.selectedKey
            ]}
        >
            <View style={styles.keyFace}>
                <GradientFill stopColors={isSelected ? payphoneGradients.selectedKey : payphoneGradients.key} />
                <Text variant='numeral' maxFontSizeMultiplier={1.3} style={styles.keyLabel}>
                    {manaValue}
                </Text>
            </View>
        </Touchable>
    );
}

export function Keypad({ selectedValue, onSelect }) {
    const { t } = useTranslation();

    return (
        <View role='radiogroup' aria-label={t('payphone.manaValue')} style={styles.recess}>
            {KEY_ROWS.map((manaValues, rowIndex) => (
                <View key={rowIndex} style={styles.keyRow}>
                    {manaValues.map((manaValue) => (
                        <Key
                            key={manaValue}
                            manaValue={manaValue}
                            isSelected={manaValue === selectedValue}
                            onSelect={onSelect}
                        />
                    ))}
                </View>
            ))}
        </View>
    );
}
