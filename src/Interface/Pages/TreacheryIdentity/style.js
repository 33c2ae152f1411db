import { StyleSheet } from 'react-native';

import { colors, radii } from 'res/themes';

export default StyleSheet.create({
    card: {
        width: '100%',
        maxWidth: 400,
        minHeight: 340,
        alignSelf: 'center',
        marginVertical: 'auto',
        padding: 20,
        borderRadius: radii.seat
    },
    heading: { flexDirection: 'row', alignItems: 'center', gap: 14 },
    headingTexts: { flex: 1 },
    goal: { marginTop: 'auto', paddingTop: 12, borderTopWidth: 1, borderColor: colors.border },
    holdButton: {
        minHeight: 64,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 10,
        overflow: 'hidden',
        borderRadius: radii.button
    },
    pressedHoldButton: { opacity: 0.7 }
});
