import styles from './style';
import { Icon } from '../Icon';
import { Touchable } from 'Interface/Primitives';

/** `label` is for screen readers and is not drawn. */
export function IconButton({ icon, label, size = 24, color, isFilled, style, ...touchableProps }) {
    return (
        <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
            <Icon icon={icon} size={size} color={color} isFilled={isFilled} />
        </Touchable>
    );
}
