import { StyleSheet } from 'react-native';

import { colors, fonts, radii } from 'res/themes';

export default StyleSheet.create({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingLeft: 14,
        borderRadius: radii.button,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface
    },
    focusedBox: { borderColor: colors.accentStart },
    invalidBox: { borderColor: colors.danger },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 46,
        paddingVertical: 8,
        paddingLeft: 0,
        paddingRight: 12,
        fontFamily: fonts.regular,
        fontSize: 16,
        color: colors.textPrimary,
        outlineStyle: 'solid',
        outlineWidth: 0
    },
    multilineInput: { minHeight: 104, textAlignVertical: 'top' }
});
