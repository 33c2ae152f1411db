import { createTestNetwork } from './cardServer/createTestNetwork';
import { createFakeAppState } from './fakes/createFakeAppState';
import { createFakeBackHandler } from './fakes/createFakeBackHandler';
import { createFakeDownloader } from './fakes/createFakeDownloader';
import { createFakeFileSystem } from './fakes/createFakeFileSystem';
import { createFakeImagePicker } from './fakes/createFakeImagePicker';
import { createFakeKeyValueStorage } from './fakes/createFakeKeyValueStorage';
import { createFakeOutputDevices } from './fakes/createFakeOutputDevices';
import { createFakePermissions } from './fakes/createFakePermissions';
import { createFakeShareLibrary } from './fakes/createFakeShareLibrary';
import { createFakeSpeechRecognizer } from './fakes/createFakeSpeechRecognizer';
import { createFakeVisionCamera } from './fakes/createFakeVisionCamera';
import { createSeededRandom } from './fakes/createSeededRandom';
import { nodeEventLoop } from './fakes/nodeEventLoop';
import { nodeGraphics } from './fakes/nodeGraphics';
import { finishStartup, startApp } from 'App/startApp';
import { createCameraAdapter } from 'Platform/createCameraAdapter';
import { createFileAdapter } from 'Platform/createFileAdapter';
import { createHttpAdapter } from 'Platform/createHttpAdapter';
import { createPhotoPicker } from 'Platform/createPhotoPicker';
import { createShareAdapter } from 'Platform/createShareAdapter';
import { systemClock } from 'Platform/systemClock';
import { createPrinterSimulator } from 'dev/printerSimulator';
import { seedPairedPrinter } from 'dev/printerSimulator/seedPairedPrinter';

/** The system clock, with timers that do not keep the Node process alive. Jest's fake timers control it. */
const testClock = { ...systemClock, setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref() };

/**
 * Starts the app's real managers on stand-in adapters. Pass the `fileSystem` and `keyValueStorage` of an earlier
 * app to simulate a restart. Any other option replaces the adapter of that name.
 */
export async function createTestApp({
    fileSystem = createFakeFileSystem(),
    keyValueStorage = createFakeKeyValueStorage(),
    network = createTestNetwork(),
    clock = testClock,
    printerSimulator = createPrinterSimulator({ clock, timeScale: 0 }),
    ...adapterOverrides
} = {}) {
    Object.assign(fileSystem, createFakeDownloader({ fileSystem, fetchUrl: network.fetchUrl }));
    const files = createFileAdapter(fileSystem);
    const imagePicker = createFakeImagePicker(fileSystem);
    const shareLibrary = createFakeShareLibrary();
    const visionCamera = createFakeVisionCamera(fileSystem);
    const adapters = {
        clock,
        random: createSeededRandom(),
        eventLoop: nodeEventLoop,
        files,
        http: createHttpAdapter(network.axios, { files, clock }),
        keyValueStorage,
        photoPicker: createPhotoPicker(imagePicker),
        share: createShareAdapter(shareLibrary),
        linking: { openURL: async () => {} },
        graphics: nodeGraphics,
        printerTransports: printerSimulator.printerTransports,
        camera: createCameraAdapter(() => visionCamera),
        appState: createFakeAppState(),
        backHandler: createFakeBackHandler(),
        permissions: createFakePermissions(),
        speechRecognizer: createFakeSpeechRecognizer(),
        ...createFakeOutputDevices(),
        ...adapterOverrides
    };
    await seedPairedPrinter(adapters);
    const { managers } = await startApp(adapters);
    await finishStartup(managers);
    return {
        adapters,
        managers,
        fileSystem,
        keyValueStorage,
        network,
        printerSimulator,
        imagePicker,
        shareLibrary,
        visionCamera
    };
}
