import { StyleSheet } from 'react-native';

import { colors, fonts, radii } from 'res/themes';
import { boardColors } from 'res/themes/board';

export default StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: 7, paddingHorizontal: 6 },
    title: { flex: 1, top: 0, fontFamily: fonts.semiBold },
    lifePreview: { flexDirection: 'row', alignItems: 'center' },
    lane: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radii.panel + 2,
        backgroundColor: boardColors.idleLane
    },
    laneLabel: { paddingLeft: 4, textAlign: 'center' },
    laneHint: { flex: 1, top: 0, fontFamily: fonts.regular, textAlign: 'center' },
    clearLabel: { top: 0, marginLeft: 8, fontFamily: fonts.semiBold },
    scaleViewport: { flex: 1, alignSelf: 'stretch', overflow: 'hidden' },
    scale: { flex: 1 },
    cell: { position: 'absolute', top: 4, bottom: 4, alignItems: 'center', justifyContent: 'center' },
    selectedCell: { borderRadius: radii.panel - 3, backgroundColor: colors.white }
});
