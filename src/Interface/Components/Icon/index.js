import { View } from 'react-native';

import { colors } from 'res/themes';

/** Draws a Lucide `icon` component in the theme color named `color`. Screen readers skip it. */
export function Icon({ icon: LucideIcon, size = 22, color = 'link', isFilled = false }) {
    return (
        <View aria-hidden>
            <LucideIcon size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
        </View>
    );
}
