import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    measurement: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: 20 },
    field: { gap: 6, alignItems: 'center' }
});
