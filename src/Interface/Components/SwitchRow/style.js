import { StyleSheet } from 'react-native';

import { colors, radii } from 'res/themes';

const THUMB_SIZE = 22;
const TRACK_PADDING = 3;
export const THUMB_TRAVEL = 20;

export default StyleSheet.create({
    track: {
        width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
        padding: TRACK_PADDING,
        borderRadius: radii.pill,
        backgroundColor: colors.selected
    },
    activeTrack: { backgroundColor: colors.accentStart },
    thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill, backgroundColor: colors.white }
});
