import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from 'res/themes';

export default StyleSheet.create({
    emptyArea: { flex: 1, paddingHorizontal: sizes.pagePadding },
    name: { marginTop: 7 },
    tileActions: { flexDirection: 'row', gap: 8, marginVertical: 6 },
    tileButton: { borderRadius: radii.button, backgroundColor: colors.surface },
    printButton: { flex: 1, gap: 8, paddingHorizontal: 4 },
    buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
    footerButton: { flexGrow: 1 }
});
