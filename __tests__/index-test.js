import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';

import { startApp } from 'App/startApp';
import { createTestApp } from 'test/createTestApp';
import { createFakeNativeModules } from 'test/fakes/createFakeNativeModules';

jest.mock('App/startApp', () => {
    const actualModule = jest.requireActual('App/startApp');
    return { ...actualModule, startApp: jest.fn(actualModule.startApp) };
});

// The camera library reaches native code through Nitro instead of NativeModules.
jest.mock('react-native-nitro-modules', () => {
    const deviceFactory = {
        addOnCameraDevicesChangedListener: jest.fn(),
        getDefaultCamera: (position) => ({ position })
    };
    return {
        NitroModules: { createHybridObject: () => ({ createDeviceFactory: async () => deviceFactory }) },
        getHostComponent: (name) => name
    };
});

// Jest resolves Skia's compiled files, which React Native's code generator rejects. Metro resolves its sources.
jest.mock('@shopify/react-native-skia', () => ({ Skia: {} }));

Object.assign(NativeModules, createFakeNativeModules());
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../index');
const [adapters] = startApp.mock.lastCall;

it('draws the board and hides the launch screen', async () => {
    const [, getRootComponent] = registerComponent.mock.lastCall;
    const RootComponent = getRootComponent();
    render(<RootComponent />);

    fireEvent(await screen.findByTestId('board-area'), 'layout', {
        nativeEvent: { layout: { width: 380, height: 700 } }
    });

    expect(screen.getByTestId('seat-1-life')).toHaveTextContent('40');
    await waitFor(() => expect(NativeModules.RNBootSplash.hide).toHaveBeenCalled());
});

it('provides every adapter that the tests stand in for', async () => {
    const testApp = await createTestApp();

    expect(Object.keys(adapters).sort()).toEqual(Object.keys(testApp.adapters).sort());
});

it.each([
    ['RNHapticFeedback', 'trigger', () => adapters.haptics.triggerHaptic('tick')],
    ['RNAsyncStorage', 'legacy_multiSet', () => adapters.keyValueStorage.setItem('key', 'value')],
    ['RNPermissions', 'request', () => adapters.permissions.requestPermission('camera')],
    ['ImagePicker', 'launchImageLibrary', () => adapters.photoPicker.pickPhotos(1)],
    [
        'BlePlx',
        'createClient',
        () => adapters.printerTransports.createLink({ transport: 'ble', profileId: 'generic-58' })
    ],
    ['ReactNativeKCKeepAwake', 'activate', () => adapters.screen.setKeepAwake(true)],
    ['RNShare', 'open', () => adapters.share.shareJpeg('data:image/jpeg;base64,', 'favorites')],
    ['OnDeviceSpeech', 'downloadLanguageModel', () => adapters.speechRecognizer.downloadLanguageModel()],
    ['RNSpeech', 'speakWithOptions', () => adapters.speechSynthesizer.speakText('Heads')]
])('reaches %s.%s through its adapter', async (moduleName, methodName, callAdapter) => {
    const nativeMethod = NativeModules[moduleName][methodName].mockClear();

    await callAdapter();

    expect(nativeMethod).toHaveBeenCalled();
});

it('connects a Wi-Fi printer through the native socket module', async () => {
    const link = adapters.printerTransports.createLink({ transport: 'wifi', address: 'printer.test:9100' });

    await link.openConnection();

    expect(NativeModules.TcpSockets.connect).toHaveBeenCalledWith(0, 'printer.test', 9100, expect.anything());
});

it('reads back a file through the native file module', async () => {
    await adapters.files.writeText('note.txt', 'Lim-Dûl');

    expect(await adapters.files.readText('note.txt')).toBe('Lim-Dûl');
});

it('finds the back camera', async () => {
    expect(await adapters.camera.findDevice()).toEqual({ position: 'back' });
});
