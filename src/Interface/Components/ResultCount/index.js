import styles from './style';
import { Text } from '../Text';

/** The line above search results. Screen readers announce its changes. */
export function ResultCount({ children }) {
    return (
        <Text aria-live='polite' variant='label' color='textSecondary' style={styles.text}>
            {children}
        </Text>
    );
}
