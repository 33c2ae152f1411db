import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    panel: { paddingVertical: 4, gap: 0 }
});
