/** The `eventLoop` adapter for browsers, which ration idle callbacks and delay nested timers. */
export const browserEventLoop = {
    yieldToEvents: () =>
        new Promise((resolve) => {
            const { port1, port2 } = new MessageChannel();
            port1.onmessage = () => resolve(port1.close());
            port2.postMessage(null);
        })
};
