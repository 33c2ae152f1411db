import { StyleSheet } from 'react-native';

import { sizes } from 'res/themes';

export default StyleSheet.create({
    container: { gap: 8, paddingBottom: 8 },
    field: { paddingHorizontal: sizes.pagePadding },
    chips: { gap: 8, paddingHorizontal: sizes.pagePadding }
});
