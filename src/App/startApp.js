import { createManagers } from './createManagers';
import { DOWNLOAD_DIRECTORY, USER_DIRECTORY } from 'Constants/storage';
import { getGlyphTemplates } from 'Domain/Gestures/Glyphs/glyphTemplates';

/** These load after the settings, which the game reads, and before the print queue, which reads the printer. */
const CONCURRENTLY_LOADED_MANAGERS = [
    'game',
    'seatArt',
    'customTokens',
    'artworks',
    'printer',
    'chaosDraft',
    'voice',
    'onboarding'
];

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
    const { userStorage, settings, printQueue, microphoneAccess } = managers;

    await createDirectories(adapters.files, userStorage);
    await settings.loadState();
    await Promise.all(CONCURRENTLY_LOADED_MANAGERS.map((name) => managers[name].loadState()));
    await printQueue.loadState();

    microphoneAccess.loadState();
    adapters.appState.addEventListener('change', userStorage.flushDocuments);
    return { adapters, managers };
}

/** The work that runs after the board has drawn. It does not reject. */
export function finishStartup({ catalog, images, copyCamera }) {
    // Builds the templates now, so that the first glyph does not wait for them.
    getGlyphTemplates();
    return Promise.all([catalog.loadState(), images.loadState(), copyCamera.removeOrphanedPhotos()]);
}
