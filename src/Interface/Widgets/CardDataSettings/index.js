import { useTranslation } from 'react-i18next';

import { StorageRow } from './StorageRow';
import { TokenArtRow } from './TokenArtRow';
import { UpdateRow } from './UpdateRow';
import { useManagerState } from 'App/AppContext';
import { Banner, ListPanel } from 'Interface/Components';

function ErrorBanner({ errorCode, hasKeptData = false }) {
    const { t } = useTranslation();
    const advice = t(`catalog.errors.${errorCode}.message`);
    const message = hasKeptData ? t('catalog.settings.keptData', { advice }) : advice;
    return <Banner tone='danger' title={t(`catalog.errors.${errorCode}.title`)} message={message} />;
}

/** The content of the card data Section of Settings. */
export function CardDataSettings() {
    const { t } = useTranslation();
    const isReady = useManagerState('catalog', (state) => state.status === 'ready');
    const updateError = useManagerState('catalog', (state) => state.updateError);
    const tokenArtError = useManagerState('images', (state) => state.tokenArtError);
    const skippedCount = useManagerState('images', (state) => state.skippedTokenArtCount);

    return (
        <>
            <ListPanel>
                <UpdateRow />
                {isReady && <TokenArtRow />}
                {isReady && <StorageRow />}
            </ListPanel>
            {updateError && (
                <ErrorBanner errorCode={updateError} hasKeptData={isReady && updateError !== 'unreadable'} />
            )}
            {tokenArtError && tokenArtError !== updateError && <ErrorBanner errorCode={tokenArtError} />}
            {skippedCount > 0 && (
                <Banner
                    tone='warning'
                    title={t('catalog.tokenArt.skipped', { count: skippedCount })}
                    message={t('catalog.tokenArt.skippedAdvice')}
                />
            )}
        </>
    );
}
