import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import styles, { getFrameStyle } from './style';
import { durations, seatColors } from 'res/themes';

/** A panel over a seat that faces the seat's player. */
export function SeatPanel({ seatLayout, testID, children }) {
    return (
        <View testID={testID} style={getFrameStyle(seatLayout.strip)}>
            <Animated.View entering={FadeIn.duration(durations.fast)} style={styles.panel}>
                <View style={[styles.panelBorder, { borderColor: seatColors[seatLayout.seatIndex].middle }]} />
                {children}
            </Animated.View>
        </View>
    );
}
