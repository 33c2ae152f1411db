import { useTranslation } from 'react-i18next';

import { useManagers } from 'App/AppContext';

/** Offers each move and the removal of `job` without a drag: as accessibility actions, and in the JobActions overlay. */
export function useJobRow(job) {
    const { t } = useTranslation();
    const { navigation, printQueue } = useManagers();
    const getJobIndex = () => printQueue.store.getState().jobs.findIndex(({ id }) => id === job.id);

    const actions = {
        moveFirst: () => printQueue.moveJob(job.id, 0),
        moveUp: () => printQueue.moveJob(job.id, getJobIndex() - 1),
        moveDown: () => printQueue.moveJob(job.id, getJobIndex() + 1),
        remove: () => printQueue.removeJob(job.id)
    };

    async function openActions() {
        const actionName = await navigation.openOverlay('JobActions', { title: job.title });
        actions[actionName]?.();
    }

    return {
        accessibilityActions: Object.keys(actions).map((name) => ({ name, label: t(`queue.actions.${name}`) })),
        handleAccessibilityAction: ({ nativeEvent }) => actions[nativeEvent.actionName]?.(),
        openActions,
        removeJob: actions.remove
    };
}
