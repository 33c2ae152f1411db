import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Image, View } from 'react-native';

import styles from './style';
import { CARD_ASPECT_RATIO } from 'Constants/cards';
import { CardPlaceholder } from 'Interface/Components';
import { useCachedImage } from 'Interface/hooks/useCachedImage';

const CORNER_RADIUS_FRACTION = 0.05;

/** The image at `source`, which may be null, with a drawing of `face` until it is on the device. */
export function CardImage({ source, face, width, style }) {
    const { uri, hasFailed } = useCachedImage(source);
    const size = { width, height: width / CARD_ASPECT_RATIO };

    return (
        <View aria-hidden style={[styles.card, size, { borderRadius: width * CORNER_RADIUS_FRACTION }, style]}>
            {uri ? (
                <Image testID='card-image' source={{ uri }} fadeDuration={0} style={size} />
            ) : (
                <CardPlaceholder face={face} icon={hasFailed ? CloudOff : undefined} width={width} />
            )}
        </View>
    );
}
