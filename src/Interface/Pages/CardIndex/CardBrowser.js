import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardRow } from './CardRow';
import styles from './style';
import { useCardBrowser } from './useCardBrowser';
import { useManagers } from 'App/AppContext';
import { CARD_SORTS } from 'Domain/Cards/Search/cardSearch';
import { Button, EmptyState, ResultCount, RowList, SearchBar, SegmentedControl } from 'Interface/Components';
import { useScrollReset } from 'Interface/hooks/useScrollReset';

function NoResults({ onClear }) {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    return (
        <EmptyState
            icon={SearchX}
            title={t('cards.index.noResults.title')}
            message={t('cards.index.noResults.message')}
            action={{ label: t('cards.index.noResults.clear'), onPress: onClear }}
        >
            <Button variant='plain' label={t('tokens.browse')} onPress={() => navigation.openPage('TokenIndex')} />
        </EmptyState>
    );
}

export function CardBrowser({ searchIndex }) {
    const { t } = useTranslation();
    const { query, setQuery, sort, setSort, rows, listedRows, isApproximate, listNextPage } =
        useCardBrowser(searchIndex);
    const listRef = useScrollReset(rows);
    const summary = isApproximate ? t('cards.index.approximate') : t('cards.cardCount', { count: rows.length });

    return (
        <>
            <SearchBar placeholder={t('cards.index.search')} value={query} onChangeText={setQuery} />
            <View style={styles.sort}>
                <SegmentedControl
                    label={t('cards.index.sort')}
                    options={CARD_SORTS.map((value) => ({ value, label: t(`cards.index.sorts.${value}`) }))}
                    value={sort}
                    onChange={setSort}
                />
            </View>
            <RowList
                ref={listRef}
                testID='card-list'
                data={listedRows}
                renderItem={({ item }) => <CardRow cardList={searchIndex.cardList} row={item} />}
                onEndReached={listNextPage}
                onEndReachedThreshold={4}
                ListHeaderComponent={rows.length > 0 && <ResultCount>{summary}</ResultCount>}
                ListEmptyComponent={<NoResults onClear={() => setQuery('')} />}
            />
        </>
    );
}
