import { StyleSheet } from 'react-native';

import { applyOpacity, colors, radii, sizes } from 'res/themes';

const PADDING = 12;

export default StyleSheet.create({
    area: {
        position: 'absolute',
        left: 16,
        right: 16,
        alignItems: 'center',
        paddingBottom: 12,
        pointerEvents: 'box-none'
    },
    toast: {
        width: '100%',
        maxWidth: 440,
        borderRadius: radii.panel,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
        boxShadow: `0 6px 28px ${applyOpacity(colors.black, 0.6)}`
    },
    listeningToast: { borderColor: applyOpacity(colors.highlight, 0.6), pointerEvents: 'none' },
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: 14, padding: PADDING },
    texts: { flex: 1, alignSelf: 'center' },
    textsWithActions: { marginBottom: -PADDING },
    headings: { paddingRight: sizes.touchTarget - PADDING, paddingBottom: 2 },
    titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
    title: { flexShrink: 1 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20 },
    action: { minHeight: sizes.touchTarget, justifyContent: 'center' },
    closeButton: { position: 'absolute', top: 0, right: 0 }
});
