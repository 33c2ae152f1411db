import { StyleSheet } from 'react-native';

import { applyOpacity, colors, radii } from 'res/themes';
import { MANA_FONT } from 'res/themes/prints';

const DIE_SIZE = 58;

export default StyleSheet.create({
    status: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    statusTexts: { flex: 1 },
    newTurnButton: { paddingHorizontal: 0 },
    die: {
        width: DIE_SIZE,
        height: DIE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: 14
    },
    dieFace: {
        position: 'absolute',
        inset: 3,
        borderRadius: radii.pill,
        backgroundColor: applyOpacity(colors.white, 0.35)
    },
    dieSymbol: { fontFamily: MANA_FONT, fontSize: DIE_SIZE * 0.6, lineHeight: DIE_SIZE, includeFontPadding: false },
    idleSymbol: { opacity: 0.2 }
});
