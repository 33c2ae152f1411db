import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 }
});
