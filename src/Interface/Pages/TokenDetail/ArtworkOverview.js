import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import Pin from 'lucide-react-native/icons/pin';
import { View } from 'react-native';

import { describeSlide } from './describeSlide';
import styles from './style';
import { CardGrid, Icon, Text } from 'Interface/Components';
import { describeArtist } from 'Interface/format/describeArtwork';
import { Touchable } from 'Interface/Primitives';
import { TokenImage } from 'Interface/Widgets';

function ArtworkTile({ card, slide, width, onPress }) {
    const { artwork, status, isSkipped, isFavorite } = slide;
    return (
        <Touchable aria-label={describeSlide(slide)} onPress={onPress}>
            <View style={isSkipped && styles.dimmed}>
                <TokenImage
                    isCustom={card.kind === 'custom'}
                    face={card.faces[0]}
                    source={artwork.images[0]?.small ?? null}
                    width={width}
                />
            </View>
            <View style={styles.overviewCaption}>
                {status === 'pinned' && <Icon icon={Pin} size={14} color='highlight' isFilled />}
                {isSkipped && <Icon icon={EyeOff} size={14} color='textSecondary' />}
                {isFavorite && <Icon icon={Heart} size={14} color='favorite' isFilled />}
                <Text variant='caption' color='textSecondary' numberOfLines={1} style={styles.fill}>
                    {describeArtist(artwork)}
                </Text>
            </View>
        </Touchable>
    );
}

/** Every artwork at once, for tokens with too many to swipe through. */
export function ArtworkOverview({ card, slides, onSelectIndex }) {
    return (
        <CardGrid
            data={slides}
            keyExtractor={({ artwork }) => artwork.id}
            renderCard={(slide, width) => (
                <ArtworkTile
                    card={card}
                    slide={slide}
                    width={width}
                    onPress={() => onSelectIndex(slides.indexOf(slide))}
                />
            )}
        />
    );
}
