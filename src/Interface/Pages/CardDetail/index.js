import { useTranslation } from 'react-i18next';

import { CardPage } from './CardPage';
import { Page } from 'Interface/Components';
import { useCard } from 'Interface/hooks/useCard';
import { CardDataFallback } from 'Interface/Widgets';

/** Route parameters: `cardId`, and optionally the `printingId` to show. */
export function CardDetail({ route }) {
    const { t } = useTranslation();
    const { cardId, printingId } = route.params;
    const { card, isLoading } = useCard(cardId);

    if (card) {
        const printing = card.printings.find((candidate) => candidate.printingId === printingId) ?? card.artworks[0];
        return <CardPage key={cardId} card={card} printing={printing} />;
    }
    return (
        <Page title={t('cards.detail.title')} isScrollable={false} isWide>
            <CardDataFallback isLoading={isLoading} loadingLabel={t('cards.detail.loading')} />
        </Page>
    );
}
