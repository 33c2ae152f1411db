import { startDial } from './dial';
import { startMicrophone } from './microphone';
import { startPress } from './press';
import { startSlide } from './slide';
import { getDepth, getDistance } from '../geometry';
import { SEAT_GAP_DP } from '../Layout/boardLayout';
import { isStripHeld } from '../strips';

const INERT_TRANSITION = { pointer: { phase: 'inert' } };

function startBoardPointer(pointer, context, isDismissal) {
    const { layout, pointers, strips } = context;
    const isPhaseActive = (phase) => pointers.some((activePointer) => activePointer.phase === phase);
    const centerDistance = getDistance(layout.dial, pointer.point);
    if (centerDistance <= layout.dial.microphoneRadius) {
        return isPhaseActive('microphone') ? INERT_TRANSITION : startMicrophone();
    }
    if (centerDistance <= layout.dial.touchRadius) {
        return isPhaseActive('dial') ? INERT_TRANSITION : startDial(pointer, context);
    }
    const seatLayout = layout.seats.find((seat) => getDepth(seat, pointer.point) >= -SEAT_GAP_DP / 2);
    if (!seatLayout || isStripHeld(strips, seatLayout.seatIndex)) return INERT_TRANSITION;
    return startPress(pointer, seatLayout, context, isDismissal);
}

/** Hit-tests a new `pointer` and returns the Transition into its first phase. Landing outside closes idle strips. */
export function startPointer(pointer, context) {
    const { layout, strips, glyphHelpSeatIndex } = context;
    const isOnPanel = (seatIndex) => getDepth(layout.seats[seatIndex].strip, pointer.point) >= 0;

    const touchedStrip = strips.filter((strip) => isOnPanel(strip.seatIndex)).pop();
    if (touchedStrip) {
        return touchedStrip.pointerId === null ? startSlide(pointer, touchedStrip, context) : INERT_TRANSITION;
    }
    const heldStrips = strips.filter((strip) => strip.pointerId !== null);
    if (heldStrips.length < strips.length) return { ...startBoardPointer(pointer, context, true), strips: heldStrips };
    return startBoardPointer(pointer, context, glyphHelpSeatIndex !== null && isOnPanel(glyphHelpSeatIndex));
}
