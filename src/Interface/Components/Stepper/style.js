import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from 'res/themes';

export default StyleSheet.create({
    stepper: {
        minHeight: sizes.control,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        borderRadius: radii.button,
        borderWidth: 1,
        borderColor: colors.accentStart
    },
    value: { minWidth: 24 }
});
