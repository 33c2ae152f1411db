import { createTestNetwork } from './cardServer/createTestNetwork';
import { createBulkFile } from './cardServer/sampleCards';
import { createFakeFileSystem } from './fakes/createFakeFileSystem';
import { createFakeOutputDevices } from './fakes/createFakeOutputDevices';
import { nodeEventLoop } from './fakes/nodeEventLoop';
import { createCatalogManager } from 'Managers/CatalogManager';
import { createImageManager } from 'Managers/ImageManager';
import { createFileAdapter } from 'Platform/createFileAdapter';
import { createHttpAdapter } from 'Platform/createHttpAdapter';

/** A Clock whose timers fire at once, and move the time forward by their delay. */
function createImmediateClock() {
    let time = 0;
    return {
        getTime: () => time,
        clearTimeout: clearImmediate,
        setTimeout: (callback, delayMs) =>
            setImmediate(() => {
                time += delayMs;
                callback();
            })
    };
}

/** Starts the catalog and image managers alone. Pass the `entries` of an earlier file system to simulate a restart. */
export async function createCatalogFixture({ network = createTestNetwork(), entries, platform } = {}) {
    const fileSystem = createFakeFileSystem({ entries, platform, fetchUrl: network.fetchUrl });
    const files = createFileAdapter(fileSystem);
    const clock = createImmediateClock();
    const adapters = {
        files,
        clock,
        eventLoop: nodeEventLoop,
        http: createHttpAdapter(network.axios, { files, clock }),
        ...createFakeOutputDevices()
    };
    const notices = { showNotice: jest.fn() };
    const wakeLock = { setWakeLock: jest.fn() };
    const catalog = createCatalogManager({ adapters, notices, wakeLock });
    const images = createImageManager({ adapters, catalog });
    await Promise.all([catalog.loadState(), images.loadState()]);

    return {
        adapters,
        catalog,
        images,
        network,
        fileSystem,
        notices,
        wakeLock,
        restartFixture: () => createCatalogFixture({ network, platform, entries: fileSystem.entries })
    };
}

/** Returns a fixture that has downloaded `records`, or the sample cards. */
export async function createDownloadedFixture(records, options) {
    const fixture = await createCatalogFixture(options);
    if (records) fixture.network.publishBulkFile(createBulkFile(records));
    await fixture.catalog.updateCardData();
    fixture.network.requests.length = 0;
    return fixture;
}
