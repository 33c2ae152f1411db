import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    examples: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -6 }
});
