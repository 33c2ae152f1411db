import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    texts: { flex: 1 }
});
