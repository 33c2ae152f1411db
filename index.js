import * as fileSystem from '@dr.pogodin/react-native-fs';
import Speech from '@mhpdev/react-native-speech';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as keepAwake from '@sayem314/react-native-keep-awake';
import { Skia } from '@shopify/react-native-skia';
import axios from 'axios';
import { AppRegistry, AppState, BackHandler, Linking, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import * as imagePicker from 'react-native-image-picker';
import Permissions from 'react-native-permissions';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import shareLibrary from 'react-native-share';
import TcpSocket from 'react-native-tcp-socket';

import { App } from './App';
import { name as appName } from './app.json';
import { onDeviceSpeech } from './modules/on-device-speech';
import { startApp } from 'App/startApp';
import { createPrinterTransports } from 'Platform/Printer/createPrinterTransports';
import { createCameraAdapter } from 'Platform/createCameraAdapter';
import { createFileAdapter } from 'Platform/createFileAdapter';
import { createGraphicsAdapter, createLinkedFontReader } from 'Platform/createGraphicsAdapter';
import { createHapticAdapter } from 'Platform/createHapticAdapter';
import { createHttpAdapter } from 'Platform/createHttpAdapter';
import { createPermissionAdapter } from 'Platform/createPermissionAdapter';
import { createPhotoPicker } from 'Platform/createPhotoPicker';
import { createScreenAdapter } from 'Platform/createScreenAdapter';
import { createShareAdapter } from 'Platform/createShareAdapter';
import { createSpeechRecognizer } from 'Platform/createSpeechRecognizer';
import { createSpeechSynthesizer } from 'Platform/createSpeechSynthesizer';
import { systemClock } from 'Platform/systemClock';
import { systemEventLoop } from 'Platform/systemEventLoop';

const files = createFileAdapter(fileSystem);

const startup = startApp({
    clock: systemClock,
    random: Math.random,
    eventLoop: systemEventLoop,
    files,
    http: createHttpAdapter(axios, { files, clock: systemClock }),
    keyValueStorage: AsyncStorage,
    speechRecognizer: createSpeechRecognizer(onDeviceSpeech, systemClock),
    speechSynthesizer: createSpeechSynthesizer(Speech, Platform),
    permissions: createPermissionAdapter(Permissions, Platform, Linking),
    haptics: createHapticAdapter(HapticFeedback),
    screen: createScreenAdapter(keepAwake, BootSplash),
    photoPicker: createPhotoPicker(imagePicker),
    share: createShareAdapter(shareLibrary),
    linking: Linking,
    graphics: createGraphicsAdapter({
        loadSkia: async () => Skia,
        readFontFile: createLinkedFontReader(fileSystem, Platform.OS)
    }),
    printerTransports: createPrinterTransports({
        tcpSocket: TcpSocket,
        createBleManager: () => new BleManager(),
        clock: systemClock
    }),
    camera: createCameraAdapter(() => require('react-native-vision-camera')),
    appState: AppState,
    backHandler: BackHandler
});

function PhoneRoot() {
    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <App startup={startup} />
        </SafeAreaProvider>
    );
}

AppRegistry.registerComponent(appName, () => PhoneRoot);
