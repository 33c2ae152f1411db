import { createStore } from 'zustand/vanilla';

import { createFakeOutputDevices } from './fakes/createFakeOutputDevices';
import { createSeededRandom } from './fakes/createSeededRandom';
import { USER_DIRECTORY } from 'Constants/storage';
import { createUserStorage } from 'Data/createUserStorage';
import { createPrintQueueManager } from 'Managers/PrintQueueManager';
import { createWakeLockManager } from 'Managers/WakeLockManager';

/**
 * Starts the print queue and its storage without the rest of the app. `printer` is a printer manager, and
 * `renderRasters(content)` replaces the renderer.
 */
export async function startStandaloneQueue({ files, clock, random = createSeededRandom(), printer, renderRasters }) {
    const adapters = { ...createFakeOutputDevices(), files, clock, random };
    const userStorage = createUserStorage(adapters, () => {});
    const printQueue = createPrintQueueManager({
        adapters,
        userStorage,
        printer,
        settings: { store: createStore(() => ({})) },
        wakeLock: createWakeLockManager({ adapters }),
        prints: {
            renderContent: async (content) => ({ rasters: await renderRasters(content), isTextFallback: false }),
            prefetchContent: async () => ({ isTextFallback: false })
        }
    });
    await files.createDirectory(USER_DIRECTORY);
    await printQueue.loadState();
    return { printQueue, userStorage };
}
