import { View } from 'react-native';

import { Text } from 'Interface/Components';
import { describeArtwork } from 'Interface/format/describeArtwork';
import { joinFacts } from 'Interface/format/describePrinting';

/** The artist of `artwork`, above its set name and the strings of `details`. Other props go to the View. */
export function ArtworkCredit({ artwork, details = [], ...viewProps }) {
    const caption = joinFacts([artwork.setName, ...details]);
    return (
        <View accessible {...viewProps}>
            <Text variant='strong' isCentered>
                {describeArtwork(artwork)}
            </Text>
            {caption !== '' && (
                <Text variant='caption' color='textSecondary' isCentered>
                    {caption}
                </Text>
            )}
        </View>
    );
}
