import { createSlide } from './slide';
import { extendPath, isStraightPath, matchGlyph, matchGlyphInDrag } from './strokePath';
import { HOLD_DELAY_MS, tapControl } from './tap';
import { getDepth, getDistance } from '../geometry';
import { MIN_GLYPH_LENGTH_DP } from '../Glyphs/recognizeGlyph';
import { SEAT_GAP_DP } from '../Layout/boardLayout';
import { addStrip, isStripHeld } from '../strips';
import { createDamageStat } from 'Domain/Game/stats';
import { clampValue } from 'Utils/clampValue';

const TARGET_DEPTH_DP = 24;
const REST_TOLERANCE_DP = 6;
const REST_DURATION_MS = 250;
const MAX_TAP_LENGTH_DP = 20;

function findEnteredSeatIndex(layout, point) {
    return layout.seats.find((seat) => getDepth(seat, point) >= TARGET_DEPTH_DP)?.seatIndex ?? null;
}

/** A target is acquired at TARGET_DEPTH_DP, and kept up to its edge and past the edge of the board. */
function findTargetIndex({ point, targetIndex }, layout) {
    const boardPoint = { x: clampValue(point.x, 0, layout.width), y: clampValue(point.y, 0, layout.height) };
    const isOnTarget = targetIndex !== null && getDepth(layout.seats[targetIndex], boardPoint) >= -SEAT_GAP_DP;
    return isOnTarget ? targetIndex : findEnteredSeatIndex(layout, point);
}

function restartRestTimer(point, targetIndex, time) {
    return { targetIndex, restPoint: point, deadline: targetIndex === null ? null : time + REST_DURATION_MS };
}

function moveStroke(pointer, { layout, time }) {
    const { seatIndex, point } = pointer;
    const path = extendPath(pointer);
    const targetIndex = findEnteredSeatIndex(layout, point);
    if (targetIndex === null || targetIndex === seatIndex || !isStraightPath(path)) return { pointer: path };
    const drag = { phase: 'drag', sourceIndex: seatIndex, ...restartRestTimer(point, targetIndex, time) };
    return { pointer: { ...path, ...drag } };
}

export function startStroke(pointer, context) {
    const stroke = { phase: 'stroke', points: [pointer.startPoint], pathLength: 0, deadline: null };
    return { pointer: { ...stroke, ...moveStroke({ ...pointer, ...stroke }, context).pointer } };
}

function finishStroke(pointer, context) {
    const { seatIndex, points, pathLength, sourceIndex, startTime } = pointer;
    const isSlippedTap = pathLength <= MAX_TAP_LENGTH_DP && context.time - startTime < HOLD_DELAY_MS;
    if (isSlippedTap) return tapControl(pointer, context);
    if (pathLength < MIN_GLYPH_LENGTH_DP) return {};

    const glyphGesture = matchGlyph(points, seatIndex);
    if (glyphGesture) return { gestures: [glyphGesture] };
    const isAbortedDrag = sourceIndex !== null;
    return isAbortedDrag ? {} : { gestures: [{ type: 'unrecognizedGlyph', seatIndex }] };
}

function moveDrag(pointer, { layout, time }) {
    const path = extendPath(pointer);
    const targetIndex = findTargetIndex(pointer, layout);
    if (targetIndex === pointer.sourceIndex) return { pointer: { ...path, phase: 'stroke', deadline: null } };

    const isResting =
        targetIndex === pointer.targetIndex && getDistance(pointer.restPoint, pointer.point) <= REST_TOLERANCE_DP;
    return { pointer: isResting ? path : { ...path, ...restartRestTimer(pointer.point, targetIndex, time) } };
}

/** Opens the damage strip on the drag's target, held by `pointerId` or idle when that is null. */
function lockTarget({ sourceIndex, targetIndex, point, points }, strips, pointerId) {
    if (targetIndex === null || isStripHeld(strips, targetIndex)) return {};
    const stat = createDamageStat(sourceIndex, 'A');
    return {
        pointer: { ...createSlide(targetIndex, point), lockPointIndex: points.length - 1 },
        strips: addStrip(strips, { seatIndex: targetIndex, stat, isAttack: true, pointerId }),
        gestures: [{ type: 'damageDrag' }]
    };
}

function finishDrag(pointer, { layout, strips }) {
    const glyphGesture = matchGlyphInDrag(pointer, layout);
    return glyphGesture ? { gestures: [glyphGesture] } : lockTarget(pointer, strips, null);
}

export const strokePhase = { onMove: moveStroke, onUp: finishStroke };

export const dragPhase = {
    onMove: moveDrag,
    onDeadline: (pointer, { strips }) => lockTarget(pointer, strips, pointer.id),
    onUp: finishDrag
};
