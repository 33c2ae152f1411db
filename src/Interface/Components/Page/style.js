import { StyleSheet } from 'react-native';

import { colors, sizes } from 'res/themes';

export default StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    boundedColumn: { width: '100%', maxWidth: sizes.maxTextWidth, alignSelf: 'center' },
    header: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 14 },
    title: { flex: 1, marginLeft: 2 },
    content: { flexGrow: 1, gap: 18, paddingHorizontal: sizes.pagePadding, paddingBottom: sizes.pagePadding },
    footer: { gap: 12, paddingHorizontal: sizes.pagePadding, paddingVertical: 12 }
});
