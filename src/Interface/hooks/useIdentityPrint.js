import { useManagerState } from 'App/AppContext';
import { isIdentityJob } from 'Managers/Mode/createTreacheryActions';

/** `pendingRequestId` is the print request of an unprinted Treachery identity, or null. */
export function useIdentityPrint() {
    const hasPrinter = useManagerState('printer', (state) => state.printer !== null);
    const pendingRequestId = useManagerState(
        'printQueue',
        (queue) => queue.jobs.find(isIdentityJob)?.requestId ?? null
    );
    return { hasPrinter, pendingRequestId };
}
