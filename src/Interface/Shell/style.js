import { StyleSheet } from 'react-native';

import { colors, sizes } from 'res/themes';

export default StyleSheet.create({
    layer: { flex: 1, backgroundColor: colors.background },
    crashContent: { flexGrow: 1, padding: sizes.pagePadding },
    noticeArea: {
        position: 'absolute',
        left: 16,
        right: 16,
        alignItems: 'center',
        paddingTop: sizes.header,
        pointerEvents: 'box-none'
    },
    notice: { width: '100%', maxWidth: 480 }
});
