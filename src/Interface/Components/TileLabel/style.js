import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    title: { marginTop: 7, lineHeight: 18 },
    caption: { fontSize: 13, lineHeight: 17 }
});
