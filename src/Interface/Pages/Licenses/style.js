import { StyleSheet } from 'react-native';

import { sizes } from 'res/themes';

export default StyleSheet.create({
    content: { paddingHorizontal: sizes.pagePadding, paddingBottom: sizes.pagePadding },
    sectionTitle: { marginTop: 12 }
});
