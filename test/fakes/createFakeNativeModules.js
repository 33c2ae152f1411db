import { DeviceEventEmitter } from 'react-native';

import { createFakeFileSystem } from './createFakeFileSystem';

const WINDOW_METRICS = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 }
};

const createAsyncMock = (result) => jest.fn(async () => result);
const createEventMethods = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });

function emitSocketConnection(id) {
    setImmediate(() => DeviceEventEmitter.emit('connect', { id, connection: {} }));
}

/** The iOS side of each library that index.js imports, by the name under which the library looks it up. */
export function createFakeNativeModules() {
    const fileSystem = createFakeFileSystem();
    return {
        BlePlx: { ...createEventMethods(), createClient: jest.fn() },
        ImagePicker: { launchImageLibrary: jest.fn((options, onResponse) => onResponse({ didCancel: true })) },
        OnDeviceSpeech: {
            ...createEventMethods(),
            getAvailability: createAsyncMock('available'),
            downloadLanguageModel: createAsyncMock()
        },
        ReactNativeFs: { ...fileSystem, getConstants: () => fileSystem },
        ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
        RNAsyncStorage: { legacy_multiGet: createAsyncMock([]), legacy_multiSet: createAsyncMock() },
        RNBootSplash: { hide: createAsyncMock() },
        RNCSafeAreaContext: { getConstants: () => ({ initialWindowMetrics: WINDOW_METRICS }) },
        RNHapticFeedback: { trigger: jest.fn() },
        RNPermissions: { check: createAsyncMock('denied'), request: createAsyncMock('granted') },
        RNShare: { getConstants: () => ({}), open: createAsyncMock({ success: true }) },
        RNSpeech: {
            getConstants: () => ({}),
            getAvailableVoices: createAsyncMock([{ identifier: 'sample-voice', language: 'en-US' }]),
            isSpeaking: createAsyncMock(false),
            speakWithOptions: createAsyncMock(),
            stop: createAsyncMock()
        },
        TcpSockets: { ...createEventMethods(), connect: jest.fn(emitSocketConnection), setNoDelay: jest.fn() }
    };
}
