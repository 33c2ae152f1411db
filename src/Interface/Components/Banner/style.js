import { StyleSheet } from 'react-native';

import { radii } from 'res/themes';

export default StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: 16,
        paddingVertical: 12,
        borderRadius: radii.panel,
        borderWidth: 1
    },
    texts: { flex: 1 },
    action: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -10 },
    dismissButton: { margin: -10 }
});
