import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { useManagers, useManagerState } from 'App/AppContext';
import { getRequestProgress } from 'Domain/Printing/Queue/selectors';
import { useQueueStatus } from 'Interface/hooks/useQueueStatus';

/** Returns what PrintProgress shows for `requestId`, or null when the request has no jobs. */
export function usePrintProgress(requestId) {
    const { t } = useTranslation();
    const { navigation, printQueue } = useManagers();
    const queueStatus = useQueueStatus();
    const { printedCount, totalCount, jobsAheadCount, hasTextFallback } = useManagerState(
        'printQueue',
        useShallow((queue) => getRequestProgress(queue, requestId))
    );

    function describeState() {
        if (printedCount === totalCount) {
            return { message: t('queue.progress.done', { count: totalCount }), color: 'success' };
        }
        if (queueStatus === 'noPrinter') {
            const action = { label: t('queue.noPrinter.action'), onPress: () => navigation.openPage('Settings') };
            return { message: t('queue.noPrinter.title'), color: 'warning', action };
        }
        if (queueStatus === 'failed') {
            const action = { label: t('queue.progress.openQueue'), onPress: () => navigation.openPage('Queue') };
            return { message: t('queue.status.failed'), color: 'danger', action };
        }
        if (queueStatus === 'paused') {
            const action = { label: t('queue.resume'), onPress: printQueue.resumeQueue };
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
