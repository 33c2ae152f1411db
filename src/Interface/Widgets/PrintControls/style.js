import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    row: { flexDirection: 'row', gap: 12 },
    button: { flex: 1 }
});
