import { createCodedError } from './errors';

// React Native's AbortSignal has neither `reason` nor `throwIfAborted`.

const createCancellationError = () => createCodedError('cancelled', 'The operation was cancelled');

export function throwIfCancelled(signal) {
    if (signal?.aborted) throw createCancellationError();
}

/**
 * Settles as `startOperation(resolve, reject)` decides. When the optional `signal` is aborted first, calls the
 * function that `startOperation` returned and rejects with the code 'cancelled'.
 */
export async function runCancellable(signal, startOperation) {
    throwIfCancelled(signal);
    let handleAbort;
    try {
        return await new Promise((resolve, reject) => {
            const stopOperation = startOperation(resolve, reject);
            handleAbort = () => {
                reject(createCancellationError());
                stopOperation();
            };
            signal?.addEventListener('abort', handleAbort);
        });
    } finally {
        signal?.removeEventListener('abort', handleAbort);
    }
}
