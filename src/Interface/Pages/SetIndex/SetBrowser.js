import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import styles from './style';
import { useManagers } from 'App/AppContext';
import { canFillBooster } from 'Domain/Cards/booster';
import { createSetSearch, SET_GROUPS } from 'Domain/Cards/Search/setSearch';
import { EmptyState, ResultCount, RowList, SearchBar } from 'Interface/Components';
import { useScrollReset } from 'Interface/hooks/useScrollReset';
import { Touchable } from 'Interface/Primitives';
import { SetSummary } from 'Interface/Widgets';

const SetRow = memo(({ set }) => {
    const { t } = useTranslation();
    const { navigation } = useManagers();

    return (
        <Touchable testID='set-row' onPress={() => navigation.openPage('SetDetail', { setCode: set.code })}>
            <SetSummary set={set} note={canFillBooster(set) && t('cards.booster.title')} style={styles.row} />
        </Touchable>
    );
});

export function SetBrowser({ sets }) {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    const [group, setGroup] = useState('all');

    const searchSets = useMemo(() => createSetSearch(sets), [sets]);
    const matches = useMemo(() => searchSets({ query, group }), [searchSets, query, group]);
    const listRef = useScrollReset(matches);
    const groupOptions = SET_GROUPS.map((value) => ({ value, label: t(`cards.sets.groups.${value}`) }));

    function clearFilters() {
        setQuery('');
        setGroup('all');
    }

    return (
        <>
            <SearchBar
                placeholder={t('cards.sets.search')}
                value={query}
                onChangeText={setQuery}
                filter={{ options: groupOptions, value: group, onChange: setGroup }}
            />
            <RowList
                ref={listRef}
                data={matches}
                renderItem={({ item }) => <SetRow set={item} />}
                ListHeaderComponent={
                    matches.length > 0 && <ResultCount>{t('cards.sets.count', { count: matches.length })}</ResultCount>
                }
                ListEmptyComponent={
                    <EmptyState
                        icon={SearchX}
                        title={t('cards.sets.noResults.title')}
                        message={t('cards.sets.noResults.message')}
                        action={{ label: t('cards.sets.noResults.clear'), onPress: clearFilters }}
                    />
                }
            />
        </>
    );
}
