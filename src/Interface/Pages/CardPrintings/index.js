import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createItemSearch } from 'Domain/Cards/Search/nameSearch';
import { CardGrid, EmptyState, Page, ResultCount, SearchBar } from 'Interface/Components';
import { useCard } from 'Interface/hooks/useCard';
import { useScrollReset } from 'Interface/hooks/useScrollReset';
import { CardDataFallback, PrintingChoice } from 'Interface/Widgets';

const getSearchText = ({ setName, setCode, collectorNumber, artist }) =>
    `${setName} ${setCode} ${collectorNumber} ${artist}`;

function PrintingBrowser({ card, printingId }) {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    const searchPrintings = useMemo(() => createItemSearch(card.printings, getSearchText), [card]);
    const matches = useMemo(() => searchPrintings(query), [searchPrintings, query]);
    const gridRef = useScrollReset(matches);

    function renderCard(printing, width) {
        return (
            <PrintingChoice
                card={card}
                printing={printing}
                isSelected={printing.printingId === printingId}
                width={width}
            />
        );
    }

    return (
        <>
            <SearchBar placeholder={t('cards.printings.search')} value={query} onChangeText={setQuery} />
            <CardGrid
                ref={gridRef}
                data={matches}
                renderCard={renderCard}
                ListHeaderComponent={
                    matches.length > 0 && (
                        <ResultCount>{t('cards.printingCount', { count: matches.length })}</ResultCount>
                    )
                }
                ListEmptyComponent={
                    <EmptyState
                        icon={SearchX}
                        title={t('cards.printings.noResults.title')}
                        message={t('cards.printings.noResults.message')}
                        action={{ label: t('cards.printings.noResults.clear'), onPress: () => setQuery('') }}
                    />
                }
            />
        </>
    );
}

/** Route parameters: `cardId`, and the selected `printingId`. */
export function CardPrintings({ route }) {
    const { t } = useTranslation();
    const { cardId, printingId } = route.params;
    const { card, isLoading } = useCard(cardId);

    return (
        <Page testID='card-printings' title={t('cards.printings.title')} isScrollable={false} isWide>
            {card ? (
                <PrintingBrowser card={card} printingId={printingId} />
            ) : (
                <CardDataFallback isLoading={isLoading} loadingLabel={t('cards.detail.loading')} />
            )}
        </Page>
    );
}
