import { StyleSheet } from 'react-native';

import { sizes } from 'res/themes';

export const THUMBNAIL_WIDTH = 40;

export default StyleSheet.create({
    fill: { flex: 1 },
    sort: { paddingHorizontal: sizes.pagePadding, paddingBottom: 8 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 7 },
    line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    manaCost: { maxWidth: '42%', textAlign: 'right' }
});
