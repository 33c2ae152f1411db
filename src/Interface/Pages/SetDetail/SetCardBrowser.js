import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { useSetCardBrowser } from './useSetCardBrowser';
import { canFillBooster } from 'Domain/Cards/booster';
import { CardGrid, EmptyState, ResultCount, SearchBar, Text } from 'Interface/Components';
import { useScrollReset } from 'Interface/hooks/useScrollReset';
import { SetCardTile, SetSummary } from 'Interface/Widgets';

function SetHeader({ set }) {
    const { t } = useTranslation();
    return (
        <View style={styles.header}>
            <SetSummary set={set} />
            {!canFillBooster(set) && (
                <Text variant='caption' color='textSecondary'>
                    {t('cards.set.noBooster')}
                </Text>
            )}
        </View>
    );
}

export function SetCardBrowser({ set, setCards }) {
    const { t } = useTranslation();
    const { query, setQuery, rarities, rarity, setRarity, matches, clearFilters } = useSetCardBrowser(setCards);
    const gridRef = useScrollReset(matches);
    const rarityOptions = ['all', ...rarities].map((value) => ({ value, label: t(`cards.rarities.${value}`) }));
    const resultCount = matches.length > 0 && (
        <ResultCount>{t('cards.printingCount', { count: matches.length })}</ResultCount>
    );

    return (
        <>
            <SearchBar
                placeholder={t('cards.set.search')}
                value={query}
                onChangeText={setQuery}
                filter={rarities.length > 1 && { options: rarityOptions, value: rarity, onChange: setRarity }}
            />
            <CardGrid
                ref={gridRef}
                data={matches}
                renderCard={(setCard, width) => <SetCardTile setCard={setCard} width={width} />}
                ListHeaderComponent={matches.length === setCards.length ? <SetHeader set={set} /> : resultCount}
                ListEmptyComponent={
                    <EmptyState
                        icon={SearchX}
                        title={t('cards.set.noResults.title')}
                        message={t('cards.set.noResults.message')}
                        action={{ label: t('cards.set.noResults.clear'), onPress: clearFilters }}
                    />
                }
            />
        </>
    );
}
