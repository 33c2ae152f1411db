import Wallpaper from 'lucide-react-native/icons/wallpaper';
import { useTranslation } from 'react-i18next';

import { useManagers, useManagerState } from 'App/AppContext';
import { ListPanel, ListRow } from 'Interface/Components';

/** Returns one SeatArt per printed side that has an illustration. */
function listArtOptions(card, { images, artist }) {
    return images.flatMap(({ art }, index) => (art ? { source: art, cardName: card.faces[index].name, artist } : []));
}

export function SeatArtLink({ card, printing }) {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const artBySeat = useManagerState('seatArt', (state) => state.artBySeat);
    const playerCount = useManagerState('game', (state) => state.game.playerCount);
    const artOptions = listArtOptions(card, printing);
    if (artOptions.length === 0) return null;

    const seatNumbers = Array.from({ length: playerCount }, (_, seatIndex) => seatIndex + 1).filter((seatNumber) =>
        artOptions.some(({ source }) => source === artBySeat[seatNumber - 1]?.source)
    );
    const usage = { count: seatNumbers.length, seatNumbers: seatNumbers.join(', ') };

    return (
        <ListPanel>
            <ListRow
                icon={Wallpaper}
                title={t('cards.seatArt.open')}
                subtitle={usage.count > 0 && t('cards.seatArt.usedBy', usage)}
                onPress={() => navigation.openOverlay('SeatArtPicker', { artOptions })}
            />
        </ListPanel>
    );
}
