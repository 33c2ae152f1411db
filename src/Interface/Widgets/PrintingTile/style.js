import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    outline: { position: 'absolute', inset: 0, borderWidth: 2.5, borderRadius: 6 }
});
