import { StyleSheet } from 'react-native';

import { applyOpacity, colors, sizes } from 'res/themes';

export default StyleSheet.create({
    scrim: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 36,
        backgroundColor: applyOpacity(colors.background, 0.98)
    },
    caption: { fontSize: 36 },
    oppositeCaption: { transform: [{ rotate: '180deg' }] },
    buttons: {
        position: 'absolute',
        width: '100%',
        maxWidth: 440,
        paddingHorizontal: sizes.pagePadding,
        paddingBottom: 16
    }
});
