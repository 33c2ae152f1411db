import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    board: { flex: 1, alignItems: 'flex-end', justifyContent: 'center' }
});
