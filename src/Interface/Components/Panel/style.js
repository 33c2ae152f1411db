import { StyleSheet } from 'react-native';

import { colors, radii } from 'res/themes';

export default StyleSheet.create({
    panel: {
        padding: 16,
        gap: 12,
        borderRadius: radii.panel,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface
    }
});
