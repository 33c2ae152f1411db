import { HOLD_DELAY_MS, tapControl } from './tap';
import { clamp, getDepth, getDistance } from '../geometry';
import { recognizeGlyph } from '../Glyphs/recognizeGlyph';
import { SEAT_GAP_DP } from '../Layout/boardLayout';
import { addStrip, isStripHeld } from '../strips';
import { createDamageStat, createStatEvent } from 'Domain/Game/stats';

const MIN_SAMPLE_DISTANCE_DP = 3;
const MIN_DRAG_STRAIGHTNESS = 0.8;
const TARGET_DEPTH_DP = 24;
const REST_TOLERANCE_DP = 6;
const REST_DURATION_MS = 250;
const MAX_TAP_LENGTH_DP = 20;
const MIN_GLYPH_LENGTH_DP = 60;

function extendPath({ points, pathLength, point }) {
    const segmentLength = getDistance(points[points.length - 1], point);
    if (segmentLength < MIN_SAMPLE_DISTANCE_DP) return { points, pathLength };
    return { points: [...points, point], pathLength: pathLength + segmentLength };
}

function findEnteredSeatIndex(layout, point) {
    return layout.seats.find((seat) => getDepth(seat, point) >= TARGET_DEPTH_DP)?.seatIndex ?? null;
}

/** A target is acquired at TARGET_DEPTH_DP, and kept up to its edge and past the edge of the board. */
function findTargetIndex({ point, targetIndex }, layout) {
    const boardPoint = { x: clamp(point.x, 0, layout.width), y: clamp(point.y, 0, layout.height) };
    const isOnTarget = targetIndex !== null && getDepth(layout.seats[targetIndex], boardPoint) >= -SEAT_GAP_DP;
    return isOnTarget ? targetIndex : findEnteredSeatIndex(layout, point);
}

function restartRestTimer(point, targetIndex, time) {
    return { targetIndex, restPoint: point, deadline: targetIndex === null ? null : time + REST_DURATION_MS };
}

function moveStroke(pointer, { layout, time }) {
    const { seatIndex, startPoint, point } = pointer;
    const path = extendPath(pointer);
    const targetIndex = findEnteredSeatIndex(layout, point);
    const isStraight = getDistance(startPoint, point) >= path.pathLength * MIN_DRAG_STRAIGHTNESS;
    if (targetIndex === null || targetIndex === seatIndex || !isStraight) return { pointer: path };
    return { pointer: { ...path, ...restartRestTimer(point, targetIndex, time), phase: 'drag', wasDrag: true } };
}

export function startStroke(pointer, context) {
    const stroke = { phase: 'stroke', points: [pointer.startPoint], pathLength: 0, wasDrag: false, deadline: null };
    return { pointer: { ...stroke, ...moveStroke({ ...pointer, ...stroke }, context).pointer } };
}

function finishStroke(pointer, context) {
    const { seatIndex, points, pathLength, wasDrag, startTime } = pointer;
    const isSlippedTap = pathLength <= MAX_TAP_LENGTH_DP && context.time - startTime < HOLD_DELAY_MS;
    if (isSlippedTap) return tapControl(pointer, context);
    if (pathLength < MIN_GLYPH_LENGTH_DP) return {};

    const glyph = recognizeGlyph(points);
    if (glyph) return { gestures: [{ type: 'glyph', event: createStatEvent(seatIndex, { name: glyph }, 1) }] };
    // A drag that returned to its own seat was abandoned, so it needs no glyph help.
    return wasDrag ? {} : { gestures: [{ type: 'unrecognizedGlyph', seatIndex }] };
}

function moveDrag(pointer, { layout, time }) {
    const path = extendPath(pointer);
    const targetIndex = findTargetIndex(pointer, layout);
    // The straight first leg of a glyph can stray into a neighbor, so a drag that returns is a stroke again.
    if (targetIndex === pointer.seatIndex) return { pointer: { ...path, phase: 'stroke', deadline: null } };

    const isResting =
        targetIndex === pointer.targetIndex && getDistance(pointer.restPoint, pointer.point) <= REST_TOLERANCE_DP;
    return { pointer: isResting ? path : { ...path, ...restartRestTimer(pointer.point, targetIndex, time) } };
}

/** Opens the damage strip on the drag's target, held by `pointerId` or idle when that is null. */
function lockTarget({ seatIndex, targetIndex, point }, strips, pointerId) {
    if (targetIndex === null || isStripHeld(strips, targetIndex)) return {};
    const stat = createDamageStat(seatIndex, 'A');
    return {
        pointer: { phase: 'slide', seatIndex: targetIndex, anchorPoint: point, extraSteps: 0, canChangeLane: false },
        strips: addStrip(strips, { seatIndex: targetIndex, stat, isAttack: true, pointerId }),
        gestures: [{ type: 'damageDrag' }]
    };
}

export const strokePhase = { onMove: moveStroke, onUp: finishStroke };

export const dragPhase = {
    onMove: moveDrag,
    onDeadline: (pointer, { strips }) => lockTarget(pointer, strips, pointer.id),
    onUp: (pointer, { strips }) => lockTarget(pointer, strips, null)
};
