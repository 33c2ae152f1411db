import { useTranslation } from 'react-i18next';

import { SetBrowser } from './SetBrowser';
import { useManagers } from 'App/AppContext';
import { Page } from 'Interface/Components';
import { useCatalogData } from 'Interface/hooks/useCatalogData';
import { CardDataFallback } from 'Interface/Widgets';

export function SetIndex() {
    const { t } = useTranslation();
    const { catalog } = useManagers();
    const { value: sets, isLoading } = useCatalogData(catalog.loadSets);

    return (
        <Page testID='set-index' title={t('cards.sets.title')} isScrollable={false}>
            {sets?.length > 0 ? (
                <SetBrowser sets={sets} />
            ) : (
                <CardDataFallback isLoading={isLoading} loadingLabel={t('cards.sets.loading')} />
            )}
        </Page>
    );
}
