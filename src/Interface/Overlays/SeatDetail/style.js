import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    leading: { width: 28, alignItems: 'center' },
    column: { flex: 1 },
    counterGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    counter: { flexBasis: '40%', flexGrow: 1, gap: 4 },
    counterLabel: { flexDirection: 'row', alignItems: 'center', gap: 6 }
});
