import { StyleSheet } from 'react-native';

import { applyOpacity, fonts, radii, sizes } from 'res/themes';
import { payphoneColors } from 'res/themes/payphone';

const { rim, engraving, recess, shadow, grilleHole, screen, phosphor, alert } = payphoneColors;

const RECESS_GAP = 9;
const SLOT_HEIGHT = 12;
const KEY_TRAVEL = 3;

export default StyleSheet.create({
    content: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 20,
        paddingBottom: 14
    },
    housing: {
        flexGrow: 1,
        width: '100%',
        maxWidth: 440,
        minHeight: 510,
        maxHeight: 720,
        gap: 8,
        padding: 12,
        paddingTop: 8,
        borderRadius: 22,
        borderWidth: 2,
        borderColor: rim,
        overflow: 'hidden'
    },
    wideHousing: { maxWidth: 900, gap: 12, padding: 20, paddingTop: 12 },
    brandRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    brand: { color: engraving, letterSpacing: 3 },
    screw: {
        width: 12,
        height: 12,
        justifyContent: 'center',
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: grilleHole,
        backgroundColor: rim,
        transform: [{ rotate: '-35deg' }]
    },
    screwSlot: { height: 2, backgroundColor: grilleHole },
    columns: { flex: 1, flexDirection: 'row', gap: 20 },
    column: { flex: 1, gap: 12 },
    recess: {
        flex: 1,
        gap: RECESS_GAP,
        padding: 10,
        paddingBottom: 10 + KEY_TRAVEL,
        borderRadius: 12,
        backgroundColor: recess,
        boxShadow: `inset 0 2px 6px ${shadow}, 0 1px 0 ${rim}`
    },

    display: {
        paddingHorizontal: 12,
        paddingVertical: 4,
        borderRadius: radii.button,
        borderWidth: 3,
        borderColor: recess,
        backgroundColor: screen,
        boxShadow: `inset 0 0 18px ${shadow}, 0 1px 0 ${rim}`
    },
    displayRow: { minHeight: 38, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    displayText: {
        flexShrink: 1,
        fontFamily: fonts.display,
        fontSize: 23,
        lineHeight: 24,
        includeFontPadding: false,
        textTransform: 'uppercase',
        color: phosphor,
        textShadowColor: applyOpacity(phosphor, 0.7),
        // iOS draws no shadow without an offset.
        textShadowOffset: { width: 0, height: 0 },
        textShadowRadius: 8
    },
    digits: { fontSize: 52, lineHeight: 52, marginBottom: -8 },
    longMessage: { fontSize: 19, lineHeight: 19 },
    alertMessage: { color: alert, textShadowColor: applyOpacity(alert, 0.7) },

    keyRow: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', justifyContent: 'center', gap: RECESS_GAP },
    key: { flex: 1, borderRadius: radii.button, boxShadow: `0 ${KEY_TRAVEL}px 0 ${shadow}` },
    zeroKey: { maxWidth: '49%' },
    depressedKey: { boxShadow: `0 0 0 ${shadow}`, transform: [{ translateY: KEY_TRAVEL - 1 }] },
    selectedKey: { boxShadow: `0 0 14px ${applyOpacity(phosphor, 0.6)}` },
    keyFace: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.button,
        overflow: 'hidden'
    },
    keyLabel: { fontSize: 28, color: engraving },

    handset: { marginBottom: 4, borderRadius: radii.pill, boxShadow: `0 5px 0 ${applyOpacity(shadow, 0.45)}` },
    handsetFace: {
        minHeight: 64,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingHorizontal: 12,
        borderRadius: radii.pill,
        overflow: 'hidden'
    },
    handsetGrip: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10 },
    handsetLabel: { flexShrink: 1 },

    slot: {
        height: SLOT_HEIGHT,
        borderRadius: radii.pill,
        borderWidth: 2,
        borderColor: grilleHole,
        backgroundColor: shadow
    },
    // The area starts in the middle of the slot and clips the card there.
    cardArea: {
        flex: 1,
        alignItems: 'center',
        marginTop: -(RECESS_GAP + SLOT_HEIGHT / 2),
        marginHorizontal: 10,
        overflow: 'hidden'
    },
    creatureCard: { position: 'absolute', top: 0, alignSelf: 'center' },
    emptyTray: { flex: 1, maxWidth: 260, alignItems: 'center', justifyContent: 'center', gap: 10 },
    progress: { marginHorizontal: 10 }
});
