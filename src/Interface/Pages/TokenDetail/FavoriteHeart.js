import Heart from 'lucide-react-native/icons/heart';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import styles from './style';
import { getButtonProps } from 'Interface/accessibility';
import { Icon, Text } from 'Interface/Components';
import { durations } from 'res/themes';

const IDENTITY_TRANSFORM = { x: 0, y: 0, scale: 1 };
const DRAG_SCALE = 2;

/** A heart to drag or tap. `onDrop` gets the window point at which the heart was released. */
export function FavoriteHeart({ isFavorite, onDragChange, onDrop, onPress }) {
    const { t } = useTranslation();
    const slotRef = useRef(null);
    const dragTransform = useSharedValue(IDENTITY_TRANSFORM);

    function handleDrop(translationX, translationY) {
        slotRef.current?.measureInWindow((x, y, width, height) =>
            onDrop({ x: x + width / 2 + translationX, y: y + height / 2 + translationY })
        );
    }

    const pan = usePanGesture({
        onActivate: () => scheduleOnRN(onDragChange, true),
        onUpdate: ({ translationX, translationY }) =>
            dragTransform.set({ x: translationX, y: translationY, scale: DRAG_SCALE }),
        onDeactivate: ({ translationX, translationY, canceled }) => {
            dragTransform.set(withTiming(IDENTITY_TRANSFORM, { duration: durations.normal }));
            scheduleOnRN(onDragChange, false);
            if (!canceled) scheduleOnRN(handleDrop, translationX, translationY);
        }
    });
    const tap = useTapGesture({ onActivate: () => scheduleOnRN(onPress) });
    const gesture = useCompetingGestures(pan, tap);

    const heartStyle = useAnimatedStyle(() => {
        const { x, y, scale } = dragTransform.get();
        return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    });

    return (
        <View style={styles.heartRow}>
            <View ref={slotRef} collapsable={false} style={styles.heartSlot}>
                <GestureDetector gesture={gesture}>
                    <Animated.View
                        {...getButtonProps(isFavorite ? t('favorites.remove') : t('favorites.add'), onPress)}
                        style={[styles.heart, heartStyle]}
                    >
                        <Icon icon={Heart} size={26} color='favorite' isFilled />
                    </Animated.View>
                </GestureDetector>
            </View>
            <Text variant='caption' color='textSecondary' style={styles.fill}>
                {isFavorite ? t('tokens.detail.favoriteHint') : t('tokens.detail.heartHint')}
            </Text>
        </View>
    );
}
