import { StyleSheet } from 'react-native';

import { colors, radii } from 'res/themes';

export default StyleSheet.create({
    container: { alignSelf: 'center', gap: 10 },
    paperContent: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
    notice: { gap: 10, padding: 12, borderRadius: radii.panel, backgroundColor: colors.inset }
});
