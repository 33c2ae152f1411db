import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    choice: { paddingBottom: 8 }
});
