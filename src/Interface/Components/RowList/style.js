import { StyleSheet } from 'react-native';

import { colors, sizes } from 'res/themes';

export default StyleSheet.create({
    content: { paddingHorizontal: sizes.pagePadding, paddingBottom: 8 },
    separator: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border }
});
