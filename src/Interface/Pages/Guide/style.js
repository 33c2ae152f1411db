import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    tile: { flexGrow: 1, flexBasis: 136 },
    tilePanel: { flexGrow: 1, gap: 10, padding: 14 }
});
