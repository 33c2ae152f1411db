import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    identity: { alignItems: 'center' },
    creditText: { marginTop: 12 }
});
