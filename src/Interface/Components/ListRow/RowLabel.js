import { View } from 'react-native';

import styles from './style';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function RowLabel({ icon, title, subtitle }) {
    return (
        <>
            {icon && <Icon icon={icon} size={20} />}
            <View style={styles.texts}>
                <Text>{title}</Text>
                {Boolean(subtitle) && (
                    <Text variant='caption' color='textSecondary'>
                        {subtitle}
                    </Text>
                )}
            </View>
        </>
    );
}
