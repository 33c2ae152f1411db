import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    progressRow: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 12 },
    progressLabel: { flex: 1 }
});
