import { useLayoutEffect } from 'react';
import { StatusBar, useWindowDimensions, View } from 'react-native';

import { CrashBoundary } from './CrashBoundary';
import { Navigator } from './Navigator';
import { NoticeHost } from './NoticeHost';
import { OverlayHost } from './OverlayHost';
import styles from './style';
import { useManagers, useManagerState } from 'App/AppContext';

const MIN_TABLET_SIDE_DP = 600;

/** Hides the pages from screen readers while an overlay covers them. */
function PageLayer({ children }) {
    const hasOverlay = useManagerState('navigation', (state) => state.overlays.length > 0);
    return (
        <View aria-hidden={hasOverlay} collapsable={false} style={styles.layer}>
            {children}
        </View>
    );
}

/** Stacks the pages, the overlays and the notice. */
export function Shell() {
    const { navigation } = useManagers();
    const { width, height } = useWindowDimensions();
    const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE_DP;

    useLayoutEffect(() => navigation.setTabletLayout(isTablet), [navigation, isTablet]);

    return (
        <View style={styles.layer}>
            <StatusBar barStyle='light-content' />
            <CrashBoundary>
                <PageLayer>
                    <Navigator />
                </PageLayer>
                <OverlayHost />
                <NoticeHost />
            </CrashBoundary>
        </View>
    );
}
