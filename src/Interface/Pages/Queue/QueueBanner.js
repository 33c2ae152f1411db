import { useTranslation } from 'react-i18next';

import { useManagers, useManagerState } from 'App/AppContext';
import { RENDER_ERROR_CODES } from 'Domain/Printing/Queue/renderErrors';
import { Banner } from 'Interface/Components';
import { PrinterErrorBanner } from 'Interface/Widgets';

/** Says why the queue is not printing and what to do about it. */
export function QueueBanner({ status }) {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const errorCode = useManagerState('printQueue', (queue) => queue.errorCode);
    const isRestored = useManagerState('printQueue', (queue) => queue.isRestored);

    if (status === 'noPrinter') {
        return (
            <Banner
                tone='warning'
                title={t('queue.noPrinter.title')}
                message={t('queue.noPrinter.message')}
                action={{ label: t('queue.noPrinter.action'), onPress: () => navigation.openPage('Settings') }}
            />
        );
    }
    if (RENDER_ERROR_CODES.includes(errorCode)) {
        return (
            <Banner
                tone='danger'
                title={t(`queue.errors.${errorCode}.title`)}
                message={t(`queue.errors.${errorCode}.message`)}
            />
        );
    }
    if (errorCode !== null) return <PrinterErrorBanner errorCode={errorCode} />;
    if (isRestored) return <Banner title={t('queue.restored.title')} message={t('queue.restored.message')} />;
    return null;
}
