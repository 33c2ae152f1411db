import { getDistance } from './geometry';
import { dialPhase } from './Pointers/dial';
import { microphonePhase } from './Pointers/microphone';
import { getGroupTime, matchMultiFingerGesture } from './Pointers/multiFinger';
import { holdPhase, pressPhase } from './Pointers/press';
import { slidePhase } from './Pointers/slide';
import { startPointer } from './Pointers/startPointer';
import { dragPhase, strokePhase } from './Pointers/stroke';

const TAP_TOLERANCE_DP = 10;

/** Each phase's optional handlers: `onMove`, `onUp`, `onCancel` and `onDeadline`. A handler returns a Transition. */
const PHASES = {
    press: pressPhase,
    hold: holdPhase,
    stroke: strokePhase,
    drag: dragPhase,
    slide: slidePhase,
    dial: dialPhase,
    microphone: microphonePhase,
    // An inert pointer has no action of its own, but can join a multi-finger gesture. A consumed pointer cannot.
    inert: {},
    consumed: {}
};

export const INITIAL_POINTER_STATE = { pointers: [], strips: [] };

function findPointer({ pointers }, pointerId) {
    return pointers.find(({ id }) => id === pointerId);
}

function applyTransition(state, pointerId, { pointer: changes, strips = state.strips, gestures = [] }) {
    return {
        pointers: state.pointers.map((pointer) => (pointer.id === pointerId ? { ...pointer, ...changes } : pointer)),
        strips,
        gestures: [...state.gestures, ...gestures]
    };
}

function runHandler(state, pointerId, handlerName, context) {
    const pointer = findPointer(state, pointerId);
    const handler = PHASES[pointer.phase][handlerName];
    return handler ? applyTransition(state, pointerId, handler(pointer, { ...context, ...state })) : state;
}

function removePointer(state, pointerId, handlerName, context) {
    if (!findPointer(state, pointerId)) return state;
    const nextState = runHandler(state, pointerId, handlerName, context);
    return { ...nextState, pointers: nextState.pointers.filter(({ id }) => id !== pointerId) };
}

/** A recognized multi-finger gesture cancels the one-finger actions of its pointers. */
function applyMultiFingerGesture(state, pointerId, context) {
    const match = matchMultiFingerGesture(state.pointers, findPointer(state, pointerId), context.time);
    if (!match) return state;
    let nextState = state;
    for (const { id } of match.group) {
        nextState = runHandler(nextState, id, 'onCancel', context);
        nextState = applyTransition(nextState, id, { pointer: { phase: 'consumed', deadline: null } });
    }
    return applyTransition(nextState, pointerId, { gestures: match.gestures });
}

function reduceDown(previousState, { pointerId, point, time }, context) {
    // The system reuses pointer ids, so a pointer whose release never arrived is cancelled here.
    const state = removePointer(previousState, pointerId, 'onCancel', context);
    const pointer = {
        id: pointerId,
        startPoint: point,
        point,
        startTime: time,
        groupTime: getGroupTime(state.pointers, time),
        hasMoved: false,
        sourceIndex: null,
        deadline: null
    };
    const transition = startPointer(pointer, { ...context, ...state });
    return applyTransition({ ...state, pointers: [...state.pointers, pointer] }, pointerId, transition);
}

function reduceMove(state, { pointerId, point }, context) {
    const pointer = findPointer(state, pointerId);
    if (!pointer || getDistance(pointer.point, point) === 0) return state;
    const hasMoved = pointer.hasMoved || getDistance(pointer.startPoint, point) > TAP_TOLERANCE_DP;
    const movedState = applyTransition(state, pointerId, { pointer: { point, hasMoved } });
    return runHandler(applyMultiFingerGesture(movedState, pointerId, context), pointerId, 'onMove', context);
}

function reduceUp(state, event, context) {
    return removePointer(reduceMove(state, event, context), event.pointerId, 'onUp', context);
}

function reduceCancel(state, { pointerId }, context) {
    return removePointer(state, pointerId, 'onCancel', context);
}

function reduceTick(state, { time }, context) {
    let nextState = state;
    for (const { id, deadline } of state.pointers) {
        if (deadline === null || deadline > time) continue;
        nextState = applyTransition(nextState, id, { pointer: { deadline: null } });
        nextState = runHandler(applyMultiFingerGesture(nextState, id, context), id, 'onDeadline', context);
    }
    return nextState;
}

const EVENT_REDUCERS = { down: reduceDown, move: reduceMove, up: reduceUp, cancel: reduceCancel, tick: reduceTick };

/**
 * The board's pointer state machine. The caller sends a 'tick' event at the time that `getNextDeadline` returns.
 *
 * @param {{ type: keyof EVENT_REDUCERS, time: number, pointerId?: number, point?: object }} event
 * @param {{ layout: object, game: object, glyphHelpSeatIndex: number | null }} context
 * @returns {{ pointers: object[], strips: object[], gestures: object[] }} The next state and the recognized gestures.
 */
export function reducePointerEvent({ pointers, strips }, event, context) {
    return EVENT_REDUCERS[event.type]({ pointers, strips, gestures: [] }, event, { ...context, time: event.time });
}

/** Returns the earliest time at which a pointer's timer expires, or null. */
export function getNextDeadline({ pointers }) {
    const deadlines = pointers.map(({ deadline }) => deadline).filter((deadline) => deadline !== null);
    return deadlines.length > 0 ? Math.min(...deadlines) : null;
}
