import { StyleSheet } from 'react-native';

import { fonts } from 'res/themes';

export default StyleSheet.create({
    title: { fontFamily: fonts.semiBold, fontSize: 24, lineHeight: 34 },
    heading: { fontFamily: fonts.semiBold, fontSize: 19, lineHeight: 27 },
    body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
    strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 23 },
    caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
    captionStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
    label: {
        fontFamily: fonts.numeralBold,
        fontSize: 14,
        lineHeight: 20,
        letterSpacing: 1.3,
        textTransform: 'uppercase'
    },
    numeral: { fontFamily: fonts.numeralBold, fontSize: 20, fontVariant: ['tabular-nums'], includeFontPadding: false },
    centered: { textAlign: 'center' }
});
