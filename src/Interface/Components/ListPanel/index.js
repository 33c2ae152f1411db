import styles from './style';
import { Panel } from '../Panel';

/** A Panel spaced for ListRow and SwitchRow children. */
export function ListPanel({ children }) {
    return <Panel style={styles.panel}>{children}</Panel>;
}
