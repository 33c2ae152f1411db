import { StyleSheet } from 'react-native';

import { colors, radii } from 'res/themes';

export default StyleSheet.create({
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
    shrinking: { flexShrink: 1 }
});
