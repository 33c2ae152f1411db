import { StyleSheet } from 'react-native';

import { colors } from 'res/themes';

export default StyleSheet.create({
    identity: { alignItems: 'center' },
    appIcon: { width: 84, height: 84, marginBottom: 8, borderRadius: 20, borderWidth: 1, borderColor: colors.border },
    creditText: { marginTop: 12 }
});
