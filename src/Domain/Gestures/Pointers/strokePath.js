import { getDepth, getDistance } from '../geometry';
import { recognizeGlyph } from '../Glyphs/recognizeGlyph';
import { createStatEvent } from 'Domain/Game/stats';

const MIN_SAMPLE_DISTANCE_DP = 3;

/** The distance between a path's ends as a fraction of its length. Any path with one right angle exceeds it. */
const MIN_DRAG_STRAIGHTNESS = 0.7;

export function extendPath({ points, pathLength, point }) {
    const segmentLength = getDistance(points[points.length - 1], point);
    if (segmentLength < MIN_SAMPLE_DISTANCE_DP) return { points, pathLength };
    return { points: [...points, point], pathLength: pathLength + segmentLength };
}

export function isStraightPath({ points, pathLength }) {
    return getDistance(points[0], points[points.length - 1]) >= pathLength * MIN_DRAG_STRAIGHTNESS;
}

/** Returns the 'glyph' Gesture that `points` draw for the seat at `seatIndex`, or null. */
export function matchGlyph(points, seatIndex) {
    const glyph = recognizeGlyph(points);
    return glyph && { type: 'glyph', event: createStatEvent(seatIndex, { name: glyph }, 1) };
}

function getBoundsCenter(points) {
    const getMidrange = (values) => (Math.min(...values) + Math.max(...values)) / 2;
    return { x: getMidrange(points.map(({ x }) => x)), y: getMidrange(points.map(({ y }) => y)) };
}

/**
 * The straight first segment of a large glyph can start a drag, and a pause at its corner can lock the target.
 * Returns the 'glyph' Gesture when the drag's whole path is a glyph centered on its source seat, or null.
 */
export function matchGlyphInDrag(pointer, layout) {
    const { points, sourceIndex } = pointer;
    const isCenteredOnSource = getDepth(layout.seats[sourceIndex], getBoundsCenter(points)) >= 0;
    return isCenteredOnSource && !isStraightPath(pointer) ? matchGlyph(points, sourceIndex) : null;
}
