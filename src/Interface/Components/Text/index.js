import { Text as NativeText } from 'react-native';

import styles from './style';
import { colors, sizes } from 'res/themes';

/**
 * @param {object} props
 * @param {'title' | 'heading' | 'body' | 'strong' | 'caption' | 'captionStrong' | 'label' | 'numeral'} [props.variant]
 * @param {keyof colors} [props.color]
 */
export function Text({ variant = 'body', color = 'textPrimary', isCentered = false, style, ...textProps }) {
    return (
        <NativeText
            maxFontSizeMultiplier={sizes.maxFontScale}
            style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
            {...textProps}
        />
    );
}
