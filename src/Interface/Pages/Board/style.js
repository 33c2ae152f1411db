import { StyleSheet } from 'react-native';

import { BAR_HEIGHT_DP, SEAT_GAP_DP } from 'Domain/Gestures/Layout/boardLayout';
import { colors, radii, sizes } from 'res/themes';
import { boardColors } from 'res/themes/board';

/** Positions a view at a Box of the board layout. */
export function getBoxStyle({ x, y, width, height }) {
    return { position: 'absolute', left: x - width / 2, top: y - height / 2, width, height };
}

export function getFrameStyle(frame) {
    return { ...getBoxStyle(frame), transform: [{ rotate: `${frame.rotation}deg` }] };
}

export function getCircleStyle({ x, y }, radius) {
    return { ...getBoxStyle({ x, y, width: 2 * radius, height: 2 * radius }), borderRadius: radius };
}

export default StyleSheet.create({
    page: { flex: 1, overflow: 'hidden' },
    boardArea: { flex: 1, margin: SEAT_GAP_DP },
    centered: { alignItems: 'center', justifyContent: 'center' },
    barSide: {
        position: 'absolute',
        height: BAR_HEIGHT_DP,
        flexDirection: 'row',
        alignItems: 'center',
        pointerEvents: 'box-none'
    },
    leftBarSide: { left: 0 },
    rightBarSide: { right: 0, justifyContent: 'flex-end' },
    guideButton: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center'
    },
    guideButtonFace: { padding: 7, borderRadius: radii.pill, backgroundColor: colors.surface },
    panel: {
        flex: 1,
        borderRadius: radii.seat,
        backgroundColor: colors.inset,
        boxShadow: `0 0 24px ${boardColors.panelShadow}`
    },
    panelBorder: { position: 'absolute', inset: 0, borderRadius: radii.seat, borderWidth: 2 }
});
