import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    tile: { flexGrow: 1, flexBasis: 136 },
    tilePanel: { alignItems: 'center', gap: 4, padding: 12 },
    result: { paddingHorizontal: 14, paddingVertical: 6 }
});
