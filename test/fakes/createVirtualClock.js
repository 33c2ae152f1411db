const MAX_RUN_DURATION_MS = 24 * 60 * 60 * 1000;

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** A Clock whose time passes only on request, by jumping from one timer to the next. */
export function createVirtualClock() {
    let time = 0;
    let timers = [];

    function runNextTimer() {
        const timer = timers.shift();
        time = timer.dueTime;
        timer.callback();
        return flushPromises();
    }

    async function advanceTime(durationMs) {
        const endTime = time + durationMs;
        await flushPromises();
        while (timers.length > 0 && timers[0].dueTime <= endTime) await runNextTimer();
        time = endTime;
    }

    /** Runs timers until `promise` settles, and settles as it does. */
    async function runUntilSettled(promise) {
        let isSettled = false;
        const markSettled = () => {
            isSettled = true;
        };
        promise.then(markSettled, markSettled);
        const deadline = time + MAX_RUN_DURATION_MS;
        await flushPromises();
        while (!isSettled) {
            if (timers.length === 0 || time > deadline) throw new Error(`The promise is still pending at ${time} ms`);
            await runNextTimer();
        }
        return promise;
    }

    return {
        advanceTime,
        runUntilSettled,
        getTime: () => time,
        setTimeout(callback, delayMs) {
            const timer = { callback, dueTime: time + delayMs };
            const index = timers.findIndex(({ dueTime }) => dueTime > timer.dueTime);
            timers.splice(index === -1 ? timers.length : index, 0, timer);
            return timer;
        },
        clearTimeout(timerId) {
            timers = timers.filter((timer) => timer !== timerId);
        }
    };
}
