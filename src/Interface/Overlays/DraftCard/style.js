import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    image: { alignSelf: 'center' }
});
