const LINE_SEGMENT_COUNT = 8;
const ARC_STEP_DEGREES = 15;

export function createLinePath(start, end) {
    return Array.from({ length: LINE_SEGMENT_COUNT + 1 }, (_, index) => ({
        x: start.x + ((end.x - start.x) * index) / LINE_SEGMENT_COUNT,
        y: start.y + ((end.y - start.y) * index) / LINE_SEGMENT_COUNT
    }));
}

/** Angles are in degrees, clockwise from the x axis. */
export function createArcPath({ x, y, radius }, startDegrees, sweepDegrees) {
    const segmentCount = Math.ceil(Math.abs(sweepDegrees) / ARC_STEP_DEGREES);
    return Array.from({ length: segmentCount + 1 }, (_, index) => {
        const radians = ((startDegrees + (sweepDegrees * index) / segmentCount) * Math.PI) / 180;
        return { x: x + radius * Math.cos(radians), y: y + radius * Math.sin(radians) };
    });
}
