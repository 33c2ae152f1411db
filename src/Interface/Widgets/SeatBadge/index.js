import { View } from 'react-native';

import styles from './style';
import { Text } from 'Interface/Components';
import { isAmbiguousUpsideDown } from 'Interface/format/describeGame';
import { seatColors } from 'res/themes';

/** A seat's number on its color, followed by the letter `partner` if given. Screen readers skip it. */
export function SeatBadge({ seatIndex, partner = '', size = 28 }) {
    const label = `${seatIndex + 1}${partner}`;
    const badgeStyle = {
        width: partner ? size * 1.2 : size,
        height: size,
        backgroundColor: seatColors[seatIndex].light
    };
    return (
        <View aria-hidden style={[styles.badge, badgeStyle]}>
            <Text
                variant='numeral'
                color='textOnAccent'
                allowFontScaling={false}
                style={{ fontSize: size * 0.64, marginTop: size * -0.06 }}
            >
                {label}
            </Text>
            {isAmbiguousUpsideDown(label) && <View style={styles.underline} />}
        </View>
    );
}
