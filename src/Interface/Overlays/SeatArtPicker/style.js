import { StyleSheet } from 'react-native';

import { colors, radii } from 'res/themes';

export default StyleSheet.create({
    seats: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 10 },
    seat: {
        width: '48.5%',
        height: 84,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radii.panel
    },
    life: { fontSize: 42 },
    seatNumber: { position: 'absolute', top: 8, left: 8 },
    checkMark: {
        position: 'absolute',
        top: 8,
        right: 8,
        padding: 3,
        borderRadius: radii.pill,
        backgroundColor: colors.highlight
    }
});
