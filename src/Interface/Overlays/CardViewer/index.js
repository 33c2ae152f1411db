import Repeat2 from 'lucide-react-native/icons/repeat-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import styles from './style';
import { useCardViewer } from './useCardViewer';
import { IconButton, Text } from 'Interface/Components';
import { GlowBackground } from 'Interface/Primitives';
import { ArtworkCredit, TokenImage } from 'Interface/Widgets';

/** Shows any card full screen. `artwork` is null for a card without one. */
export function CardViewer({ card, artwork, onClose }) {
    const { t } = useTranslation();
    const { top, right, bottom, left } = useSafeAreaInsets();
    const { face, source, rotation, cardWidth, handleLayout, zoom, rotateCard, flipCard } = useCardViewer(
        card,
        artwork
    );

    return (
        <View role='dialog' aria-label={card.name} testID='card-viewer' style={styles.viewer}>
            <GlowBackground />
            <View style={[styles.fill, { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left }]}>
                <View style={styles.toolbar}>
                    <IconButton
                        icon={X}
                        label={t('common.close')}
                        onPress={() => onClose()}
                        style={styles.closeButton}
                    />
                    {flipCard && <IconButton icon={Repeat2} label={t('tokens.viewer.flip')} onPress={flipCard} />}
                    <IconButton icon={RotateCw} size={22} label={t('tokens.viewer.rotate')} onPress={rotateCard} />
                    <IconButton
                        icon={zoom.isZoomed ? ZoomOut : ZoomIn}
                        label={zoom.isZoomed ? t('tokens.viewer.zoomOut') : t('tokens.viewer.zoomIn')}
                        onPress={() => zoom.toggleZoom()}
                    />
                </View>
                <GestureDetector gesture={zoom.gesture}>
                    <View collapsable={false} onLayout={handleLayout} style={styles.viewport}>
                        <Animated.View style={[styles.zoomLayer, zoom.zoomStyle]}>
                            {cardWidth > 0 && (
                                <View testID='viewed-card' style={{ transform: [{ rotate: rotation }] }}>
                                    <TokenImage
                                        isCustom={card.kind === 'custom'}
                                        face={face}
                                        source={source}
                                        width={cardWidth}
                                    />
                                </View>
                            )}
                        </Animated.View>
                    </View>
                </GestureDetector>
                <View style={styles.credit}>
                    <Text role='heading' variant='heading' numberOfLines={2} isCentered>
                        {flipCard ? face.name : card.name}
                    </Text>
                    {artwork && <ArtworkCredit artwork={artwork} />}
                </View>
            </View>
        </View>
    );
}
