import { StyleSheet } from 'react-native';

import { sizes } from 'res/themes';

export const SIDE_GAP = 10;

const MAX_CONTENT_WIDTH = 1080;

export default StyleSheet.create({
    fill: { flex: 1 },
    content: {
        width: '100%',
        maxWidth: MAX_CONTENT_WIDTH,
        alignSelf: 'center',
        gap: 16,
        paddingHorizontal: sizes.pagePadding,
        paddingBottom: 16
    },
    columns: { flexDirection: 'row', alignItems: 'flex-start', gap: 28 },
    stack: { gap: 16 },
    pictureColumn: { gap: 12 },
    picture: { gap: 10 },
    sides: { flexDirection: 'row', alignSelf: 'center', gap: SIDE_GAP },
    side: { alignItems: 'center', justifyContent: 'center' },
    rotatedImage: { transform: [{ rotate: '90deg' }] },
    strip: { gap: 12, paddingBottom: 4 }
});
