import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListeningContent } from './ListeningContent';
import { ResultContent } from './ResultContent';
import styles from './style';
import { useManagerState } from 'App/AppContext';
import { durations } from 'res/themes';

/** Shows what the microphone hears, then what the request did, at the bottom of its full-screen parent. */
export function VoiceToast() {
    const isRecognizing = useManagerState('voice', (state) => state.isRecognizing);
    const toast = useManagerState('voice', (state) => state.toast);
    const { bottom } = useSafeAreaInsets();
    if (!isRecognizing && !toast) return null;

    return (
        <View style={[styles.area, { bottom }]}>
            <Animated.View
                testID='voice-toast'
                entering={FadeInDown.duration(durations.normal)}
                style={[styles.toast, isRecognizing && styles.listeningToast]}
            >
                {isRecognizing ? <ListeningContent /> : <ResultContent toast={toast} />}
            </Animated.View>
        </View>
    );
}
