import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 8 },
    button: { flexGrow: 1, minWidth: '47.5%', maxWidth: '100%' }
});
