import { StyleSheet } from 'react-native';

import { CARD_ASPECT_RATIO } from 'Constants/cards';
import { applyOpacity, colors, fonts } from 'res/themes';

/** Every dimension is proportional to the card's `width`. */
export function createStyles(width) {
    const unit = width / 100;
    const plate = { justifyContent: 'center', backgroundColor: applyOpacity(colors.black, 0.72) };
    return StyleSheet.create({
        card: {
            width,
            height: width / CARD_ASPECT_RATIO,
            padding: 4 * unit,
            borderRadius: 5 * unit,
            overflow: 'hidden',
            backgroundColor: colors.black
        },
        frame: { flex: 1, padding: 3 * unit, borderRadius: 2.5 * unit, overflow: 'hidden' },
        photo: { backgroundColor: colors.white },
        titlePlate: { ...plate, minHeight: 12 * unit, paddingHorizontal: 4 * unit, borderRadius: 8 * unit },
        title: { fontFamily: fonts.numeralBold, fontSize: 4 + 7 * unit, lineHeight: 5 + 9 * unit },
        illustration: { flex: 1, alignItems: 'center', justifyContent: 'center' },
        textPlate: { ...plate, minHeight: 22 * unit, padding: 3.5 * unit, gap: unit, borderRadius: 2.5 * unit },
        typeLine: { fontFamily: fonts.numeralBold, fontSize: 5.5 * unit, lineHeight: 7 * unit },
        rules: { fontFamily: fonts.numeral, fontSize: 5.2 * unit, lineHeight: 6.4 * unit },
        stats: { alignSelf: 'flex-end' }
    });
}
