import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppContext } from 'App/AppContext';
import { i18n } from 'Utils/i18n';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Renders `element` inside the app's providers. `app` is the result of `createTestApp`. */
export function renderInApp(element, app) {
    return render(
        <GestureHandlerRootView>
            <SafeAreaInsetsContext value={INSETS}>
                <I18nextProvider i18n={i18n}>
                    <AppContext value={app}>{element}</AppContext>
                </I18nextProvider>
            </SafeAreaInsetsContext>
        </GestureHandlerRootView>
    );
}
