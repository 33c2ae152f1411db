import { StyleSheet } from 'react-native';

import { colors, radii } from 'res/themes';

export default StyleSheet.create({
    rules: { gap: 16 },
    table: {
        gap: 8,
        padding: 14,
        borderRadius: radii.panel,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.inset
    },
    tableRow: { flexDirection: 'row' },
    rowTitle: { flex: 3 },
    cell: { flex: 1 }
});
