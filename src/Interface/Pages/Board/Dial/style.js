import { StyleSheet } from 'react-native';

import { applyOpacity, colors } from 'res/themes';

export default StyleSheet.create({
    cutout: { backgroundColor: colors.background },
    halo: { borderColor: applyOpacity(colors.highlight, 0.22), pointerEvents: 'none' },
    microphone: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    listeningMicrophone: { backgroundColor: colors.highlight }
});
