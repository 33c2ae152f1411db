import { createTestApp } from './createTestApp';
import { createFakeFileSystem } from './fakes/createFakeFileSystem';

function createFixture(app) {
    const { game, chaosDraft, printQueue, userStorage } = app.managers;
    return {
        ...app,
        ...app.managers,
        getGame: () => game.store.getState().game,
        getModeState: () => game.store.getState().game.modeState,
        getDraft: () => chaosDraft.store.getState().draft,
        getJobs: () => printQueue.store.getState().jobs,
        /** Resolves with a fixture that has only a copy of the stored data. */
        async restartApp() {
            await userStorage.flushDocuments();
            const fileSystem = createFakeFileSystem({ entries: new Map(app.fileSystem.entries) });
            return createFixture(await createTestApp({ fileSystem, keyValueStorage: app.keyValueStorage }));
        }
    };
}

/** Starts the app with the sample cards, and a five-player game when `gameOptions` names a `mode`. */
export async function createModeFixture(gameOptions) {
    const fixture = createFixture(await createTestApp());
    await fixture.catalog.updateCardData();
    if (gameOptions)
        await fixture.modes.startGame({ playerCount: 5, startingLife: 40, archenemyIndex: 4, ...gameOptions });
    return fixture;
}
