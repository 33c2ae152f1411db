import { StyleSheet } from 'react-native';

import { sizes } from 'res/themes';

export default StyleSheet.create({
    search: { paddingHorizontal: sizes.pagePadding },
    chips: { gap: 8, paddingHorizontal: sizes.pagePadding, paddingVertical: 8 },
    notice: { paddingBottom: 12 },
    dealSettings: { paddingBottom: 6 },
    dealMode: { gap: 6 },
    inlineSettings: { flexDirection: 'row', justifyContent: 'space-between', gap: 32, paddingBottom: 16 },
    inlineSetting: { flex: 1, maxWidth: 360 },
    resultCount: { paddingBottom: 10 }
});
