import { StyleSheet } from 'react-native';

import { sizes } from 'res/themes';

export default StyleSheet.create({
    container: { gap: 4 },
    statusRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    message: { flex: 1 },
    action: { minHeight: sizes.touchTarget, justifyContent: 'center' }
});
