import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    badge: {
        minWidth: 52,
        height: 44,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 3,
        borderRadius: 12,
        borderWidth: 1
    },
    code: { fontSize: 16, letterSpacing: 0.4 },
    texts: { flex: 1 },
    captions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 }
});
