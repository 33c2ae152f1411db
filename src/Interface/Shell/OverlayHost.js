import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useAdapters, useManagers, useManagerState } from 'App/AppContext';
import * as Overlays from 'Interface/Overlays';
import { durations } from 'res/themes';

/** Draws the open overlays above the pages. Each gets its props and `onClose(result)`. */
export function OverlayHost() {
    const { backHandler } = useAdapters();
    const { navigation } = useManagers();
    const overlays = useManagerState('navigation', (state) => state.overlays);
    const topOverlay = overlays[overlays.length - 1];

    useEffect(() => {
        if (!topOverlay) return undefined;
        const subscription = backHandler.addEventListener('hardwareBackPress', () => {
            navigation.closeOverlay(topOverlay.key);
            return true;
        });
        return () => subscription.remove();
    }, [backHandler, navigation, topOverlay]);

    return overlays.map(({ key, name, props }) => {
        const Overlay = Overlays[name];
        return (
            <Animated.View
                key={key}
                aria-hidden={key !== topOverlay.key}
                entering={FadeIn.duration(durations.fast)}
                onAccessibilityEscape={() => navigation.closeOverlay(key)}
                style={StyleSheet.absoluteFill}
            >
                <Overlay {...props} onClose={(result) => navigation.closeOverlay(key, result)} />
            </Animated.View>
        );
    });
}
