import { clamp, getOffset, isInsideBox, rotateVector, toLocalPoint } from '../geometry';
import { findCellIndex, getFirstVisibleStep } from '../Layout/stripLayout';
import { findStrip, getStripScale, removeStrip, selectPartner, updateStrip } from '../strips';
import { PARTNERS } from 'Domain/Game/game';
import { createStatEvent } from 'Domain/Game/stats';

export const SLIDE_STEP_DP = 20;

const LANE_CHANGE_TRAVEL_DP = 24;
const EDGE_ZONE_DP = 20;
const EDGE_DELAY_MS = 600;
const EDGE_INTERVAL_MS = 220;
const CLEAR_LANE_INDEX = 1;

/** Returns -1 when `boardPoint` is outside both lanes. */
function findLaneIndex(stripLayout, boardPoint) {
    return stripLayout.lanes.findIndex((lane) => isInsideBox(lane, toLocalPoint(stripLayout, boardPoint)));
}

function findNearestPartner(stripLayout, boardPoint) {
    const [firstLane, secondLane] = stripLayout.lanes;
    return toLocalPoint(stripLayout, boardPoint).y < (firstLane.y + secondLane.y) / 2 ? 'A' : 'B';
}

/** Returns whether the board's edge stops a slide at `point` in `direction`, which is -1, 0 or 1 along the lane. */
function isAtBoardEdge(layout, rotation, point, direction) {
    const { x, y } = rotateVector({ x: direction * EDGE_ZONE_DP, y: 0 }, rotation);
    const isOutside = (position, length) => position < 0 || position > length;
    return (x !== 0 && isOutside(point.x + x, layout.width)) || (y !== 0 && isOutside(point.y + y, layout.height));
}

/** Begins a slide on the idle `strip`. Landing in the other partner's lane selects that partner. */
export function startSlide({ id, point }, strip, { layout, strips }) {
    const { seatIndex } = strip;
    const laneIndex = findLaneIndex(layout.seats[seatIndex].strip, point);
    const stat = strip.isAttack && laneIndex !== -1 ? selectPartner(strip, PARTNERS[laneIndex]) : strip.stat;
    const slide = { phase: 'slide', seatIndex, anchorPoint: point, extraSteps: 0, canChangeLane: false };
    return {
        pointer: { ...slide, canTapAmount: laneIndex !== -1 && stat === strip.stat },
        strips: updateStrip(strips, strip, { stat, pointerId: id })
    };
}

function moveSlide(pointer, { layout, game, strips, time }) {
    const { seatIndex, anchorPoint, point, extraSteps } = pointer;
    const strip = findStrip(strips, seatIndex);
    const stripLayout = layout.seats[seatIndex].strip;
    const travel = rotateVector(getOffset(anchorPoint, point), -stripLayout.rotation);
    const travelSteps = Math.round(travel.x / SLIDE_STEP_DP);

    const { baseValue, stepSize, maxValue } = getStripScale(strip, game.seats[seatIndex]);
    const amount = clamp(baseValue + (travelSteps + extraSteps) * stepSize, 0, maxValue) - baseValue;
    // The finger may rest over either lane when the strip opens, so only deliberate travel changes the partner.
    const canChangeLane = strip.isAttack && (pointer.canChangeLane || Math.abs(travel.y) >= LANE_CHANGE_TRAVEL_DP);
    const stat = canChangeLane ? selectPartner(strip, findNearestPartner(stripLayout, point)) : strip.stat;

    const direction = Math.sign(travelSteps);
    const isAtEdge = isAtBoardEdge(layout, stripLayout.rotation, point, direction);
    const nextStrips = updateStrip(strips, strip, { amount, stat });
    return {
        pointer: { canChangeLane, direction, deadline: isAtEdge ? (pointer.deadline ?? time + EDGE_DELAY_MS) : null },
        strips: nextStrips,
        gestures: nextStrips === strips ? [] : [{ type: 'stripSlide' }]
    };
}

/** Keeps counting while the finger waits at the board's edge, so that one touch can reach any amount. */
function repeatEdgeStep(pointer, context) {
    const changes = { extraSteps: pointer.extraSteps + pointer.direction, deadline: context.time + EDGE_INTERVAL_MS };
    const transition = moveSlide({ ...pointer, ...changes }, context);
    return transition.strips === context.strips ? {} : { ...transition, pointer: changes };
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

function finishSlide(pointer, context) {
    const { seatIndex, canTapAmount, hasMoved } = pointer;
    const strip = findStrip(context.strips, seatIndex);
    const amount = canTapAmount && !hasMoved ? getTappedAmount(pointer, strip, context) : strip.amount;
    if (amount === 0) return { strips: updateStrip(context.strips, strip, { pointerId: null }) };
    return {
        strips: removeStrip(context.strips, seatIndex),
        gestures: [{ type: 'stripCommit', event: createStatEvent(seatIndex, strip.stat, amount) }]
    };
}

export const slidePhase = {
    onMove: (pointer, context) => (pointer.hasMoved ? moveSlide(pointer, context) : {}),
    onDeadline: repeatEdgeStep,
    onUp: finishSlide,
    onCancel: ({ seatIndex }, { strips }) => ({ strips: removeStrip(strips, seatIndex) })
};
