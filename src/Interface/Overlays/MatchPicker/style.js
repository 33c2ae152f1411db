import { StyleSheet } from 'react-native';

import { colors } from 'res/themes';

export default StyleSheet.create({
    list: { gap: 6 },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        padding: 6,
        paddingRight: 14,
        borderRadius: 12,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.inset
    },
    currentRow: { borderColor: colors.highlight },
    texts: { flex: 1 }
});
