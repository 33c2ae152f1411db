import { View } from 'react-native';

import styles from './style';
import { InputBox } from '../InputBox';
import { Text } from '../Text';

/** A labelled input. `error` replaces `hint` below it. */
export function TextField({ label, hint, error, style, ...inputProps }) {
    const note = error ?? hint;
    return (
        <View style={[styles.field, style]}>
            <Text variant='caption' color='textSecondary'>
                {label}
            </Text>
            <InputBox aria-label={label} hasError={Boolean(error)} {...inputProps} />
            {Boolean(note) && (
                <Text aria-live={error ? 'polite' : 'off'} variant='caption' color={error ? 'danger' : 'textSecondary'}>
                    {note}
                </Text>
            )}
        </View>
    );
}
