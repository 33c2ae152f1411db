import Check from 'lucide-react-native/icons/check';
import Printer from 'lucide-react-native/icons/printer';
import { View } from 'react-native';

import styles from './style';
import { Icon, Text } from 'Interface/Components';
import { describeToken } from 'Interface/format/describeToken';
import { Touchable } from 'Interface/Primitives';
import { CardImage } from 'Interface/Widgets';

const THUMBNAIL_WIDTH = 42;

export function CandidateRow({ card, isCurrent, onPress }) {
    const [face] = card.faces;
    return (
        <Touchable
            testID='match-candidate'
            aria-selected={isCurrent}
            onPress={onPress}
            style={[styles.row, isCurrent && styles.currentRow]}
        >
            <View aria-hidden>
                <CardImage source={card.artworks[0]?.images[0]?.small ?? null} face={face} width={THUMBNAIL_WIDTH} />
            </View>
            <View style={styles.texts}>
                <Text variant='strong' numberOfLines={1}>
                    {card.name}
                </Text>
                <Text variant='caption' color='textSecondary' numberOfLines={1}>
                    {card.kind === 'card' ? face.typeLine : describeToken(face)}
                </Text>
            </View>
            <Icon icon={isCurrent ? Check : Printer} size={20} color={isCurrent ? 'highlight' : 'link'} />
        </Touchable>
    );
}
