import { createStore } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, openSettingsDocument } from 'Data/User/settings';

export function createSettingsManager({ userStorage }) {
    const settingsDocument = openSettingsDocument(userStorage);
    const store = createStore(() => DEFAULT_SETTINGS);

    async function loadState() {
        store.setState((await settingsDocument.loadData()) ?? DEFAULT_SETTINGS);
    }

    function updateSettings(changes) {
        store.setState(changes);
        return settingsDocument.saveData(store.getState());
    }

    return { store, loadState, updateSettings };
}
