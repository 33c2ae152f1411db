import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    progressRow: { paddingBottom: 10, gap: 4 },
    progressHeader: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    progressTitle: { flex: 1 },
    progressCaption: { marginTop: 4 },
    cancelButton: { paddingHorizontal: 0 }
});
