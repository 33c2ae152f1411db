import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

import { createPrinterSimulator } from './printerSimulator';
import { browserEventLoop } from './standIns/browserEventLoop';
import { createBrowserFiles } from './standIns/createBrowserFiles';
import { createBrowserGraphics } from './standIns/createBrowserGraphics';
import { createBrowserImagePicker } from './standIns/createBrowserImagePicker';
import { createBrowserNetwork } from './standIns/createBrowserNetwork';
import { createBrowserShareLibrary } from './standIns/createBrowserShareLibrary';
import { createBrowserVisionCamera } from './standIns/createBrowserVisionCamera';
import { createCameraAdapter } from 'Platform/createCameraAdapter';
import { createHttpAdapter } from 'Platform/createHttpAdapter';
import { createPhotoPicker } from 'Platform/createPhotoPicker';
import { createShareAdapter } from 'Platform/createShareAdapter';
import { systemClock } from 'Platform/systemClock';
import { createFakeAppState } from 'test/fakes/createFakeAppState';
import { createFakeBackHandler } from 'test/fakes/createFakeBackHandler';
import { createFakeOutputDevices } from 'test/fakes/createFakeOutputDevices';
import { createFakePermissions } from 'test/fakes/createFakePermissions';
import { createFakeSpeechRecognizer } from 'test/fakes/createFakeSpeechRecognizer';

/** Returns the preview's `adapters`, and the stand-ins behind them that the developer panel and tests control. */
export async function createPreviewEnvironment() {
    const network = createBrowserNetwork();
    const { fileSystem, files } = await createBrowserFiles(network.fetchUrl);
    const imagePicker = createBrowserImagePicker(fileSystem);
    const printerSimulator = createPrinterSimulator({ clock: systemClock });
    const visionCamera = createBrowserVisionCamera(fileSystem);

    const adapters = {
        clock: systemClock,
        random: Math.random,
        eventLoop: browserEventLoop,
        files,
        http: createHttpAdapter(network.axios, { files, clock: systemClock }),
        keyValueStorage: AsyncStorage,
        photoPicker: createPhotoPicker(imagePicker),
        share: createShareAdapter(createBrowserShareLibrary()),
        linking: Linking,
        graphics: createBrowserGraphics(),
        printerTransports: printerSimulator.printerTransports,
        camera: createCameraAdapter(() => visionCamera),
        appState: createFakeAppState(),
        backHandler: createFakeBackHandler(),
        permissions: createFakePermissions(),
        speechRecognizer: createFakeSpeechRecognizer(),
        ...createFakeOutputDevices()
    };

    return { adapters, network, fileSystem, imagePicker, printerSimulator, visionCamera };
}
