import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import devices from './public/devices.json';

/** Provides the safe-area insets of the simulated device whose width matches the window. */
export function PreviewSafeArea({ children }) {
    const { width } = useWindowDimensions();
    const insets = useMemo(() => {
        const device = Object.values(devices).find((candidate) => candidate.width === width);
        return { top: device?.insetTop ?? 0, right: 0, bottom: device?.insetBottom ?? 0, left: 0 };
    }, [width]);

    return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}
