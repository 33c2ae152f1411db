import { StyleSheet } from 'react-native';

import { radii } from 'res/themes';

export default StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    picture: { width: 66, height: 48, borderRadius: radii.button },
    texts: { flex: 1 }
});
