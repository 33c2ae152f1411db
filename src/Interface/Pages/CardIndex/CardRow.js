import { memo } from 'react';
import { View } from 'react-native';

import styles, { THUMBNAIL_WIDTH } from './style';
import { useThumbnail } from './useThumbnail';
import { useManagers } from 'App/AppContext';
import { ManaText, Text } from 'Interface/Components';
import { Touchable } from 'Interface/Primitives';
import { CardImage } from 'Interface/Widgets';

const COLOR_SYMBOL_PATTERN = /[WUBRG]/g;

function Thumbnail({ cardId, manaCost }) {
    const source = useThumbnail(cardId);
    const colors = [...new Set(manaCost.match(COLOR_SYMBOL_PATTERN))];
    return <CardImage source={source} face={{ colors }} width={THUMBNAIL_WIDTH} />;
}

export const CardRow = memo(({ cardList: { ids, names, manaCosts, typeLines, setCodes }, row }) => {
    const { navigation } = useManagers();

    return (
        <Touchable
            testID='card-row'
            onPress={() => navigation.openPage('CardDetail', { cardId: ids[row] })}
            style={styles.row}
        >
            <Thumbnail cardId={ids[row]} manaCost={manaCosts[row]} />
            <View style={styles.fill}>
                <View style={styles.line}>
                    <Text testID='card-name' variant='strong' numberOfLines={2} style={styles.fill}>
                        {names[row]}
                    </Text>
                    <ManaText variant='caption' style={styles.manaCost}>
                        {manaCosts[row]}
                    </ManaText>
                </View>
                <View style={styles.line}>
                    <Text variant='caption' color='textSecondary' numberOfLines={1} style={styles.fill}>
                        {typeLines[row]}
                    </Text>
                    <Text variant='label' color='textSecondary'>
                        {setCodes[row]}
                    </Text>
                </View>
            </View>
        </Touchable>
    );
});
