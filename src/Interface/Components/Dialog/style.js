import { StyleSheet } from 'react-native';

import { colors } from 'res/themes';

export default StyleSheet.create({
    scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.scrim },
    container: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        marginHorizontal: 16,
        pointerEvents: 'box-none'
    },
    panel: { width: '100%', maxWidth: 440, flexShrink: 1, padding: 0, gap: 0 },
    content: { gap: 16, padding: 20 },
    contentAboveFooter: { paddingBottom: 8 },
    footer: { padding: 20, paddingTop: 12 }
});
