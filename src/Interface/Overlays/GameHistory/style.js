import { StyleSheet } from 'react-native';

import { colors } from 'res/themes';

export default StyleSheet.create({
    row: {
        minHeight: 58,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingVertical: 6,
        borderTopWidth: 1,
        borderTopColor: colors.border
    },
    texts: { flex: 1 },
    undoneText: { textDecorationLine: 'line-through' },
    footer: { gap: 12 }
});
