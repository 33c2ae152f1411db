import { useManagerState } from 'App/AppContext';
import { getQueueStatus } from 'Domain/Printing/Queue/selectors';

/** @returns {import('Domain/Printing/Queue/selectors').QueueStatus} */
export function useQueueStatus() {
    const hasPrinter = useManagerState('printer', (state) => state.printer !== null);
    return useManagerState('printQueue', (queue) => getQueueStatus(queue, hasPrinter));
}
