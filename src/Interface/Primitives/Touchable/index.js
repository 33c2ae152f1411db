import { Pressable } from 'react-native';

import styles from './style';
import { useAdapters } from 'App/AppContext';

/** A Pressable with the app's pressed and disabled looks and a haptic tick. */
export function Touchable({ onPress, isDisabled = false, role = 'button', style, ...pressableProps }) {
    const { haptics } = useAdapters();

    function handlePress() {
        haptics.triggerHaptic('tick');
        onPress();
    }

    return (
        <Pressable
            role={role}
            disabled={isDisabled}
            onPress={handlePress}
            style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
            {...pressableProps}
        />
    );
}
