import { ActivityIndicator, View } from 'react-native';

import styles from './style';
import { Text } from 'Interface/Components';
import { colors } from 'res/themes';

export function ProgressRow({ label }) {
    return (
        <View style={styles.progressRow}>
            <ActivityIndicator aria-hidden color={colors.highlight} />
            <Text aria-live='polite' color='highlight' style={styles.progressLabel}>
                {label}
            </Text>
        </View>
    );
}
