import { StyleSheet } from 'react-native';

import { colors, sizes } from 'res/themes';

export default StyleSheet.create({
    viewer: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    toolbar: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 14 },
    closeButton: { marginRight: 'auto' },
    viewport: { flex: 1, overflow: 'hidden' },
    zoomLayer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
    credit: { paddingHorizontal: sizes.pagePadding, paddingTop: 8, paddingBottom: 20 }
});
