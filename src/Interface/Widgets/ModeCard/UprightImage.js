import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import styles from './style';
import { useManagers, useManagerState } from 'App/AppContext';
import { CARD_ASPECT_RATIO } from 'Constants/cards';
import { Text } from 'Interface/Components';
import { MODE_ICONS } from 'Interface/format/modeIcons';
import { useCachedImage } from 'Interface/hooks/useCachedImage';
import { Touchable } from 'Interface/Primitives';
import { durations } from 'res/themes';
import { modePalettes } from 'res/themes/modes';

const PHONE_HEIGHT_FRACTION = 0.38;
const TABLET_HEIGHT_FRACTION = 0.62;
const MAX_HEIGHT = 580;

function useImageSize(aspectRatio, maxWidth) {
    const isTablet = useManagerState('navigation', (state) => state.isTablet);
    const maxHeight = useWindowDimensions().height * (isTablet ? TABLET_HEIGHT_FRACTION : PHONE_HEIGHT_FRACTION);
    const height = Math.min(MAX_HEIGHT, maxHeight, maxWidth / aspectRatio);
    return { width: Math.floor(height * aspectRatio), height: Math.floor(height) };
}

/** Shows `card`, which is null while it loads. A planar card's image file is sideways, so it is turned upright. */
export function UprightImage({ mode, card, maxWidth }) {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const isPlanar = mode === 'planechase';
    const size = useImageSize(isPlanar ? 1 / CARD_ASPECT_RATIO : CARD_ASPECT_RATIO, maxWidth);
    const artwork = card?.artworks[0];
    const { uri, hasFailed } = useCachedImage(artwork?.images[0]?.normal);
    const palette = modePalettes[mode];
    const LucideIcon = MODE_ICONS[mode];
    const frameStyle = [styles.imageFrame, size, { backgroundColor: palette.dark }];

    if (!uri) {
        return (
            <View style={[frameStyle, styles.placeholder, { borderColor: palette.middle }]}>
                <LucideIcon size={size.height * 0.3} color={palette.light} strokeWidth={1.2} />
                {hasFailed && (
                    <Text variant='caption' color='textSecondary' isCentered>
                        {t('modes.card.noImage')}
                    </Text>
                )}
            </View>
        );
    }
    return (
        <Animated.View entering={FadeIn.duration(durations.normal)}>
            <Touchable
                aria-label={t('modes.card.view', { name: card.name })}
                onPress={() => navigation.openOverlay('CardViewer', { card, artwork })}
                style={frameStyle}
            >
                <Image
                    testID='mode-card-image'
                    source={{ uri }}
                    fadeDuration={0}
                    style={isPlanar ? [styles.turnedImage, { width: size.height, height: size.width }] : size}
                />
            </Touchable>
        </Animated.View>
    );
}
