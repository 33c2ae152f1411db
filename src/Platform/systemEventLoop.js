/* global requestIdleCallback */

/**
 * React Native fires timers once per frame and runs setImmediate as a microtask. An idle callback is a task of its
 * scheduler, which runs as soon as the waiting touches and renders have.
 */
export const systemEventLoop = {
    yieldToEvents: () => new Promise((resolve) => requestIdleCallback(resolve))
};
