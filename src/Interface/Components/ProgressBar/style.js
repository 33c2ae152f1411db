import { StyleSheet } from 'react-native';

import { colors, radii } from 'res/themes';

export default StyleSheet.create({
    track: {
        height: 6,
        alignSelf: 'stretch',
        overflow: 'hidden',
        borderRadius: radii.pill,
        backgroundColor: colors.border
    },
    fill: { height: '100%', overflow: 'hidden', backgroundColor: colors.highlight }
});
