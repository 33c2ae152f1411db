import { View } from 'react-native';

import styles from './style';
import { Text } from 'Interface/Components';
import { describeSet } from 'Interface/format/describePrinting';
import { seatColors } from 'res/themes';
import { hashText } from 'Utils/hash';

/** A set's code on a color of its own, its whole name, its date, its size and an optional `note`. */
export function SetSummary({ set, note, style }) {
    const { light, middle, dark } = seatColors[hashText(set.code) % seatColors.length];

    return (
        <View style={[styles.row, style]}>
            <View style={[styles.badge, { borderColor: middle, backgroundColor: dark }]}>
                <Text variant='numeral' allowFontScaling={false} style={[styles.code, { color: light }]}>
                    {set.code.toUpperCase()}
                </Text>
            </View>
            <View style={styles.texts}>
                <Text variant='strong'>{set.name}</Text>
                <View style={styles.captions}>
                    <Text variant='caption' color='textSecondary'>
                        {describeSet(set)}
                    </Text>
                    {Boolean(note) && (
                        <Text variant='captionStrong' color='link'>
                            {note}
                        </Text>
                    )}
                </View>
            </View>
        </View>
    );
}
