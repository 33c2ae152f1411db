import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { SeatArtCredit } from '../SeatArtCredit';
import { useManagers, useManagerState } from 'App/AppContext';
import { IconButton, Section } from 'Interface/Components';

/** Credits and removes the art behind a seat. Draws nothing without art. */
export function SeatArtSection({ seatIndex }) {
    const { t } = useTranslation();
    const { seatArt } = useManagers();
    const art = useManagerState('seatArt', (state) => state.artBySeat[seatIndex]);
    if (!art) return null;

    return (
        <Section title={t('cards.seatArt.title')}>
            <SeatArtCredit art={art}>
                <IconButton
                    icon={Trash2}
                    size={20}
                    label={t('cards.seatArt.remove')}
                    onPress={() => seatArt.removeSeatArt(seatIndex)}
                />
            </SeatArtCredit>
        </Section>
    );
}
