import Check from 'lucide-react-native/icons/check';
import Printer from 'lucide-react-native/icons/printer';
import { View } from 'react-native';

import styles from './style';
import { Icon, ManaText, Text } from 'Interface/Components';
import { Touchable } from 'Interface/Primitives';
import { CardImage } from 'Interface/Widgets';

const THUMBNAIL_WIDTH = 42;

export function CandidateRow({ card, description, isCurrent, onPress }) {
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
                <ManaText variant='caption' color='textSecondary' numberOfLines={2}>
                    {description}
                </ManaText>
            </View>
            <Icon icon={isCurrent ? Check : Printer} size={20} color={isCurrent ? 'highlight' : 'link'} />
        </Touchable>
    );
}
