import { StyleSheet } from 'react-native';

import { colors, radii } from 'res/themes';

export default StyleSheet.create({
    container: { alignSelf: 'center', gap: 10 },
    paperContent: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
    notice: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        paddingHorizontal: 12,
        paddingTop: 12,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radii.panel,
        backgroundColor: colors.inset
    }
});
