import { Text as NativeText } from 'react-native';

import { MAX_FONT_SCALES_BY_VARIANT } from './fontScales';
import { LiveText } from './LiveText';
import styles from './style';
import { colors, sizes } from 'res/themes';

/**
 * @param {object} props
 * @param {'title' | 'heading' | 'body' | 'strong' | 'caption' | 'captionStrong' | 'label' | 'numeral'} [props.variant]
 * @param {keyof colors} [props.color]
 */
export function Text({ variant = 'body', color = 'textPrimary', isCentered = false, style, ...textProps }) {
    const TextComponent = textProps['aria-live'] ? LiveText : NativeText;
    return (
        <TextComponent
            maxFontSizeMultiplier={MAX_FONT_SCALES_BY_VARIANT[variant] ?? sizes.maxFontScale}
            style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
            {...textProps}
        />
    );
}
