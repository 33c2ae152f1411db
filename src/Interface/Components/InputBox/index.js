import { useState } from 'react';
import { TextInput, View } from 'react-native';

import styles from './style';
import { Icon } from '../Icon';
import { colors, sizes } from 'res/themes';

/** A framed TextInput, with an optional leading `icon` and a `trailing` element. */
export function InputBox({ icon, trailing, hasError = false, onBlur, ...inputProps }) {
    const [isFocused, setIsFocused] = useState(false);

    function handleBlur() {
        setIsFocused(false);
        onBlur?.();
    }

    return (
        <View style={[styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox]}>
            {icon && <Icon icon={icon} size={20} color='textSecondary' />}
            <TextInput
                keyboardAppearance='dark'
                maxFontSizeMultiplier={sizes.maxFontScale}
                placeholderTextColor={colors.textSecondary}
                selectionColor={colors.accentStart}
                // iOS brings a multiline field above the keyboard only when the field does not scroll by itself.
                scrollEnabled={!inputProps.multiline}
                onFocus={() => setIsFocused(true)}
                onBlur={handleBlur}
                style={[styles.input, inputProps.multiline && styles.multilineInput]}
                {...inputProps}
            />
            {trailing}
        </View>
    );
}
