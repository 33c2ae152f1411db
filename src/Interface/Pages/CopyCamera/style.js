import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from 'res/themes';

export default StyleSheet.create({
    fill: { flex: 1 },
    viewfinder: {
        flex: 1,
        marginHorizontal: 12,
        borderRadius: radii.seat,
        overflow: 'hidden',
        backgroundColor: colors.black
    },
    cardFrame: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    shutterBar: { alignItems: 'center', gap: 10, paddingHorizontal: sizes.pagePadding, paddingVertical: 12 },
    shutter: {
        width: 76,
        height: 76,
        padding: 4,
        borderRadius: radii.pill,
        borderWidth: 3,
        borderColor: colors.textPrimary
    },
    shutterFace: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        overflow: 'hidden'
    },
    paperArea: { flexGrow: 1, justifyContent: 'center' },
    progress: { minHeight: sizes.control, justifyContent: 'center' }
});
