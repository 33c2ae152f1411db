import { useTranslation } from 'react-i18next';

import { DownloadPrompt } from './DownloadPrompt';
import { useManagerState } from 'App/AppContext';
import { LoadingState } from 'Interface/Components';

/** Shows `children` once there is card data, and the first download until then. It brings its own page padding. */
export function CardDataGate({ children }) {
    const { t } = useTranslation();
    const status = useManagerState('catalog', (state) => state.status);

    if (status === 'loading') return <LoadingState label={t('catalog.loading')} />;
    return status === 'ready' ? children : <DownloadPrompt />;
}
