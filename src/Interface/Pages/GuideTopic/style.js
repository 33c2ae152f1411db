import { StyleSheet } from 'react-native';

import { DEMO_BOARD } from './demonstrations';

export default StyleSheet.create({
    board: { width: '100%', aspectRatio: DEMO_BOARD.width / DEMO_BOARD.height },
    microphone: { position: 'absolute', width: '100%', height: '100%', alignItems: 'center', justifyContent: 'center' },
    titleRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        columnGap: 8
    },
    glyphGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    glyphPanel: { flexGrow: 1, flexBasis: 148, alignItems: 'center', gap: 0, padding: 10 }
});
