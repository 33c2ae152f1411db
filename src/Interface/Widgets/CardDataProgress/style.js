import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    container: { alignSelf: 'stretch', gap: 8 },
    captions: { flexDirection: 'row', gap: 8 },
    status: { flex: 1 }
});
