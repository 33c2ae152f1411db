import { getOffset, rotateVector, toLocalPoint } from '../geometry';
import { selectPartner } from '../strips';
import { PARTNERS } from 'Domain/Game/game';

const MIN_TRAVEL_DP = 24;
const MIN_DEPTH_RATIO = 0.25;
const DRIFT_WINDOW_DP = 48;

/**
 * Returns the attack strip's next `stat` and the pointer's next `laneAnchorPoint`.
 *
 * The strip can open with either lane under the finger, so position alone does not select a partner.
 * The finger must also have traveled toward the other lane from `laneAnchorPoint`.
 */
export function trackLane({ point, laneAnchorPoint }, strip, stripLayout) {
    const otherLaneIndex = 1 - PARTNERS.indexOf(strip.stat.partner);
    const otherLane = stripLayout.lanes[otherLaneIndex];
    const direction = otherLaneIndex === 1 ? 1 : -1;
    const offset = rotateVector(getOffset(laneAnchorPoint, point), -stripLayout.rotation);
    const travel = direction * offset.y;
    const depth = direction * (toLocalPoint(stripLayout, point).y - otherLane.y) + otherLane.height / 2;

    if (travel >= MIN_TRAVEL_DP && depth >= otherLane.height * MIN_DEPTH_RATIO) {
        return { stat: selectPartner(strip, PARTNERS[otherLaneIndex]), laneAnchorPoint: point };
    }
    // A slide that began over the other lane resets its anchor, so that its drift does not accumulate.
    const isDrift = depth > travel && Math.abs(offset.x) > DRIFT_WINDOW_DP;
    return { stat: strip.stat, laneAnchorPoint: travel < 0 || isDrift ? point : laneAnchorPoint };
}
