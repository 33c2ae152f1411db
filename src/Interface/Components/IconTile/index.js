import { View } from 'react-native';

import styles from './style';
import { applyOpacity, colors } from 'res/themes';

/** A Lucide `icon` on a rounded square, both in the #RRGGBB color `tint`. */
export function IconTile({ icon: LucideIcon, tint = colors.link, size = 42 }) {
    const tileStyle = {
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: applyOpacity(tint, 0.17)
    };
    return (
        <View aria-hidden style={[styles.tile, tileStyle]}>
            <LucideIcon size={size * 0.52} color={tint} />
        </View>
    );
}
