import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from 'res/themes';

export const SIDE_GAP = 10;

const MAX_CONTENT_WIDTH = 1080;

export default StyleSheet.create({
    fill: { flex: 1 },
    shrinking: { flexShrink: 1 },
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
    turnedImage: { transform: [{ rotate: '90deg' }] },
    face: { gap: 8, paddingVertical: 12 },
    faceHeading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 12
    },
    stats: {
        alignSelf: 'flex-end',
        paddingHorizontal: 12,
        paddingVertical: 4,
        borderRadius: radii.button,
        borderWidth: 1,
        borderColor: colors.selected,
        backgroundColor: colors.inset
    },
    strip: { gap: 12, paddingBottom: 4 }
});
