import { View } from 'react-native';

import styles from './style';
import { Button } from '../Button';

/** Buttons of equal width. Each item of `buttons` holds the props of one Button. */
export function ButtonRow({ buttons }) {
    return (
        <View style={styles.row}>
            {buttons.map((buttonProps) => (
                <Button key={buttonProps.label} {...buttonProps} style={styles.button} />
            ))}
        </View>
    );
}
