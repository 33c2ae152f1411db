import { View } from 'react-native';

import styles from './style';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

/** An empty, error or permission state. `action` holds the props of the Button that resolves it. */
export function EmptyState({ icon, tint, illustration, title, message, action, children }) {
    return (
        <View style={styles.container}>
            {illustration ?? <IconTile icon={icon} tint={tint} size={84} />}
            <Text role='heading' variant='title' isCentered style={styles.title}>
                {title}
            </Text>
            <Text color='textSecondary' isCentered>
                {message}
            </Text>
            {action && <Button {...action} style={styles.action} />}
            {children}
        </View>
    );
}
