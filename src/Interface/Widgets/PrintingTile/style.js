import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    outline: { position: 'absolute', inset: 0, borderWidth: 2.5, borderRadius: 6 },
    title: { marginTop: 7, lineHeight: 18 },
    caption: { fontSize: 13, lineHeight: 17 }
});
