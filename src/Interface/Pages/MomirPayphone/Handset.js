import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import styles from './style';
import { Icon, Text } from 'Interface/Components';
import { GradientFill, Touchable } from 'Interface/Primitives';
import { durations } from 'res/themes';
import { payphoneColors, payphoneGradients } from 'res/themes/payphone';

const HANG_UP_ICON_DEGREES = 135;
const HOLE_ANGLES = [0, 1, 2, 3, 4, 5].map((index) => (index * Math.PI) / 3);

function SpeakerGrille() {
    return (
        <View aria-hidden>
            <Svg width={40} height={40} viewBox='-20 -20 40 40' fill={payphoneColors.grilleHole}>
                <Circle r={19} fill={payphoneColors.shadow} stroke={payphoneColors.grilleHole} strokeOpacity={0.6} />
                <Circle r={2} />
                {HOLE_ANGLES.map((angle) => (
                    <Circle key={angle} cx={9 * Math.cos(angle)} cy={9 * Math.sin(angle)} r={2} />
                ))}
            </Svg>
        </View>
    );
}

export function Handset({ isConnected, isBusy, onPress }) {
    const { t } = useTranslation();
    const label = isConnected ? t('payphone.hangUp') : t('payphone.call');
    const rotation = `${isConnected ? HANG_UP_ICON_DEGREES : 0}deg`;
    const iconStyle = useAnimatedStyle(() => ({
        transform: [{ rotate: withTiming(rotation, { duration: durations.normal }) }]
    }));

    return (
        <Touchable aria-label={label} aria-busy={isBusy} isDisabled={isBusy} onPress={onPress} style={styles.handset}>
            <View style={styles.handsetFace}>
                <GradientFill stopColors={payphoneGradients.handset} />
                <SpeakerGrille />
                <View style={styles.handsetGrip}>
                    <Animated.View style={iconStyle}>
                        <Icon icon={Phone} size={24} color={isConnected ? 'danger' : 'success'} isFilled />
                    </Animated.View>
                    <Text variant='strong' style={styles.handsetLabel}>
                        {label}
                    </Text>
                </View>
                <SpeakerGrille />
            </View>
        </Touchable>
    );
}
