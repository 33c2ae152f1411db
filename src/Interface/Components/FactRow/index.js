import { View } from 'react-native';

import styles from './style';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

/** A short titled paragraph beside an icon. Unlike ListRow, it is not a control. */
export function FactRow({ icon, tint, title, text }) {
    return (
        <View accessible style={styles.row}>
            <IconTile icon={icon} tint={tint} size={36} />
            <View style={styles.texts}>
                <Text variant='strong'>{title}</Text>
                <Text variant='caption' color='textSecondary'>
                    {text}
                </Text>
            </View>
        </View>
    );
}
