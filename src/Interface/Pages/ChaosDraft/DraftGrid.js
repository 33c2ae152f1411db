import styles from './style';
import { useManagers } from 'App/AppContext';
import { CardGrid, Text } from 'Interface/Components';
import { useCard } from 'Interface/hooks/useCard';
import { Touchable } from 'Interface/Primitives';
import { CardImage } from 'Interface/Widgets';

/** Loads the card, so that a tile without its thumbnail still shows the card's color and stats. */
function DraftTile({ setCard, width, onPress }) {
    const { card } = useCard(setCard.cardId);
    return (
        <Touchable testID='draft-card' onPress={onPress} style={styles.cardTile}>
            <CardImage source={setCard.thumbnail} face={card?.faces[0]} width={width} />
            <Text variant='caption' numberOfLines={2}>
                {setCard.name}
            </Text>
        </Touchable>
    );
}

/** A tap on a card enlarges it. With `onPick(cardIndex)`, the enlarged card can be picked. */
export function DraftGrid({ cards, onPick }) {
    const { navigation } = useManagers();

    async function openCard(setCard) {
        const isPicked = await navigation.openOverlay('DraftCard', { setCard, isPickable: Boolean(onPick) });
        if (isPicked) onPick(cards.indexOf(setCard));
    }

    return (
        <CardGrid
            data={cards}
            renderCard={(setCard, width) => (
                <DraftTile setCard={setCard} width={width} onPress={() => openCard(setCard)} />
            )}
        />
    );
}
