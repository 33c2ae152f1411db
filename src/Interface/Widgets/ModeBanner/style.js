import { StyleSheet } from 'react-native';

import { applyOpacity, colors, radii } from 'res/themes';

export const EMBLEM_SIZE = 72;

/** Centers a ring on the emblem. */
export function getRingStyle(diameter) {
    const offset = (EMBLEM_SIZE - diameter) / 2;
    return { width: diameter, height: diameter, left: offset, top: offset };
}

export default StyleSheet.create({
    banner: {
        minHeight: 140,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        padding: 20,
        overflow: 'hidden',
        borderRadius: radii.seat
    },
    texts: { flex: 1, alignItems: 'flex-start' },
    badge: { paddingHorizontal: 10, borderRadius: radii.pill, backgroundColor: colors.highlight },
    emblem: {
        width: EMBLEM_SIZE,
        height: EMBLEM_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill
    },
    ring: {
        position: 'absolute',
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: applyOpacity(colors.white, 0.08)
    }
});
