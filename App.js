import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppContext } from 'App/AppContext';
import { Shell } from 'Interface/Shell';
import { i18n } from 'Utils/i18n';

/** `startup` is the promise of `startApp`. It outlives this component, which Android can mount more than once. */
export function App({ startup }) {
    const [app, setApp] = useState(null);

    useEffect(() => {
        startup.then(setApp);
    }, [startup]);

    if (!app) return null;

    return (
        <GestureHandlerRootView>
            <I18nextProvider i18n={i18n}>
                <AppContext value={app}>
                    <Shell />
                </AppContext>
            </I18nextProvider>
        </GestureHandlerRootView>
    );
}
