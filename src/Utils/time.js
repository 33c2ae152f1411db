/**
 * @typedef {object} Clock
 * @property {() => number} getTime Milliseconds since the Unix epoch.
 * @property {(callback: () => void, delayMs: number) => unknown} setTimeout
 * @property {(timerId: unknown) => void} clearTimeout
 */

export function waitForDuration(clock, durationMs) {
    return new Promise((resolve) => clock.setTimeout(resolve, durationMs));
}

/** Settles as `promise` does, or after `timeoutMs` with the return value or exception of `onTimeout`. */
export async function raceTimeout(clock, promise, timeoutMs, onTimeout) {
    let timerId;
    const timeout = new Promise((resolve) => {
        timerId = clock.setTimeout(resolve, timeoutMs);
    });
    try {
        return await Promise.race([promise, timeout.then(onTimeout)]);
    } finally {
        clock.clearTimeout(timerId);
    }
}
