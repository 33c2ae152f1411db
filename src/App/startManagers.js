import { DOWNLOAD_DIRECTORY, USER_DIRECTORY } from 'Constants/storage';

/** Loads the player's data. The board can draw once this resolves. */
export async function startManagers(managers, { files, appState }) {
    try {
        await files.createDirectory(USER_DIRECTORY);
        await files.createDirectory(DOWNLOAD_DIRECTORY, { isExcludedFromBackup: true });
    } catch {
        managers.userStorage.reportProblem({ kind: 'saveFailed', name: USER_DIRECTORY });
    }

    const { settings } = managers;
    await Promise.all([settings].map((manager) => manager.loadState()));

    appState.addEventListener('change', () => managers.userStorage.flushDocuments());
}
