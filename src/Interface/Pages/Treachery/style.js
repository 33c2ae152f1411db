import { StyleSheet } from 'react-native';

import { colors } from 'res/themes';

export default StyleSheet.create({
    seats: { gap: 10 },
    seat: { gap: 8, paddingHorizontal: 14, paddingVertical: 12 },
    nextSeat: { borderColor: colors.highlight },
    seatHeading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    seatTexts: { flex: 1 }
});
