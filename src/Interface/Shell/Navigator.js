import { DarkTheme, NavigationContainer, StackActions, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAdapters, useManagers } from 'App/AppContext';
import { finishStartup } from 'App/startApp';
import * as Pages from 'Interface/Pages';
import { colors } from 'res/themes';

const Stack = createNativeStackNavigator();
const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

// iOS 26 starts the back swipe anywhere on the page by default, which would take over pagers and crop handles.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function Navigator() {
    const { screen } = useAdapters();
    const managers = useManagers();
    const container = useNavigationContainerRef();

    function handleReady() {
        managers.navigation.attachRouter({
            openPage: (name, params) => container.navigate(name, params, { pop: true }),
            closePage: () => container.canGoBack() && container.goBack(),
            closeAllPages: () => container.canGoBack() && container.dispatch(StackActions.popToTop())
        });
        screen.hideLaunchScreen();
        requestAnimationFrame(() => finishStartup(managers));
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
