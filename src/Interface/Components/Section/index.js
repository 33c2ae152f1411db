import { View } from 'react-native';

import styles from './style';
import { Text } from '../Text';

export function Section({ title, children }) {
    return (
        <View style={styles.section}>
            <Text role='heading' variant='label' color='textSecondary'>
                {title}
            </Text>
            {children}
        </View>
    );
}
