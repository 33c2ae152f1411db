import { getDistance } from '../geometry';

export const SAMPLE_COUNT = 32;

/** @typedef {{ x: number, y: number, tangentX: number, tangentY: number }} Sample */

export function getPathLength(points) {
    let pathLength = 0;
    for (let index = 1; index < points.length; index++) pathLength += getDistance(points[index - 1], points[index]);
    return pathLength;
}

/** Returns the `segmentCount + 1` points that divide the path into segments of equal length. */
export function resamplePath(points, segmentCount) {
    const spacing = getPathLength(points) / segmentCount;
    const resampledPoints = [points[0]];
    let startOffset = 0;
    for (let index = 1; index < points.length; index++) {
        const start = points[index - 1];
        const end = points[index];
        const length = getDistance(start, end);
        while (resampledPoints.length < segmentCount && resampledPoints.length * spacing < startOffset + length) {
            const fraction = (resampledPoints.length * spacing - startOffset) / length;
            resampledPoints.push({
                x: start.x + (end.x - start.x) * fraction,
                y: start.y + (end.y - start.y) * fraction
            });
        }
        startOffset += length;
    }
    resampledPoints.push(points[points.length - 1]);
    return resampledPoints;
}

/**
 * Returns the midpoints and unit tangents of SAMPLE_COUNT equal segments, centered and scaled to an RMS radius of 1.
 *
 * @param {import('../geometry').Point[]} points
 * @returns {Sample[]}
 */
export function sampleStroke(points) {
    const boundaries = resamplePath(points, SAMPLE_COUNT);
    const samples = boundaries.slice(1).map((end, index) => {
        const start = boundaries[index];
        const angle = Math.atan2(end.y - start.y, end.x - start.x);
        return {
            x: (start.x + end.x) / 2,
            y: (start.y + end.y) / 2,
            tangentX: Math.cos(angle),
            tangentY: Math.sin(angle)
        };
    });

    const getMean = (getValue) => samples.reduce((sum, sample) => sum + getValue(sample), 0) / SAMPLE_COUNT;
    const centerX = getMean(({ x }) => x);
    const centerY = getMean(({ y }) => y);
    const radius = Math.sqrt(getMean(({ x, y }) => (x - centerX) ** 2 + (y - centerY) ** 2));
    return samples.map(({ x, y, tangentX, tangentY }) => ({
        x: (x - centerX) / radius,
        y: (y - centerY) / radius,
        tangentX,
        tangentY
    }));
}
