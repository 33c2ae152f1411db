import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: 24 }
});
