import { View } from 'react-native';

import { Text } from 'Interface/Components';
import { describeArtwork } from 'Interface/format/describeArtwork';
import { describeCollectorNumber, describeRarity, joinFacts } from 'Interface/format/describePrinting';

export function PrintingCredit({ printing }) {
    return (
        <View accessible testID='printing-credit'>
            <Text variant='strong' isCentered>
                {describeArtwork(printing)}
            </Text>
            <Text variant='caption' color='textSecondary' isCentered>
                {joinFacts([printing.setName, describeCollectorNumber(printing), describeRarity(printing.rarity)])}
            </Text>
        </View>
    );
}
