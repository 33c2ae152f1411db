import { StyleSheet } from 'react-native';

import { MANA_FONT } from 'res/themes/prints';

export const DIE_SIZE = 72;

export default StyleSheet.create({
    status: { flexDirection: 'row', alignItems: 'center', gap: 8, marginLeft: -6, marginVertical: -6 },
    statusTexts: { flex: 1 },
    newTurnButton: { paddingHorizontal: 0 },
    die: { alignItems: 'center', justifyContent: 'center' },
    dieSymbol: {
        position: 'absolute',
        fontFamily: MANA_FONT,
        fontSize: DIE_SIZE * 0.44,
        lineHeight: DIE_SIZE,
        includeFontPadding: false
    }
});
