import { ActivityIndicator } from 'react-native';

import styles from './style';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { AccentGradient, Touchable } from 'Interface/Primitives';
import { colors } from 'res/themes';

const CONTENT_COLORS = { primary: 'textOnAccent', secondary: 'link', danger: 'danger', plain: 'link' };

/** @param {{ variant?: 'primary' | 'secondary' | 'danger' | 'plain' }} props */
export function Button({ label, icon, variant = 'primary', isBusy = false, isDisabled, style, ...touchableProps }) {
    const color = CONTENT_COLORS[variant];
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
            <Text variant='strong' color={color} isCentered style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}
