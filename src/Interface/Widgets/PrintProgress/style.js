import { StyleSheet } from 'react-native';

import { sizes } from 'res/themes';

export default StyleSheet.create({
    container: { gap: 4 },
    statusRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
    message: { flexGrow: 1, flexShrink: 1 },
    action: { minHeight: sizes.touchTarget, justifyContent: 'center' }
});
