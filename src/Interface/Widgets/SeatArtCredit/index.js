import { Image, View } from 'react-native';

import styles from './style';
import { Text } from 'Interface/Components';
import { describeArtwork } from 'Interface/format/describeArtwork';
import { useCachedImage } from 'Interface/hooks/useCachedImage';

/** The unaltered picture of a SeatArt, with its card and artist. `children` follow them. */
export function SeatArtCredit({ art, children }) {
    const { uri } = useCachedImage(art.source);

    return (
        <View style={styles.row}>
            {uri && <Image aria-hidden source={{ uri }} resizeMode='cover' style={styles.picture} />}
            <View accessible style={styles.texts}>
                <Text variant='strong' numberOfLines={2}>
                    {art.cardName}
                </Text>
                <Text variant='caption' color='textSecondary'>
                    {describeArtwork(art)}
                </Text>
            </View>
            {children}
        </View>
    );
}
