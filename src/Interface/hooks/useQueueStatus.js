import { useManagerState } from 'App/AppContext';
import { getQueueStatus } from 'Domain/Printing/Queue/selectors';

/** The name of the theme color for each QueueStatus. */
export const QUEUE_STATUS_COLORS = {
    idle: 'success',
    printing: 'highlight',
    pausing: 'warning',
    paused: 'warning',
    failed: 'danger',
    noPrinter: 'textSecondary'
};

/** @returns {import('Domain/Printing/Queue/selectors').QueueStatus} */
export function useQueueStatus() {
    const hasPrinter = useManagerState('printer', (state) => state.printer !== null);
    return useManagerState('printQueue', (queue) => getQueueStatus(queue, hasPrinter));
}
