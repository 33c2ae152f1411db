import { StyleSheet } from 'react-native';

import { fonts, radii, sizes } from 'res/themes';

export default StyleSheet.create({
    touchArea: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, flexShrink: 1, justifyContent: 'center' },
    chip: {
        height: 32,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: 12,
        borderRadius: radii.pill,
        borderWidth: 1
    },
    compactChip: { paddingHorizontal: 5, borderRadius: 10 },
    text: { flexShrink: 1 },
    compactText: { fontFamily: fonts.numeralBold, fontSize: 12, lineHeight: 13, textAlign: 'center' }
});
