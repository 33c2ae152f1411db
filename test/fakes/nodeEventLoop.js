import { setImmediate } from 'node:timers/promises';

/** The `eventLoop` adapter for Node. Jest's fake timers do not affect it. */
export const nodeEventLoop = { yieldToEvents: () => setImmediate() };
