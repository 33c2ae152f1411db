import { StyleSheet } from 'react-native';

import { fonts, radii } from 'res/themes';
import { MANA_FONT } from 'res/themes/prints';

export default StyleSheet.create({
    symbol: { flexDirection: 'row', marginHorizontal: 1 },
    circle: { borderRadius: radii.pill, overflow: 'hidden' },
    part: { alignItems: 'center', justifyContent: 'center' },
    icon: { position: 'absolute', fontFamily: MANA_FONT, includeFontPadding: false },
    code: { position: 'absolute', fontFamily: fonts.numeralBold, includeFontPadding: false }
});
