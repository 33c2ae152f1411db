import { StyleSheet } from 'react-native';

import { colors, radii } from 'res/themes';
import { boardColors } from 'res/themes/board';

export default StyleSheet.create({
    seat: { overflow: 'hidden', borderRadius: radii.seat },
    highlightLayer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    trailScrim: { backgroundColor: boardColors.trailScrim },
    panelScrim: { backgroundColor: boardColors.panelScrim },
    border: {
        position: 'absolute',
        inset: 0,
        borderRadius: radii.seat,
        borderWidth: 1,
        borderColor: boardColors.seatBorder
    },
    monarchBorder: { borderWidth: 3, borderColor: colors.warning },
    firstPlayerBorder: {
        borderWidth: 4,
        borderColor: colors.highlight,
        boxShadow: `inset 0 0 28px ${colors.highlight}`
    },
    dragBorder: { borderWidth: 3, borderColor: colors.white },
    pressedHalf: { position: 'absolute', width: '100%', height: '50%', backgroundColor: boardColors.pressedHalf },
    topHalf: { top: 0 },
    bottomHalf: { bottom: 0 },
    underline: { position: 'absolute', top: '105%', height: '5%', borderRadius: radii.pill },
    caption: {
        maxWidth: '100%',
        height: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 8,
        borderRadius: radii.pill,
        backgroundColor: boardColors.chip
    },
    captionText: { flexShrink: 1 },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: boardColors.chip
    },
    lethalChip: { backgroundColor: colors.danger },
    overflowChip: { borderWidth: 1, borderColor: colors.accentStart },
    chipIcon: { alignItems: 'center' },
    chipValue: { flexGrow: 1, textAlign: 'center' }
});
