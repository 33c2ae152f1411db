import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    container: { alignSelf: 'stretch', gap: 8 },
    row: { flexDirection: 'row', gap: 6 },
    cell: { flex: 1 }
});
