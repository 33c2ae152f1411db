import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from 'res/themes';

export default StyleSheet.create({
    fill: { flex: 1 },
    statusRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    deckContent: { flexGrow: 1, paddingHorizontal: sizes.pagePadding },
    deck: { marginBottom: 16 },
    cardBack: {
        position: 'absolute',
        inset: 0,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radii.panel,
        borderWidth: 2,
        borderColor: colors.background
    },
    scheme: { gap: 0, paddingVertical: 4 },
    schemeRow: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
    schemeText: { gap: 8, paddingBottom: 10 }
});
