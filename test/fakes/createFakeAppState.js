/** A stand-in for React Native's AppState, with the 'change' event only. */
export function createFakeAppState() {
    const listeners = new Set();
    const appState = {
        currentState: 'active',
        addEventListener(eventName, listener) {
            listeners.add(listener);
            return { remove: () => listeners.delete(listener) };
        },
        /** @param {'active' | 'inactive' | 'background'} state */
        changeState(state) {
            appState.currentState = state;
            listeners.forEach((listener) => listener(state));
        }
    };
    return appState;
}
