import { DarkTheme, NavigationContainer, StackActions, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Keyboard } from 'react-native';

import { useManagers } from 'App/AppContext';
import * as Pages from 'Interface/Pages';
import { colors } from 'res/themes';

const Stack = createNativeStackNavigator();
const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

// iOS 26 starts the back swipe anywhere on the page by default, which would take over pagers and crop handles.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function Navigator() {
    const { navigation } = useManagers();
    const container = useNavigationContainerRef();

    function openPage(name, params) {
        // Android keeps the keyboard of the previous page open.
        Keyboard.dismiss();
        container.navigate(name, params, { pop: true });
    }

    function handleReady() {
        navigation.attachRouter({
            openPage,
            closePage: () => container.canGoBack() && container.goBack(),
            closeAllPages: () => container.canGoBack() && container.dispatch(StackActions.popToTop())
        });
    }

    return (
        <NavigationContainer ref={container} theme={NAVIGATION_THEME} onReady={handleReady}>
            <Stack.Navigator initialRouteName='Board' screenOptions={SCREEN_OPTIONS}>
                {Object.entries(Pages).map(([name, component]) => (
                    <Stack.Screen key={name} name={name} component={component} />
                ))}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
