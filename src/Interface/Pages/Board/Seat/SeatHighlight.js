import { View } from 'react-native';

import styles from './style';
import { useManagerState } from 'App/AppContext';

function isHalfPressed(pointers, seatIndex, sign) {
    return pointers.some(
        (pointer) =>
            ['press', 'hold'].includes(pointer.phase) &&
            pointer.seatIndex === seatIndex &&
            pointer.control.sign === sign
    );
}

function isDragEndpoint(pointers, seatIndex) {
    return pointers.some(
        (pointer) => pointer.phase === 'drag' && [pointer.seatIndex, pointer.targetIndex].includes(seatIndex)
    );
}

/** Returns whether a trail, a strip or the glyph help is drawn over the seat. */
function isCovered({ pointers, strips, glyphHelpSeatIndex }, seatIndex) {
    return (
        glyphHelpSeatIndex === seatIndex ||
        strips.some((strip) => strip.seatIndex === seatIndex) ||
        pointers.some((pointer) => pointer.phase === 'stroke' && pointer.seatIndex === seatIndex)
    );
}

/** Tints a pressed half or a covered seat. The border marks the monarch, the first player and both ends of a drag. */
export function SeatHighlight({ seatIndex, isMonarch }) {
    const isTopPressed = useManagerState('board', ({ pointers }) => isHalfPressed(pointers, seatIndex, 1));
    const isBottomPressed = useManagerState('board', ({ pointers }) => isHalfPressed(pointers, seatIndex, -1));
    const isInDrag = useManagerState('board', ({ pointers }) => isDragEndpoint(pointers, seatIndex));
    const isDimmed = useManagerState('board', (state) => isCovered(state, seatIndex));
    const isFirstPlayer = useManagerState(
        'game',
        ({ captions }) =>
            captions[seatIndex]?.event.kind === 'setFirstPlayer' && captions[seatIndex].actionType !== 'undo'
    );

    return (
        <View style={[styles.highlightLayer, isDimmed && styles.dimmedLayer]}>
            {isTopPressed && <View style={[styles.pressedHalf, styles.topHalf]} />}
            {isBottomPressed && <View style={[styles.pressedHalf, styles.bottomHalf]} />}
            <View
                style={[
                    styles.border,
                    isMonarch && styles.monarchBorder,
                    isFirstPlayer && styles.firstPlayerBorder,
                    isInDrag && styles.dragBorder
                ]}
            />
        </View>
    );
}
