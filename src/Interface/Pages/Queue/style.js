import { StyleSheet } from 'react-native';

import { CARD_ASPECT_RATIO } from 'Constants/cards';
import { applyOpacity, colors, radii, sizes } from 'res/themes';

export const THUMBNAIL_WIDTH = 42;

export default StyleSheet.create({
    listContent: { paddingHorizontal: sizes.pagePadding, paddingBottom: 12 },

    summary: { gap: 14, marginBottom: 16 },
    summaryRow: { flexDirection: 'row', alignItems: 'flex-end', gap: 12, marginBottom: -10 },
    counts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
    remainingCount: { fontSize: 56 },
    badge: { marginBottom: 8, paddingHorizontal: 13, paddingVertical: 5, borderRadius: radii.pill, borderWidth: 1 },

    row: { flexDirection: 'row', alignItems: 'center', gap: 0, marginBottom: 10, padding: 0 },
    printingRow: { borderColor: colors.highlight },
    draggedRow: { borderColor: colors.link, boxShadow: `0 8px 24px ${applyOpacity(colors.black, 0.6)}` },
    rowLabel: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 12, paddingVertical: 10 },
    rowAccessory: { width: sizes.touchTarget, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
    jobTexts: { flex: 1 },
    iconThumbnail: {
        width: THUMBNAIL_WIDTH,
        height: THUMBNAIL_WIDTH / CARD_ASPECT_RATIO,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 4,
        backgroundColor: colors.border
    },

    doneSection: { marginTop: 8 },
    doneRow: { marginBottom: 0, paddingRight: 4, backgroundColor: colors.inset }
});
