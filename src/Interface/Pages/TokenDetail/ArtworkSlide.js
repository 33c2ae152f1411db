import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { NEIGHBOR_SCALE } from './pagerLayout';
import styles, { DIMMED_OPACITY } from './style';
import { Icon, Text } from 'Interface/Components';
import { TokenImage } from 'Interface/Widgets';
import { durations } from 'res/themes';

const NEIGHBOR_OPACITY = 0.7;

function StatusBadge({ status }) {
    const { t } = useTranslation();
    const isPinned = status === 'pinned';
    const color = isPinned ? 'textOnAccent' : 'textPrimary';
    return (
        <View style={[styles.statusBadge, isPinned && styles.pinnedBadge]}>
            <Icon icon={isPinned ? Pin : EyeOff} size={16} color={color} />
            <Text variant='captionStrong' color={color} maxFontSizeMultiplier={1.2} numberOfLines={1}>
                {t(`tokens.statuses.${status}`)}
            </Text>
        </View>
    );
}

export function ArtworkSlide({ card, slide, index, position, layout, isDropTarget }) {
    const { artwork, status, isSkipped, isFavorite } = slide;
    const { width, cardWidth, stride } = layout;

    const slideStyle = useAnimatedStyle(() => {
        const offset = index - position.get();
        const distance = Math.min(1, Math.abs(offset));
        return {
            opacity: interpolate(distance, [0, 1], [1, NEIGHBOR_OPACITY]),
            transform: [{ translateX: offset * stride }, { scale: interpolate(distance, [0, 1], [1, NEIGHBOR_SCALE]) }]
        };
    });
    const imageStyle = useAnimatedStyle(() => ({
        opacity: withTiming(isSkipped ? DIMMED_OPACITY : 1, { duration: durations.fast })
    }));
    const heartStyle = useAnimatedStyle(() => ({
        opacity: withTiming(isFavorite ? 1 : 0, { duration: durations.fast }),
        transform: [{ scale: withTiming(isFavorite ? 1 : 2.4, { duration: durations.normal }) }]
    }));

    return (
        <Animated.View style={[styles.slide, { left: (width - cardWidth) / 2, width: cardWidth }, slideStyle]}>
            <View
                style={[
                    styles.outline,
                    { borderRadius: cardWidth * 0.05 + 4 },
                    status === 'pinned' && styles.pinnedOutline,
                    isDropTarget && styles.dropOutline
                ]}
            />
            <Animated.View style={imageStyle}>
                <TokenImage
                    isCustom={card.kind === 'custom'}
                    face={card.faces[0]}
                    source={artwork?.images[0]?.normal ?? null}
                    width={cardWidth}
                />
            </Animated.View>
            <Animated.View style={[styles.favoriteBadge, heartStyle]}>
                <Icon icon={Heart} size={20} color='textOnAccent' isFilled />
            </Animated.View>
            {status !== 'eligible' && <StatusBadge status={status} />}
        </Animated.View>
    );
}
