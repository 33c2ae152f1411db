import Heart from 'lucide-react-native/icons/heart';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FavoriteTile } from './FavoriteTile';
import styles from './style';
import { useFavorites } from './useFavorites';
import { useManagers } from 'App/AppContext';
import { Button, CardGrid, EmptyState, LoadingState, Page, ResultCount } from 'Interface/Components';
import { CardDataGate, PrintProgress } from 'Interface/Widgets';
import { colors } from 'res/themes';

function NoFavorites() {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    return (
        <View style={styles.emptyArea}>
            <EmptyState
                icon={Heart}
                tint={colors.favorite}
                title={t('favorites.empty.title')}
                message={t('favorites.empty.message')}
                action={{ label: t('tokens.browse'), onPress: () => navigation.openPage('TokenIndex') }}
            />
        </View>
    );
}

/** Stored favorites can be shown only with card data, which a restored backup does not include. */
function Placeholder({ isLoading, hasStoredFavorites }) {
    const { t } = useTranslation();
    if (!hasStoredFavorites) return <NoFavorites />;
    return <CardDataGate>{isLoading ? <LoadingState label={t('favorites.loading')} /> : <NoFavorites />}</CardDataGate>;
}

export function Favorites() {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const { entries, hasStoredFavorites, requestId, printEntry, printAll, removeEntry } = useFavorites();
    const hasEntries = entries?.length > 0;

    const footer = (
        <>
            {requestId !== null && <PrintProgress requestId={requestId} />}
            <View style={styles.buttonRow}>
                <Button
                    variant='secondary'
                    icon={Share2}
                    label={t('favorites.story.open')}
                    onPress={() => navigation.openPage('FavoriteStory')}
                    style={styles.footerButton}
                />
                <Button icon={Printer} label={t('favorites.printAll')} onPress={printAll} style={styles.footerButton} />
            </View>
        </>
    );

    return (
        <Page testID='favorites' title={t('favorites.title')} footer={hasEntries && footer} isScrollable={false} isWide>
            {hasEntries ? (
                <CardGrid
                    data={entries}
                    cardSize='large'
                    keyExtractor={({ artwork }) => artwork.id}
                    renderCard={(entry, width) => (
                        <FavoriteTile entry={entry} width={width} onPrint={printEntry} onRemove={removeEntry} />
                    )}
                    ListHeaderComponent={<ResultCount>{t('favorites.count', { count: entries.length })}</ResultCount>}
                />
            ) : (
                <Placeholder isLoading={entries === null} hasStoredFavorites={hasStoredFavorites} />
            )}
        </Page>
    );
}
