import { startStroke } from './stroke';
import { HOLD_DELAY_MS, tapControl } from './tap';
import { getDistance, isInsideBox, toLocalPoint } from '../geometry';
import { TOUCH_TARGET_DP } from '../Layout/boardLayout';
import { computeSeatContentLayout } from '../Layout/seatContentLayout';
import { createLifeEvent } from 'Domain/Game/stats';

const HOLD_INTERVAL_MS = 600;
const HOLD_LIFE_AMOUNT = 10;

/** Returns the nearest chip or seat number within reach of `boardPoint`, and otherwise the seat's half. */
function findControl(seatLayout, seat, boardPoint) {
    const point = toLocalPoint(seatLayout, boardPoint);
    const { seatNumber, overflow, chips } = computeSeatContentLayout(seatLayout, seat);
    const [nearestBox] = [seatNumber, overflow, ...chips]
        .filter((box) => box && isInsideBox(box, point, TOUCH_TARGET_DP))
        .sort((first, second) => getDistance(first, point) - getDistance(second, point));

    if (!nearestBox) return { type: 'life', sign: point.y < seatLayout.height / 2 ? 1 : -1 };
    return nearestBox.stat ? { type: 'chip', stat: nearestBox.stat } : { type: 'seatNumber' };
}

/** A press with `isDismissal` has closed a panel. It cannot tap or hold, but can still become a stroke. */
export function startPress({ point }, seatLayout, { game, time }, isDismissal) {
    const { seatIndex } = seatLayout;
    const control = isDismissal ? { type: 'none' } : findControl(seatLayout, game.seats[seatIndex], point);
    return { pointer: { phase: 'press', seatIndex, control, deadline: time + HOLD_DELAY_MS } };
}

function repeatLifeChange({ seatIndex, control }, { time }) {
    const event = createLifeEvent(seatIndex, control.sign * HOLD_LIFE_AMOUNT);
    return { pointer: { phase: 'hold', deadline: time + HOLD_INTERVAL_MS }, gestures: [{ type: 'lifeHold', event }] };
}

/** Several contacts that land on one seat and stay are a palm or a slow multi-finger gesture. */
function hasConcurrentContact({ id, seatIndex, startTime }, pointers) {
    return pointers.some(
        (other) =>
            other.id !== id && other.seatIndex === seatIndex && Math.abs(other.startTime - startTime) < HOLD_DELAY_MS
    );
}

function startHold(pointer, context) {
    if (hasConcurrentContact(pointer, context.pointers)) return { pointer: { phase: 'inert' } };
    return pointer.control.type === 'life' ? repeatLifeChange(pointer, context) : {};
}

export const pressPhase = {
    onMove: (pointer, context) => (pointer.hasMoved ? startStroke(pointer, context) : {}),
    onDeadline: startHold,
    onUp: tapControl
};

export const holdPhase = {
    onMove: (pointer) => (pointer.hasMoved ? { pointer: { phase: 'consumed', deadline: null } } : {}),
    onDeadline: repeatLifeChange
};
