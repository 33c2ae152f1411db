import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { Pressable } from 'react-native';

import styles from './style';
import { Icon, Text } from 'Interface/Components';
import { AccentGradient } from 'Interface/Primitives';

/** A shorter touch, such as one made while passing the device, does not start the hold. */
const HOLD_DELAY_MS = 200;

export function HoldButton({ label, onHoldStart, onHoldEnd }) {
    return (
        <Pressable
            role='button'
            aria-label={label}
            delayLongPress={HOLD_DELAY_MS}
            onLongPress={onHoldStart}
            onPressOut={onHoldEnd}
            style={({ pressed }) => [styles.holdButton, pressed && styles.pressedHoldButton]}
        >
            <AccentGradient />
            <Icon icon={FingerprintPattern} size={26} color='textOnAccent' />
            <Text variant='strong' color='textOnAccent' selectable={false}>
                {label}
            </Text>
        </Pressable>
    );
}
