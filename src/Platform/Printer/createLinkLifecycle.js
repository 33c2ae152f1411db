import { CHUNK_TIMEOUT_MS, createPrinterError } from 'Domain/Printing/printerErrors';

/**
 * @typedef {object} PrinterLink One connection to a printer. A closed link is not reopened.
 * @property {() => Promise<void>} openConnection
 * @property {(bytes: Uint8Array) => Promise<void>} sendBytes Resolves when the system has accepted every chunk.
 * @property {() => 'connecting' | 'open' | 'closed'} getStatus
 * @property {(listener: (bytes: Uint8Array) => void) => void} subscribeToReplies
 * @property {(listener: (error: Error) => void) => () => void} subscribeToClose Returns the unsubscribe function.
 * @property {(error?: Error) => void} closeConnection Pending operations reject with `error`.
 */

/** The status, subscriptions and timeouts that the TCP and BLE links share. */
export function createLinkLifecycle(clock) {
    const replyListeners = new Set();
    const closeListeners = new Set();
    let status = 'connecting';
    let closeError = null;

    /** Calls `listener` at once when the link is already closed. */
    function subscribeToClose(listener) {
        if (closeError) listener(closeError);
        else closeListeners.add(listener);
        return () => closeListeners.delete(listener);
    }

    function closeConnection(error = createPrinterError('connectionLost')) {
        if (closeError) return;
        status = 'closed';
        closeError = error;
        closeListeners.forEach((listener) => listener(error));
    }

    /**
     * Runs a library call that may never settle. It is not started on a closed link, it rejects when the link
     * closes, and the link closes with `timeoutCode` when it takes longer than CHUNK_TIMEOUT_MS.
     */
    async function runOperation(startOperation, { timeoutCode = 'timeout' } = {}) {
        if (closeError) throw closeError;
        const timerId = clock.setTimeout(() => closeConnection(createPrinterError(timeoutCode)), CHUNK_TIMEOUT_MS);
        let unsubscribe;
        try {
            return await new Promise((resolve, reject) => {
                unsubscribe = subscribeToClose(reject);
                startOperation().then(resolve, reject);
            });
        } finally {
            clock.clearTimeout(timerId);
            unsubscribe();
        }
    }

    function markOpen() {
        if (closeError) throw closeError;
        status = 'open';
    }

    return {
        runOperation,
        markOpen,
        emitReply: (bytes) => replyListeners.forEach((listener) => listener(bytes)),
        linkMethods: {
            getStatus: () => status,
            subscribeToReplies: (listener) => replyListeners.add(listener),
            subscribeToClose,
            closeConnection
        }
    };
}
