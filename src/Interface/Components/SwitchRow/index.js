import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import styles, { THUMB_TRAVEL } from './style';
import { RowLabel } from '../ListRow/RowLabel';
import rowStyles from '../ListRow/style';
import { Touchable } from 'Interface/Primitives';
import { durations } from 'res/themes';

export function SwitchRow({ icon, title, subtitle, value, onChange, ...touchableProps }) {
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.fast }) }]
    }));

    return (
        <Touchable
            role='switch'
            aria-checked={value}
            onPress={() => onChange(!value)}
            style={rowStyles.row}
            {...touchableProps}
        >
            <RowLabel icon={icon} title={title} subtitle={subtitle} />
            <View style={[styles.track, value && styles.activeTrack]}>
                <Animated.View style={[styles.thumb, thumbStyle]} />
            </View>
        </Touchable>
    );
}
