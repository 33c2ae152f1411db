import { StyleSheet } from 'react-native';

import { sizes } from 'res/themes';

export default StyleSheet.create({
    fill: { flex: 1 },
    estimate: { flexDirection: 'row' },
    estimateValue: { fontSize: 24 },
    packRow: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 6, marginRight: -10 },
    packStatus: { marginRight: 10 },
    progressHeading: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
    progressCount: { fontSize: 44 },
    cover: { flex: 1, paddingHorizontal: sizes.pagePadding },
    gridHeader: { gap: 10, paddingHorizontal: sizes.pagePadding, paddingBottom: 14 },
    turnHeading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    cardTile: { gap: 4 }
});
