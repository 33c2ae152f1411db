import { StyleSheet } from 'react-native';

import { colors, radii } from 'res/themes';

export default StyleSheet.create({
    imageArea: { flex: 1, minHeight: 240, alignItems: 'center', justifyContent: 'center' },
    image: { position: 'absolute', borderRadius: radii.panel, borderWidth: 1, borderColor: colors.selected }
});
