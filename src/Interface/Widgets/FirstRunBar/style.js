import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    // The height is fixed because a change of the board's size cancels the touches in progress.
    bar: { height: 48, flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 16, paddingRight: 12 },
    hiddenBar: { opacity: 0, pointerEvents: 'none' },
    hint: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 10 },
    hintText: { flex: 1, lineHeight: 18 }
});
