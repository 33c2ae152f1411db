import { View } from 'react-native';

import styles from './style';
import { Button } from '../Button';

/** Buttons side by side, or stacked when a label needs more room. Each item of `buttons` holds one Button's props. */
export function ButtonRow({ buttons }) {
    return (
        <View style={styles.row}>
            {buttons.map((buttonProps) => (
                <Button key={buttonProps.label} {...buttonProps} style={styles.button} />
            ))}
        </View>
    );
}
