import * as fileSystem from '@dr.pogodin/react-native-fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, AppState, BackHandler } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './App';
import { name as appName } from './app.json';
import { startApp } from 'App/startApp';
import { createFileAdapter } from 'Platform/createFileAdapter';
import { systemClock } from 'Platform/systemClock';

const startup = startApp({
    clock: systemClock,
    random: Math.random,
    files: createFileAdapter(fileSystem),
    keyValueStorage: AsyncStorage,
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
