import { clampValue } from 'Utils/clampValue';

/**
 * @typedef {{ x: number, y: number }} Point In dp, with y pointing down.
 * @typedef {{ x: number, y: number, width: number, height: number }} Box A rectangle, positioned by its center.
 * @typedef {Box & { rotation: 0 | 90 | 180 | 270 }} Frame A box that is rotated clockwise about its center.
 *     Its local coordinates start at the top left corner as its player sees it.
 */

export function getOffset(start, end) {
    return { x: end.x - start.x, y: end.y - start.y };
}

export function getDistance(start, end) {
    return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns the direction from `start` to `end`, in degrees clockwise from the x axis. */
export function getDirection(start, end) {
    return (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
}

/** Returns the shortest rotation from `startAngle` to `endAngle`, in degrees from -180 to 180. */
export function getAngleDifference(startAngle, endAngle) {
    return ((endAngle - startAngle + 540) % 360) - 180;
}

/** Rotates clockwise by `degrees`, a multiple of 90. */
export function rotateVector({ x, y }, degrees) {
    const cosine = Math.round(Math.cos((degrees * Math.PI) / 180));
    const sine = Math.round(Math.sin((degrees * Math.PI) / 180));
    return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function toLocalPoint(frame, boardPoint) {
    const offset = rotateVector(getOffset(frame, boardPoint), -frame.rotation);
    return { x: offset.x + frame.width / 2, y: offset.y + frame.height / 2 };
}

export function toBoardPoint(frame, localPoint) {
    const offset = rotateVector(getOffset({ x: frame.width / 2, y: frame.height / 2 }, localPoint), frame.rotation);
    return { x: frame.x + offset.x, y: frame.y + offset.y };
}

/** Returns the distance from `boardPoint` to the nearest edge of `frame`, which is negative outside it. */
export function getDepth(frame, boardPoint) {
    const { x, y } = toLocalPoint(frame, boardPoint);
    return Math.min(x, y, frame.width - x, frame.height - y);
}

/** `minSize` enlarges a smaller `box` about its center. */
export function isInsideBox(box, point, minSize = 0) {
    return (
        Math.abs(point.x - box.x) <= Math.max(box.width, minSize) / 2 &&
        Math.abs(point.y - box.y) <= Math.max(box.height, minSize) / 2
    );
}

export function intersectsCircle(box, circle) {
    const nearestPoint = {
        x: clampValue(circle.x, box.x - box.width / 2, box.x + box.width / 2),
        y: clampValue(circle.y, box.y - box.height / 2, box.y + box.height / 2)
    };
    return getDistance(nearestPoint, circle) < circle.radius;
}

export function intersectsFrame(first, second) {
    const [firstSize, secondSize] = [first, second].map((frame) => rotateSize(frame, frame.rotation));
    return (
        Math.abs(first.x - second.x) < (firstSize.width + secondSize.width) / 2 &&
        Math.abs(first.y - second.y) < (firstSize.height + secondSize.height) / 2
    );
}

/** Converts a size between board axes and the local axes of a frame with `rotation`. */
export function rotateSize({ width, height }, rotation) {
    return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}
