import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    fill: { flex: 1 },
    statusRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    scheme: { gap: 0, paddingVertical: 4 },
    schemeRow: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
    schemeText: { gap: 8, paddingBottom: 10 }
});
