import { View } from 'react-native';

import styles from './style';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';

/** A SegmentedControl below its visible label. */
export function LabeledChoice({ label, ...controlProps }) {
    return (
        <View style={styles.choice}>
            <Text aria-hidden variant='caption' color='textSecondary'>
                {label}
            </Text>
            <SegmentedControl label={label} {...controlProps} />
        </View>
    );
}
