import { StyleSheet } from 'react-native';

import { PAGER_PADDING } from './pagerLayout';
import { applyOpacity, colors, radii, sizes } from 'res/themes';

export const DIMMED_OPACITY = 0.3;

const HEART_SIZE = 52;

export default StyleSheet.create({
    fill: { flex: 1 },
    pager: { overflow: 'hidden' },
    slide: { position: 'absolute', top: PAGER_PADDING.top, alignItems: 'center', pointerEvents: 'none' },
    outline: { position: 'absolute', inset: -4, borderWidth: 2.5, borderColor: colors.transparent },
    pinnedOutline: { borderColor: colors.highlight },
    dropOutline: { borderStyle: 'dashed', borderColor: colors.favorite },
    statusBadge: {
        position: 'absolute',
        bottom: -18,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: 12,
        paddingVertical: 4,
        borderRadius: radii.pill,
        backgroundColor: colors.selected
    },
    pinnedBadge: { backgroundColor: colors.highlight },
    favoriteBadge: {
        position: 'absolute',
        top: -8,
        right: -10,
        padding: 8,
        borderRadius: radii.pill,
        backgroundColor: colors.favorite
    },
    dimmed: { opacity: DIMMED_OPACITY },
    overviewCaption: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 6 },
    details: {
        width: '100%',
        maxWidth: sizes.maxTextWidth,
        alignSelf: 'center',
        gap: 8,
        paddingTop: 4,
        paddingHorizontal: sizes.pagePadding
    },
    creditRow: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -12 },
    rulesPanel: { gap: 2, paddingVertical: 10 },
    typeRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    heartRow: { flexDirection: 'row', alignItems: 'center', gap: 14 },
    heartSlot: {
        zIndex: 1,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.favorite,
        backgroundColor: applyOpacity(colors.favorite, 0.16)
    },
    heart: { width: HEART_SIZE, height: HEART_SIZE, alignItems: 'center', justifyContent: 'center' }
});
