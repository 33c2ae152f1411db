import { setImmediate as flushTasks } from 'node:timers/promises';

import { systemClock } from 'Platform/systemClock';
import { createTestNetwork } from 'test/cardServer/createTestNetwork';
import { createBulkFile } from 'test/cardServer/sampleCards';
import { TOKEN_RECORDS } from 'test/cardServer/sampleCards/tokens';
import { createTestApp } from 'test/createTestApp';
import { createLifeEvent } from 'test/gameEvents';
import { readStores } from 'test/storage/readStores';
import { copyStorage, readSampleStorage } from 'test/storage/storageFixtures';
import { IMAGE_URL, WRITE_OPERATIONS } from 'test/storage/writeOperations';

const TOKEN_BULK_FILE = createBulkFile(TOKEN_RECORDS);

/** The time is constant, so that every run of an operation stores the same ids and timestamps. */
const clock = {
    ...systemClock,
    getTime: () => Date.UTC(2027, 1, 1),
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref()
};

let initialStorage;

/** Only IMAGE_URL is served, so that prefetched artworks add no writes. */
function startTestApp(storage) {
    const network = createTestNetwork();
    network.publishBulkFile(TOKEN_BULK_FILE);
    network.interceptRequest = (url, sendRequest) =>
        url.includes('.jpg') && url !== IMAGE_URL ? new Response('', { status: 404 }) : sendRequest();
    return createTestApp({ ...storage, network, clock });
}

/** Runs `operation` with `faultAtLimit` at its write number `stepIndex`. Fake writes settle within one task. */
async function runUntilFault(operation, { platform, faultAtLimit, stepIndex = Infinity }) {
    const app = await startTestApp(copyStorage(initialStorage, platform));
    const { faults, getMutationCount } = app.fileSystem;
    const input = await operation.prepareApp?.(app);
    await flushTasks();
    const previousStorage = copyStorage(app);
    const initialMutationCount = getMutationCount();

    Object.assign(faults, { faultAtLimit, mutationLimit: initialMutationCount + stepIndex });
    const result = await operation.runOperation(app, input);
    await flushTasks();

    const isAcknowledged = result !== false && app.managers.notices.store.getState().notice?.tone !== 'danger';
    return { app, previousStorage, isAcknowledged, stepCount: getMutationCount() - initialMutationCount };
}

/** Resolves the `stores` and the `notice` of an app that starts on a copy of `storage`. */
async function reopenStorage(storage, { isDiskFull = false } = {}) {
    const storageCopy = copyStorage(storage);
    storageCopy.fileSystem.faults.isDiskFull = isDiskFull;
    const app = await startTestApp(storageCopy);
    return { stores: await readStores(app), notice: app.managers.notices.store.getState().notice };
}

beforeAll(async () => {
    const app = await startTestApp(readSampleStorage());
    await app.managers.catalog.updateCardData();
    await flushTasks();
    initialStorage = copyStorage(app);
});

it('has an operation for every store', async () => {
    const { stores } = await reopenStorage(initialStorage);

    expect(new Set(WRITE_OPERATIONS.flatMap(({ storeNames }) => storeNames))).toEqual(new Set(Object.keys(stores)));
});

describe.each(['ios', 'android'])('on %s', (platform) => {
    it.each([0, 1, 2])('keeps an event that follows a new game killed at step %i', async (stepIndex) => {
        const runOperation = ({ managers }) => managers.game.startGame({ playerCount: 2, startingLife: 20 });
        const { app: killedApp } = await runUntilFault({ runOperation }, { platform, faultAtLimit: 'kill', stepIndex });
        const app = await startTestApp(copyStorage(killedApp));

        app.managers.game.dispatchEvent(createLifeEvent(0, -1));
        await flushTasks();

        expect((await reopenStorage(app)).stores).toEqual(await readStores(app));
    });

    describe.each(WRITE_OPERATIONS)('$title', (operation) => {
        let previousStores;
        let nextStores;
        let stepIndexes;

        beforeAll(async () => {
            const { app, previousStorage, stepCount } = await runUntilFault(operation, { platform });
            previousStores = (await reopenStorage(previousStorage)).stores;
            nextStores = (await reopenStorage(app)).stores;
            stepIndexes = Array.from({ length: stepCount }, (_, stepIndex) => stepIndex);
        });

        it('changes its stores when nothing fails', () => {
            const isChanged = (name) => JSON.stringify(nextStores[name]) !== JSON.stringify(previousStores[name]);

            expect(Object.keys(nextStores).filter(isChanged)).toEqual(operation.storeNames);
        });

        it.each(['kill', 'diskFull'])(
            'loses nothing acknowledged with a %s fault at any step',
            async (faultAtLimit) => {
                for (const stepIndex of stepIndexes) {
                    const { app, isAcknowledged } = await runUntilFault(operation, {
                        platform,
                        faultAtLimit,
                        stepIndex
                    });

                    const { stores, notice } = await reopenStorage(app, { isDiskFull: faultAtLimit === 'diskFull' });

                    const allowedStores = isAcknowledged ? [nextStores] : [previousStores, nextStores];
                    expect({ stepIndex, notice }).toEqual({ stepIndex, notice: null });
                    for (const name of Object.keys(stores)) {
                        const selectStore = (source) => ({ stepIndex, [name]: source[name] });
                        expect(allowedStores.map(selectStore)).toContainEqual(selectStore(stores));
                    }
                }
            }
        );

        it('stores what the app shows once a disk that filled at any step has space again', async () => {
            for (const stepIndex of stepIndexes) {
                const { app } = await runUntilFault(operation, { platform, faultAtLimit: 'diskFull', stepIndex });

                app.fileSystem.faults.mutationLimit = Infinity;
                app.adapters.appState.changeState('background');
                await flushTasks();

                expect((await reopenStorage(app)).stores).toEqual(await readStores(app));
            }
        });
    });
});
