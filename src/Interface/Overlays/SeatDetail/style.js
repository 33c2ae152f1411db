import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    leading: { width: 28, alignItems: 'center' },
    column: { flex: 1 }
});
