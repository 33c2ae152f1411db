import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    header: { gap: 8, paddingTop: 4, paddingBottom: 16 }
});
