import { StyleSheet } from 'react-native';

import { fonts, radii } from 'res/themes';
import { MANA_FONT } from 'res/themes/prints';

export default StyleSheet.create({
    // A view inside Text is measured without its margins.
    container: { paddingHorizontal: 1 },
    symbol: { flexDirection: 'row' },
    circle: { borderRadius: radii.pill, overflow: 'hidden' },
    part: { alignItems: 'center', justifyContent: 'center' },
    icon: { position: 'absolute', fontFamily: MANA_FONT, includeFontPadding: false },
    code: { position: 'absolute', fontFamily: fonts.numeralBold, includeFontPadding: false }
});
