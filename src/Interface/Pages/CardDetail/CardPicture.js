import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import styles, { SIDE_GAP } from './style';
import { useManagerState } from 'App/AppContext';
import { CARD_ASPECT_RATIO } from 'Constants/cards';
import { isSideways } from 'Domain/Cards/isSideways';
import { Text } from 'Interface/Components';
import { useCachedImage } from 'Interface/hooks/useCachedImage';
import { useLayoutSize } from 'Interface/hooks/useLayoutSize';
import { Touchable } from 'Interface/Primitives';
import { CardImage, PrintPreview } from 'Interface/Widgets';

const PHONE_HEIGHT_FRACTION = 0.4;
const TABLET_HEIGHT_FRACTION = 0.58;
const PHONE_PREVIEW_WIDTH = 264;
const TABLET_PREVIEW_WIDTH = 400;

/** Every printed side in one row, at one height. A sideways image is rotated upright. */
function CardSides({ card, printing, maxWidth, onPress }) {
    const { t } = useTranslation();
    const isTablet = useManagerState('navigation', (state) => state.isTablet);
    const maxHeight = useWindowDimensions().height * (isTablet ? TABLET_HEIGHT_FRACTION : PHONE_HEIGHT_FRACTION);
    const hasImages = printing.images.length > 0;
    const sources = hasImages ? printing.images.map(({ normal }) => normal) : [null];
    const { uri, hasFailed } = useCachedImage(sources[0]);

    // The drawing that stands in for an image is always upright.
    const sides = sources.map((source, index) => ({ source, isRotated: Boolean(uri) && isSideways(card, index) }));
    const getAspectRatio = ({ isRotated }) => (isRotated ? 1 / CARD_ASPECT_RATIO : CARD_ASPECT_RATIO);
    const rowAspectRatio = sides.reduce((sum, side) => sum + getAspectRatio(side), 0);
    const height = Math.min(maxHeight, (maxWidth - SIDE_GAP * (sides.length - 1)) / rowAspectRatio);

    return (
        <>
            <Touchable aria-label={t('cards.detail.view', { name: card.name })} onPress={onPress} style={styles.sides}>
                {sides.map((side, index) => (
                    <View key={index} style={[styles.side, { width: height * getAspectRatio(side), height }]}>
                        <CardImage
                            source={side.source}
                            face={card.faces[index]}
                            width={side.isRotated ? height : height * CARD_ASPECT_RATIO}
                            style={side.isRotated && styles.rotatedImage}
                        />
                    </View>
                ))}
            </Touchable>
            {(!hasImages || (hasFailed && !uri)) && (
                <Text variant='caption' color='warning' isCentered>
                    {hasImages ? t('tokens.hints.notDownloaded') : t('cards.detail.noImage')}
                </Text>
            )}
        </>
    );
}

/** The card itself, or a preview of the paper when only one `part` of it prints. */
export function CardPicture({ card, printing, part, onPress }) {
    const previewWidth = useManagerState('navigation', (state) =>
        state.isTablet ? TABLET_PREVIEW_WIDTH : PHONE_PREVIEW_WIDTH
    );
    const [size, handleLayout] = useLayoutSize();
    const content = { type: 'card', cardId: card.id, printingId: printing.printingId, part };

    return (
        <View onLayout={handleLayout} style={styles.picture}>
            {part !== 'whole' && size && <PrintPreview content={content} width={Math.min(size.width, previewWidth)} />}
            {part === 'whole' && size && (
                <CardSides card={card} printing={printing} maxWidth={size.width} onPress={onPress} />
            )}
        </View>
    );
}
