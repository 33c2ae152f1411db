import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    notice: { paddingBottom: 12 },
    dealSettings: { paddingBottom: 6 },
    dealMode: { gap: 6 },
    inlineSettings: { flexDirection: 'row', justifyContent: 'space-between', gap: 32, paddingBottom: 16 },
    inlineSetting: { flex: 1, maxWidth: 360 }
});
