import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    text: { paddingTop: 4, paddingBottom: 8 }
});
