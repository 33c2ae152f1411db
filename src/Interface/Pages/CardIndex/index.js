import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';

import { CardBrowser } from './CardBrowser';
import { useManagers, useManagerState } from 'App/AppContext';
import { Button, Page } from 'Interface/Components';
import { useCatalogData } from 'Interface/hooks/useCatalogData';
import { CardDataFallback } from 'Interface/Widgets';

export function CardIndex() {
    const { t } = useTranslation();
    const { navigation, cardIndex } = useManagers();
    const hasCardData = useManagerState('catalog', (state) => state.status === 'ready');
    const { value: searchIndex, isLoading } = useCatalogData(cardIndex.loadSearchIndex);

    const setsButton = hasCardData && (
        <Button
            variant='plain'
            icon={Layers}
            label={t('cards.index.sets')}
            onPress={() => navigation.openPage('SetIndex')}
        />
    );

    return (
        <Page testID='card-index' title={t('cards.index.title')} actions={setsButton} isScrollable={false}>
            {searchIndex ? (
                <CardBrowser searchIndex={searchIndex} />
            ) : (
                <CardDataFallback isLoading={isLoading} loadingLabel={t('cards.index.loading')} />
            )}
        </Page>
    );
}
