import { View } from 'react-native';

import styles from './style';
import { SegmentedControl } from 'Interface/Components';
import { RowLabel } from 'Interface/Components/ListRow/RowLabel';
import rowStyles from 'Interface/Components/ListRow/style';

/** A labelled choice of one of `numbers`, for a ListPanel. */
export function NumberChoice({ icon, title, subtitle, numbers, value, onChange }) {
    const options = numbers.map((number) => ({ value: number, label: String(number) }));
    return (
        <View style={styles.choice}>
            <View style={rowStyles.row}>
                <RowLabel icon={icon} title={title} subtitle={subtitle} />
            </View>
            <SegmentedControl label={title} options={options} value={value} onChange={onChange} />
        </View>
    );
}
