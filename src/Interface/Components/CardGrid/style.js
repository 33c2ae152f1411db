import { StyleSheet } from 'react-native';

import { sizes } from 'res/themes';

export const COLUMN_GAP = 12;

export default StyleSheet.create({
    container: { flex: 1 },
    content: { paddingHorizontal: sizes.pagePadding - COLUMN_GAP / 2, paddingBottom: 8 },
    fullRow: { paddingHorizontal: COLUMN_GAP / 2 },
    cell: { paddingHorizontal: COLUMN_GAP / 2, paddingBottom: 14 }
});
