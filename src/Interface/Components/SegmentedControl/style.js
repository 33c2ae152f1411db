import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from 'res/themes';

export default StyleSheet.create({
    group: {
        flexDirection: 'row',
        borderRadius: radii.button + 3,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.inset
    },
    segment: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
    face: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.button },
    selectedFace: { backgroundColor: colors.selected }
});
