import { extendPath, matchGlyphInDrag } from './strokePath';
import { trackLane } from './trackLane';
import { getDistance, getOffset, isInsideBox, rotateVector, toLocalPoint } from '../geometry';
import { findCellIndex, getFirstVisibleStep } from '../Layout/stripLayout';
import { findStrip, getStripScale, removeStrip, selectPartner, updateStrip } from '../strips';
import { PARTNERS } from 'Domain/Game/game';
import { createStatEvent } from 'Domain/Game/stats';
import { clampValue } from 'Utils/clampValue';

export const SLIDE_STEP_DP = 20;

/** Over half a step, for hysteresis: the jitter of a lifting finger does not change the amount. */
const STEP_THRESHOLD_DP = 15;

const MAX_CROSS_LANE_RATIO = 0.65;
const EDGE_ZONE_DP = 20;
const EDGE_DELAY_MS = 600;
const EDGE_INTERVAL_MS = 220;
const CLEAR_LANE_INDEX = 1;

/** Returns -1 when `boardPoint` is outside both lanes. */
function findLaneIndex(stripLayout, boardPoint) {
    return stripLayout.lanes.findIndex((lane) => isInsideBox(lane, toLocalPoint(stripLayout, boardPoint)));
}

/** Returns whether the board's edge stops a slide at `point` in `direction`, which is -1, 0 or 1 along the lane. */
function isAtBoardEdge(layout, rotation, point, direction) {
    const { x, y } = rotateVector({ x: direction * EDGE_ZONE_DP, y: 0 }, rotation);
    const isOutside = (position, length) => position < 0 || position > length;
    return (x !== 0 && isOutside(point.x + x, layout.width)) || (y !== 0 && isOutside(point.y + y, layout.height));
}

/** Returns the initial properties of a pointer that slides on the strip of `seatIndex` from `anchorPoint`. */
export function createSlide(seatIndex, anchorPoint) {
    return { phase: 'slide', seatIndex, anchorPoint, laneAnchorPoint: anchorPoint, travelSteps: 0, offsetSteps: 0 };
}

/** Begins a slide on the idle `strip`. Landing in the other partner's lane selects that partner. */
export function startSlide({ id, point }, strip, { layout, strips }) {
    const laneIndex = findLaneIndex(layout.seats[strip.seatIndex].strip, point);
    const stat = strip.isAttack && laneIndex !== -1 ? selectPartner(strip, PARTNERS[laneIndex]) : strip.stat;
    return {
        pointer: { ...createSlide(strip.seatIndex, point), canTapAmount: laneIndex !== -1 && stat === strip.stat },
        strips: updateStrip(strips, strip, { stat, pointerId: id })
    };
}

/** `offsetSteps` absorbs travel past either end of the scale, so that a reversal changes the amount at once. */
function trackAmount(pointer, { baseValue, stepSize, maxValue }, rotation) {
    const travel = rotateVector(getOffset(pointer.anchorPoint, pointer.point), -rotation).x;
    const hasStepped = Math.abs(travel - pointer.travelSteps * SLIDE_STEP_DP) > STEP_THRESHOLD_DP;
    const travelSteps = hasStepped ? Math.round(travel / SLIDE_STEP_DP) : pointer.travelSteps;
    const amount = clampValue(baseValue + (travelSteps + pointer.offsetSteps) * stepSize, 0, maxValue) - baseValue;
    return { amount, travelSteps, offsetSteps: amount / stepSize - travelSteps };
}

function updateSelection(pointer, { layout, game, strips, time }) {
    const { seatIndex, point } = pointer;
    const strip = findStrip(strips, seatIndex);
    const stripLayout = layout.seats[seatIndex].strip;
    const scale = getStripScale(strip, game.seats[seatIndex]);
    const { amount, travelSteps, offsetSteps } = trackAmount(pointer, scale, stripLayout.rotation);
    const { stat, laneAnchorPoint } = strip.isAttack ? trackLane(pointer, strip, stripLayout) : { stat: strip.stat };

    const isAtEdge = isAtBoardEdge(layout, stripLayout.rotation, point, Math.sign(travelSteps));
    const deadline = isAtEdge ? (pointer.deadline ?? time + EDGE_DELAY_MS) : null;
    const nextStrips = updateStrip(strips, strip, { amount, stat });
    return {
        pointer: { travelSteps, offsetSteps, laneAnchorPoint, deadline },
        strips: nextStrips,
        gestures: nextStrips === strips ? [] : [{ type: 'stripSlide' }]
    };
}

function moveSlide(pointer, context) {
    const transition = updateSelection(pointer, context);
    const canTapAmount = pointer.canTapAmount && getDistance(pointer.anchorPoint, pointer.point) <= STEP_THRESHOLD_DP;
    const path = pointer.sourceIndex === null ? {} : extendPath(pointer);
    return { ...transition, pointer: { ...transition.pointer, ...path, canTapAmount } };
}

/** Keeps counting while the finger waits at the board's edge, so that one touch can reach any amount. */
function repeatEdgeStep(pointer, context) {
    const offsetSteps = pointer.offsetSteps + Math.sign(pointer.travelSteps);
    const transition = updateSelection({ ...pointer, offsetSteps, deadline: context.time + EDGE_INTERVAL_MS }, context);
    return transition.strips === context.strips ? {} : transition;
}

function getTappedAmount({ seatIndex, anchorPoint }, strip, { layout, game }) {
    const stripLayout = layout.seats[seatIndex].strip;
    const { baseValue, stepSize, maxValue, selectedStep } = getStripScale(strip, game.seats[seatIndex]);
    if (!strip.isAttack && findLaneIndex(stripLayout, anchorPoint) === CLEAR_LANE_INDEX) return -baseValue;

    const cellIndex = findCellIndex(stripLayout, toLocalPoint(stripLayout, anchorPoint).x);
    if (cellIndex === null) return 0;
    const value = (getFirstVisibleStep(stripLayout, selectedStep) + cellIndex) * stepSize;
    return value > maxValue ? 0 : value - baseValue;
}

/** A slide crosses the lanes only to change partner. The rest of a glyph travels much farther across them. */
function matchGlyphInSlide(pointer, layout) {
    if (pointer.sourceIndex === null) return null;
    const { strip } = layout.seats[pointer.seatIndex];
    const positions = pointer.points.slice(pointer.lockPointIndex).map((point) => toLocalPoint(strip, point).y);
    const crossLaneExtent = Math.max(...positions) - Math.min(...positions);
    return crossLaneExtent > strip.height * MAX_CROSS_LANE_RATIO ? matchGlyphInDrag(pointer, layout) : null;
}

function finishSlide(pointer, context) {
    const { seatIndex, canTapAmount } = pointer;
    const glyphGesture = matchGlyphInSlide(pointer, context.layout);
    if (glyphGesture) return { strips: removeStrip(context.strips, seatIndex), gestures: [glyphGesture] };

    const strip = findStrip(context.strips, seatIndex);
    const amount = canTapAmount ? getTappedAmount(pointer, strip, context) : strip.amount;
    if (amount === 0) return { strips: updateStrip(context.strips, strip, { pointerId: null }) };
    return {
        strips: removeStrip(context.strips, seatIndex),
        gestures: [{ type: 'stripCommit', event: createStatEvent(seatIndex, strip.stat, amount) }]
    };
}

export const slidePhase = {
    onMove: moveSlide,
    onDeadline: repeatEdgeStep,
    onUp: finishSlide,
    onCancel: ({ seatIndex }, { strips }) => ({ strips: removeStrip(strips, seatIndex) })
};
