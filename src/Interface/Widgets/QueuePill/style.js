import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from 'res/themes';

export default StyleSheet.create({
    touchArea: { minHeight: sizes.touchTarget, flexShrink: 1, justifyContent: 'center' },
    pill: {
        height: 32,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: 10,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.surface,
        backgroundColor: colors.surface
    },
    failedPill: { borderColor: colors.danger, backgroundColor: colors.dangerSurface },
    text: { flexShrink: 1 }
});
