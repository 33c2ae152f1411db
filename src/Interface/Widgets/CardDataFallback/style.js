import { StyleSheet } from 'react-native';

import { sizes } from 'res/themes';

export default StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: sizes.pagePadding },
    progress: { alignSelf: 'stretch', marginTop: 16 }
});
