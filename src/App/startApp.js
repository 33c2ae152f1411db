import { createManagers } from './createManagers';
import { DOWNLOAD_DIRECTORY, USER_DIRECTORY } from 'Constants/storage';

async function createDirectories(files, userStorage) {
    try {
        await files.createDirectory(USER_DIRECTORY);
        await files.createDirectory(DOWNLOAD_DIRECTORY, { isExcludedFromBackup: true });
    } catch {
        userStorage.reportProblem({ kind: 'saveFailed', name: USER_DIRECTORY });
    }
}

/** Builds the managers and loads the player's data. Resolves with the value of AppContext. */
export async function startApp(adapters) {
    const managers = createManagers(adapters);
    const { userStorage, settings, game, customTokens, artworks, printer, printQueue, chaosDraft, voice, onboarding } =
        managers;

    await createDirectories(adapters.files, userStorage);
    await settings.loadState();
    await Promise.all(
        [game, customTokens, artworks, printer, chaosDraft, voice, onboarding].map((manager) => manager.loadState())
    );
    await printQueue.loadState();

    managers.microphoneAccess.loadState();
    adapters.appState.addEventListener('change', userStorage.flushDocuments);
    return { adapters, managers };
}

/** Loads the card index and the image cache. It runs after the board has drawn, and does not reject. */
export function loadDownloadedData({ catalog, images }) {
    return Promise.all([catalog.loadState(), images.loadState()]);
}
