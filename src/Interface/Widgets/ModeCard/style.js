import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from 'res/themes';

const MIN_DETAILS_WIDTH = 300;
const MAX_SCHEME_CONTAINER_WIDTH = 880;

export default StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: sizes.pagePadding, paddingBottom: 4 },
    centeredContent: { justifyContent: 'center' },
    schemeContainer: { width: '100%', maxWidth: MAX_SCHEME_CONTAINER_WIDTH, alignSelf: 'center' },
    container: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', justifyContent: 'center', gap: 16 },
    imageFrame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radii.panel },
    placeholder: { gap: 12, padding: 16, borderWidth: 1 },
    turnedImage: { transform: [{ rotate: '90deg' }] },
    details: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_DETAILS_WIDTH, gap: 16 },
    heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    headingTexts: { flex: 1 },
    printButton: { borderRadius: radii.button, borderWidth: 1, borderColor: colors.accentStart },
    paragraphs: { gap: 3, marginHorizontal: -8, marginVertical: -4 },
    paragraph: {
        paddingHorizontal: 7,
        paddingVertical: 3,
        borderRadius: radii.button,
        borderWidth: 1,
        borderColor: colors.transparent
    },
    highlightedParagraph: { borderColor: colors.warning, backgroundColor: colors.warningSurface },
    tabletText: { fontSize: 20, lineHeight: 29 }
});
