/** A stand-in for React Native's BackHandler. Listeners run newest first, until one returns true. */
export function createFakeBackHandler() {
    const listeners = new Set();
    return {
        addEventListener(eventName, listener) {
            listeners.add(listener);
            return { remove: () => listeners.delete(listener) };
        },
        pressBackButton: () => [...listeners].reverse().some((listener) => listener())
    };
}
