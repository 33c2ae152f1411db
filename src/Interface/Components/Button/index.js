import { ActivityIndicator } from 'react-native';

import styles from './style';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { MAX_COMPACT_FONT_SCALE } from '../Text/fontScales';
import { AccentGradient, Touchable } from 'Interface/Primitives';
import { colors, sizes } from 'res/themes';

const CONTENT_COLORS = { primary: 'textOnAccent', secondary: 'link', danger: 'danger', plain: 'link' };

/** @param {{ variant?: 'primary' | 'secondary' | 'danger' | 'plain' }} props */
export function Button({ label, icon, variant = 'primary', isBusy = false, isDisabled, style, ...touchableProps }) {
    const color = CONTENT_COLORS[variant];
    const maxFontScale = variant === 'plain' ? MAX_COMPACT_FONT_SCALE : sizes.maxFontScale;
    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            isDisabled={isDisabled || isBusy}
            style={[styles.button, styles[variant], style]}
            {...touchableProps}
        >
            {variant === 'primary' && <AccentGradient />}
            {isBusy && <ActivityIndicator color={colors[color]} />}
            {!isBusy && icon && <Icon icon={icon} size={20} color={color} />}
            <Text variant='strong' color={color} isCentered maxFontSizeMultiplier={maxFontScale} style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}
