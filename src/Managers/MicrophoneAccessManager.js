import { createStore } from 'zustand/vanilla';

/** Keeps the status of the microphone permission current, for the set-up checklist. */
export function createMicrophoneAccessManager({ adapters, voice }) {
    const { appState, permissions, speechRecognizer } = adapters;
    // Starting as 'granted' keeps the checklist from appearing for one frame at launch.
    const store = createStore(() => ({ status: 'granted' }));

    async function refreshStatus() {
        const isUnavailable = (await speechRecognizer.getAvailability()) === 'unavailable';
        store.setState({ status: isUnavailable ? 'unavailable' : await permissions.checkPermission('microphone') });
    }

    async function requestPermission() {
        store.setState({ status: await permissions.requestPermission('microphone') });
    }

    /** The status can change in the system settings, and on the first hold of the microphone, which ends in a toast. */
    function loadState() {
        appState.addEventListener('change', refreshStatus);
        voice.store.subscribe((state, previousState) => {
            if (state.toast !== previousState.toast && store.getState().status === 'denied') refreshStatus();
        });
        return refreshStatus();
    }

    return { store, loadState, requestPermission };
}
