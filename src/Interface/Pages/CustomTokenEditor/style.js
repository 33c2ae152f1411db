import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from 'res/themes';

export default StyleSheet.create({
    columns: { flexDirection: 'row', gap: 14 },
    column: { flex: 1 },
    field: { gap: 6 },
    colorRow: { flexDirection: 'row', gap: 8 },
    colorOption: {
        flex: 1,
        alignItems: 'center',
        gap: 2,
        paddingTop: 10,
        paddingBottom: 6,
        borderRadius: radii.button,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface
    },
    photoGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    emptyGrid: { flex: 1, alignContent: 'stretch' },
    locked: { pointerEvents: 'none' },
    photoCell: { width: '47%', minHeight: 92 },
    photoTile: { flex: 1, padding: 2, borderRadius: 12, borderWidth: 2, borderColor: colors.border },
    selectedTile: { borderColor: colors.highlight },
    addTile: {
        flexGrow: 1,
        borderRadius: 12,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.accentStart
    },
    photo: { flex: 1, borderRadius: radii.button, backgroundColor: colors.white },
    removeButton: {
        position: 'absolute',
        right: 0,
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center'
    },
    removeBadge: { padding: 5, borderRadius: radii.pill, backgroundColor: colors.scrim }
});
