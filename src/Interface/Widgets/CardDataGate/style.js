import { StyleSheet } from 'react-native';

import { applyOpacity, colors, sizes } from 'res/themes';

export default StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: sizes.pagePadding, paddingBottom: 12 },
    fan: { alignSelf: 'stretch', alignItems: 'center', paddingBottom: 24 },
    backCard: { position: 'absolute', opacity: 0.7 },
    frontCard: { boxShadow: `0 0 48px ${applyOpacity(colors.accentStart, 0.3)}` },
    progress: { marginTop: 18 },
    button: { width: '100%', maxWidth: 420, alignSelf: 'center' }
});
