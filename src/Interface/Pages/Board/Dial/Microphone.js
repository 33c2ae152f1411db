import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import styles from './style';
import { getButtonProps } from 'Interface/accessibility';
import { getCircleStyle } from '../style';
import { useManagers, useManagerState } from 'App/AppContext';
import { Icon } from 'Interface/Components';
import { AccentGradient } from 'Interface/Primitives';

const HALO_WIDTH_RATIOS = [0.2, 0.4];
const PULSE_SCALE = 1.08;
const PULSE_DURATION_MS = 700;

function ListeningHalo({ dial, widthRatio }) {
    const scale = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
    const borderWidth = dial.radius * widthRatio;

    useEffect(() => {
        scale.set(withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true));
    }, [scale]);

    return (
        <Animated.View
            style={[styles.halo, getCircleStyle(dial, dial.radius + borderWidth), { borderWidth }, pulseStyle]}
        />
    );
}

export function Microphone({ dial }) {
    const { t } = useTranslation();
    const { board } = useManagers();
    const isListening = useManagerState('voice', (state) => state.isListening);
    const isDisabled = useManagerState('microphoneAccess', ({ status }) => ['blocked', 'unavailable'].includes(status));

    return (
        <>
            {isListening &&
                HALO_WIDTH_RATIOS.map((ratio) => <ListeningHalo key={ratio} dial={dial} widthRatio={ratio} />)}
            <View
                {...getButtonProps(t('board.microphoneLabel'), () => board.performGesture({ type: 'microphoneTap' }))}
                accessibilityHint={t('board.microphoneHint')}
                testID='microphone'
                style={[
                    styles.microphone,
                    isListening && styles.listeningMicrophone,
                    getCircleStyle(dial, dial.microphoneRadius)
                ]}
            >
                {!isListening && <AccentGradient />}
                <Icon icon={isDisabled ? MicOff : Mic} size={dial.microphoneRadius * 0.92} color='textOnAccent' />
            </View>
        </>
    );
}
