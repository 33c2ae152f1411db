import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    name: { marginTop: 7, lineHeight: 18 },
    caption: { fontSize: 13, lineHeight: 17 }
});
