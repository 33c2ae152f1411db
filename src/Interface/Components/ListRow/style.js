import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    row: { minHeight: 46, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
    texts: { flex: 1 },
    value: { maxWidth: '40%', textAlign: 'right' }
});
