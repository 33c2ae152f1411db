import { StyleSheet } from 'react-native';

import { seatArtScrim } from 'res/themes/cards';

export default StyleSheet.create({
    layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    scrim: { position: 'absolute', inset: 0, borderWidth: 3, backgroundColor: seatArtScrim }
});
