import { ActivityIndicator, View } from 'react-native';

import styles from './style';
import { Text } from '../Text';
import { colors } from 'res/themes';

export function LoadingState({ label }) {
    return (
        <View style={styles.container}>
            <ActivityIndicator size='large' color={colors.link} />
            <Text color='textSecondary' isCentered>
                {label}
            </Text>
        </View>
    );
}
