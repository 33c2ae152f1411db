import styles from './style';
import { useManagers, useManagerState } from 'App/AppContext';
import { CardGrid, Text } from 'Interface/Components';
import { Touchable } from 'Interface/Primitives';
import { CardImage } from 'Interface/Widgets';

const MIN_PHONE_CARD_WIDTH = 90;
const MIN_TABLET_CARD_WIDTH = 128;

/** A tap on a card enlarges it. With `onPick(cardIndex)`, the enlarged card can be picked. */
export function DraftGrid({ cards, onPick }) {
    const { navigation } = useManagers();
    const isTablet = useManagerState('navigation', (state) => state.isTablet);

    async function openCard(setCard) {
        const isPicked = await navigation.openOverlay('DraftCard', { setCard, isPickable: Boolean(onPick) });
        if (isPicked) onPick(cards.indexOf(setCard));
    }

    function renderCard(setCard, width) {
        return (
            <Touchable testID='draft-card' onPress={() => openCard(setCard)} style={styles.cardTile}>
                <CardImage source={setCard.thumbnail} width={width} />
                <Text variant='caption' numberOfLines={2}>
                    {setCard.name}
                </Text>
            </Touchable>
        );
    }

    return (
        <CardGrid
            data={cards}
            minItemWidth={isTablet ? MIN_TABLET_CARD_WIDTH : MIN_PHONE_CARD_WIDTH}
            renderCard={renderCard}
        />
    );
}
