import { useTranslation } from 'react-i18next';

import { useManagers, useManagerState } from 'App/AppContext';
import { useQueueStatus } from 'Interface/hooks/useQueueStatus';

export function useQueue() {
    const { t } = useTranslation();
    const { navigation, printQueue } = useManagers();
    const status = useQueueStatus();
    const isEmpty = useManagerState('printQueue', (queue) => queue.jobs.length + queue.doneJobs.length === 0);
    const isPaused = useManagerState('printQueue', (queue) => queue.isPaused);

    async function confirmClear() {
        const count = printQueue.store.getState().jobs.filter((job) => job.status !== 'printing').length;
        const isConfirmed = await navigation.requestConfirmation({
            title: t('queue.clear.title'),
            message: t('queue.clear.message', { count }),
            confirmLabel: t('queue.clear.confirm'),
            isDestructive: true
        });
        if (isConfirmed) printQueue.clearQueue();
    }

    return {
        isEmpty,
        canPause: status === 'printing',
        canResume: isPaused && status !== 'noPrinter',
        pauseQueue: printQueue.pauseQueue,
        resumeQueue: printQueue.resumeQueue,
        confirmClear
    };
}
