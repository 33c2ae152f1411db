import { StyleSheet } from 'react-native';

import { colors, radii } from 'res/themes';

export default StyleSheet.create({
    badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
    underline: { position: 'absolute', bottom: '14%', width: '36%', height: 1.5, backgroundColor: colors.textOnAccent }
});
