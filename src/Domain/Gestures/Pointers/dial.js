import { isPossibleSwipe } from './multiFinger';
import { getAngleDifference, getDirection, getDistance } from '../geometry';

export const DIAL_STEP_DEGREES = 60;

/** A step triggers this much early, so that a turn which ends on a mark counts. */
const STEP_TOLERANCE_DEGREES = 3;

/** The angle is unstable this near the center, so movement there does not turn the dial. */
const DEAD_ZONE_RADIUS_DP = 14;

export function startDial({ point }, { layout }) {
    return { pointer: { phase: 'dial', angle: getDirection(layout.dial, point), pendingDegrees: 0 } };
}

function turnDial(pointer, { layout, pointers }) {
    if (getDistance(layout.dial, pointer.point) < DEAD_ZONE_RADIUS_DP) return { pointer: { angle: null } };

    const angle = getDirection(layout.dial, pointer.point);
    const degrees = pointer.pendingDegrees + getAngleDifference(pointer.angle ?? angle, angle);
    const dueStepCount = Math.floor((Math.abs(degrees) + STEP_TOLERANCE_DEGREES) / DIAL_STEP_DEGREES);
    const stepCount = isPossibleSwipe(pointers, pointer) ? 0 : dueStepCount;
    return {
        pointer: { angle, pendingDegrees: degrees - Math.sign(degrees) * stepCount * DIAL_STEP_DEGREES },
        gestures: Array.from({ length: stepCount }, () => ({ type: degrees < 0 ? 'dialUndo' : 'dialRedo' }))
    };
}

export const dialPhase = {
    onMove: turnDial,
    onUp: ({ hasMoved }) => (hasMoved ? {} : { gestures: [{ type: 'dialTap' }] })
};
