import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    image: { alignSelf: 'center' },
    typeRow: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 4 },
    typeLine: { flex: 1 }
});
