import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { DealSettings } from './DealSettings';
import { MissingDataNotice } from './MissingDataNotice';
import { useTokenIndex } from './useTokenIndex';
import { useManagers } from 'App/AppContext';
import { TOKEN_KINDS } from 'Domain/Cards/tokenKinds';
import { Button, CardGrid, EmptyState, ResultCount, SearchBar } from 'Interface/Components';
import { TokenTile } from 'Interface/Widgets';

function NoResults({ query, onClearFilters }) {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const createToken = () => navigation.openPage('CustomTokenEditor', { initialName: query.trim() });
    return (
        <EmptyState
            icon={SearchX}
            title={t('tokens.index.noResults.title')}
            message={t('tokens.index.noResults.message')}
            action={{ label: t('tokens.index.noResults.create'), onPress: createToken }}
        >
            <Button variant='plain' label={t('tokens.index.noResults.clear')} onPress={onClearFilters} />
        </EmptyState>
    );
}

export function TokenBrowser() {
    const { t } = useTranslation();
    const { query, setQuery, kind, setKind, matches, isApproximate, gridRef, clearFilters } = useTokenIndex();
    const isSearching = query.trim() !== '';
    const summary = isApproximate
        ? t('cards.index.approximate')
        : t('tokens.index.resultCount', { count: matches.length });
    const kindOptions = [null, ...TOKEN_KINDS].map((value) => ({ value, label: t(`tokens.kinds.${value ?? 'all'}`) }));

    const header = (
        <>
            <MissingDataNotice />
            {!isSearching && <DealSettings />}
            {isSearching && matches.length > 0 && <ResultCount>{summary}</ResultCount>}
        </>
    );

    return (
        <>
            <SearchBar
                placeholder={t('tokens.index.search')}
                value={query}
                onChangeText={setQuery}
                filter={{ options: kindOptions, value: kind, onChange: setKind }}
            />
            <CardGrid
                ref={gridRef}
                data={matches}
                keyExtractor={({ token }) => token.id}
                renderCard={({ token, artist }, width) => <TokenTile token={token} artist={artist} width={width} />}
                ListHeaderComponent={header}
                ListEmptyComponent={<NoResults query={query} onClearFilters={clearFilters} />}
            />
        </>
    );
}
