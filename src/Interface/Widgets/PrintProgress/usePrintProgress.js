import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { useManagers, useManagerState } from 'App/AppContext';
import { PRINTER_ERROR_CODES } from 'Domain/Printing/printerErrors';
import { RENDER_ERROR_CODES } from 'Domain/Printing/Queue/renderErrors';
import { getRequestProgress } from 'Domain/Printing/Queue/selectors';
import { useQueueStatus } from 'Interface/hooks/useQueueStatus';

function describeError(errorCode, t) {
    if (RENDER_ERROR_CODES.includes(errorCode)) return t(`queue.errors.${errorCode}.title`);
    return t(`printer.errors.${PRINTER_ERROR_CODES.includes(errorCode) ? errorCode : 'unknown'}.title`);
}

/** Returns what PrintProgress shows for `requestId`, or null when the request has no jobs. */
export function usePrintProgress(requestId) {
    const { t } = useTranslation();
    const { navigation, printQueue } = useManagers();
    const queueStatus = useQueueStatus();
    const errorCode = useManagerState('printQueue', (queue) => queue.errorCode);
    const isRestored = useManagerState('printQueue', (queue) => queue.isRestored);
    const { printedCount, totalCount, jobsAheadCount, hasTextFallback } = useManagerState(
        'printQueue',
        useShallow((queue) => getRequestProgress(queue, requestId))
    );
    const openQueueAction = { label: t('queue.progress.openQueue'), onPress: () => navigation.openPage('Queue') };

    function describeState() {
        if (printedCount === totalCount) {
            return { message: t('queue.progress.done', { count: totalCount }), color: 'success' };
        }
        if (queueStatus === 'noPrinter') {
            const action = { label: t('queue.noPrinter.action'), onPress: () => navigation.openPage('Settings') };
            return { message: t('queue.noPrinter.title'), color: 'warning', action };
        }
        if (queueStatus === 'failed') {
            return { message: describeError(errorCode, t), color: 'danger', action: openQueueAction };
        }
        if (queueStatus === 'paused') {
            // The player sees the jobs of an earlier session before resuming them.
            const action = isRestored ? openQueueAction : { label: t('queue.resume'), onPress: printQueue.resumeQueue };
            return { message: t('queue.progress.paused'), color: 'warning', action };
        }
        const message =
            jobsAheadCount > 0
                ? t('queue.progress.waiting', { count: jobsAheadCount })
                : t('queue.progress.printing', { position: printedCount + 1, count: totalCount });
        return { message, color: 'textSecondary' };
    }

    return totalCount === 0 ? null : { ...describeState(), fraction: printedCount / totalCount, hasTextFallback };
}
