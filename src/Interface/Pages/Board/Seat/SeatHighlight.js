import { View } from 'react-native';

import styles from './style';
import { useManagerState } from 'App/AppContext';
import { hasPanel } from 'Domain/Gestures/strips';

function isHalfPressed(pointers, seatIndex, sign) {
    return pointers.some(
        (pointer) =>
            ['press', 'hold'].includes(pointer.phase) &&
            pointer.seatIndex === seatIndex &&
            pointer.control.sign === sign
    );
}

function isDragEndpoint({ pointers, strips }, seatIndex) {
    return (
        strips.some((strip) => strip.isAttack && strip.stat.sourceIndex === seatIndex) ||
        pointers.some(
            (pointer) => pointer.phase === 'drag' && [pointer.sourceIndex, pointer.targetIndex].includes(seatIndex)
        )
    );
}

function hasStroke(pointers, seatIndex) {
    return pointers.some((pointer) => pointer.phase === 'stroke' && pointer.seatIndex === seatIndex);
}

/** Tints a pressed half or a covered seat. The border marks the monarch, the first player and both ends of a drag. */
export function SeatHighlight({ seatLayout: { seatIndex, coveringSeatIndexes }, isMonarch }) {
    const isTopPressed = useManagerState('board', ({ pointers }) => isHalfPressed(pointers, seatIndex, 1));
    const isBottomPressed = useManagerState('board', ({ pointers }) => isHalfPressed(pointers, seatIndex, -1));
    const isInDrag = useManagerState('board', (state) => isDragEndpoint(state, seatIndex));
    const isUnderTrail = useManagerState('board', ({ pointers }) => hasStroke(pointers, seatIndex));
    const isUnderPanel = useManagerState('board', (state) => hasPanel(state, coveringSeatIndexes));
    const isFirstPlayer = useManagerState(
        'game',
        ({ captions }) =>
            captions[seatIndex]?.event.kind === 'setFirstPlayer' && captions[seatIndex].actionType !== 'undo'
    );

    return (
        <View style={[styles.highlightLayer, isUnderTrail && styles.trailScrim, isUnderPanel && styles.panelScrim]}>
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
