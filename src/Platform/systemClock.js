/** @type {import('Utils/time').Clock} */
export const systemClock = {
    getTime: () => Date.now(),
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
    clearTimeout: (timerId) => clearTimeout(timerId)
};
