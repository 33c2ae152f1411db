import { HOLD_DELAY_MS } from './tap';
import { getAngleDifference, getDirection, getDistance } from '../geometry';

const GROUP_WINDOW_MS = 150;
const SWIPE_TRAVEL_DP = 60;
const POSSIBLE_SWIPE_TRAVEL_DP = 10;
const MAX_SWIPE_DIVERGENCE_DEGREES = 30;
const HOLD_FINGER_COUNT = 4;
const HOLD_TOLERANCE_DP = 20;
const SWIPE_TYPES = { 2: 'twoFingerSwipe', 3: 'threeFingerSwipe' };

/** Pointers in these phases have committed to a one-finger action. */
const COMMITTED_PHASES = ['hold', 'slide', 'consumed'];

const getTravel = ({ startPoint, point }) => getDistance(startPoint, point);

export function getGroupTime(pointers, time) {
    return pointers.find(({ groupTime }) => time - groupTime <= GROUP_WINDOW_MS)?.groupTime ?? time;
}

function listGroup(pointers, { groupTime }) {
    return pointers.filter((pointer) => pointer.groupTime === groupTime && !COMMITTED_PHASES.includes(pointer.phase));
}

function hasParallelTravel(group, minTravel) {
    if (group.length < 2 || group.some((pointer) => getTravel(pointer) < minTravel)) return false;
    const directions = group.map(({ startPoint, point }) => getDirection(startPoint, point));
    return directions.every(
        (direction) => Math.abs(getAngleDifference(directions[0], direction)) <= MAX_SWIPE_DIVERGENCE_DEGREES
    );
}

export function isPossibleSwipe(pointers, pointer) {
    return hasParallelTravel(listGroup(pointers, pointer), POSSIBLE_SWIPE_TRAVEL_DP);
}

/** Returns `{ group, gestures }` when the group of `pointer` completes a multi-finger gesture, and otherwise null. */
export function matchMultiFingerGesture(pointers, pointer, time) {
    const group = listGroup(pointers, pointer);
    if (hasParallelTravel(group, SWIPE_TRAVEL_DP)) {
        // A swipe of four or more fingers, such as a hand that wipes the screen, only cancels their actions.
        const type = SWIPE_TYPES[group.length];
        return { group, gestures: type ? [{ type }] : [] };
    }
    const isHold =
        group.length >= HOLD_FINGER_COUNT &&
        time - pointer.groupTime >= HOLD_DELAY_MS &&
        group.every((member) => getTravel(member) <= HOLD_TOLERANCE_DP);
    return isHold ? { group, gestures: [{ type: 'fourFingerHold' }] } : null;
}
