import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    step: { gap: 10 }
});
