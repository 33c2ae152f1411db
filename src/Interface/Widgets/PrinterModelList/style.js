import { StyleSheet } from 'react-native';

import { colors, radii } from 'res/themes';

export default StyleSheet.create({
    group: {
        padding: 3,
        borderRadius: radii.button + 3,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.inset
    },
    option: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: 10,
        paddingVertical: 7,
        borderRadius: radii.button
    },
    selectedOption: { backgroundColor: colors.selected },
    texts: { flex: 1 }
});
