import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    choice: { gap: 6 }
});
