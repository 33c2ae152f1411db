import { StyleSheet } from 'react-native';

import { colors } from 'res/themes';

export default StyleSheet.create({
    card: { overflow: 'hidden', backgroundColor: colors.black, pointerEvents: 'none' }
});
