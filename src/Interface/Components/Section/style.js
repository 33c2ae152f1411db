import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    section: { gap: 8 }
});
