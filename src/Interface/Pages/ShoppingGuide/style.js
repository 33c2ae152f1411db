import { StyleSheet } from 'react-native';

import { colors, radii } from 'res/themes';

export default StyleSheet.create({
    cardHeader: { flexDirection: 'row', alignItems: 'center', gap: 14 },
    cardTitles: { flex: 1 },
    transport: { flexDirection: 'row', alignItems: 'center', gap: 5 },
    facts: { flexDirection: 'row', paddingVertical: 10, borderRadius: radii.button, backgroundColor: colors.inset },
    fact: { flex: 1 }
});
