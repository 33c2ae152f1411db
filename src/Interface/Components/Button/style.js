import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from 'res/themes';

export default StyleSheet.create({
    button: {
        minHeight: sizes.control,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 10,
        paddingHorizontal: 14,
        paddingVertical: 6,
        borderRadius: radii.button
    },
    primary: { overflow: 'hidden', backgroundColor: colors.accentStart },
    secondary: { borderWidth: 1, borderColor: colors.accentStart },
    danger: { borderWidth: 1, borderColor: colors.danger },
    plain: { minHeight: sizes.touchTarget },
    label: { flexShrink: 1 }
});
