import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from 'res/themes';

export default StyleSheet.create({
    touchArea: { minHeight: sizes.touchTarget, justifyContent: 'center' },
    chip: {
        minWidth: sizes.touchTarget,
        alignItems: 'center',
        paddingHorizontal: 14,
        paddingVertical: 6,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.selected
    },
    selectedChip: { borderColor: colors.link, backgroundColor: colors.link }
});
