import { AppRegistry } from 'react-native';

import { createPreviewEnvironment } from './createPreviewEnvironment';
import { PreviewSafeArea } from './PreviewSafeArea';
import { seedPairedPrinter } from './printerSimulator/seedPairedPrinter';
import { suppressEmulatedMouseEvents } from './suppressEmulatedMouseEvents';
import { App } from '../App';
import { name as appName } from '../app.json';
import { startApp } from 'App/startApp';

/** Starts the app on stand-ins. The developer panel and the browser tests reach them through `window.preview`. */
async function startPreviewApp() {
    const environment = await createPreviewEnvironment();
    await seedPairedPrinter(environment.adapters);
    const app = await startApp(environment.adapters);
    window.preview = { ...environment, managers: app.managers };
    return app;
}

const startup = startPreviewApp();

function PreviewRoot() {
    return (
        <PreviewSafeArea>
            <App startup={startup} />
        </PreviewSafeArea>
    );
}

suppressEmulatedMouseEvents();
AppRegistry.registerComponent(appName, () => PreviewRoot);
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
