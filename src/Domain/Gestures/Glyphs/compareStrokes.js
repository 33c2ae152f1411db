import { SAMPLE_COUNT } from './sampleStroke';

const WARP_BAND = 4;
const WARP_PENALTY = 0.1;

/** Returns the rotation that best maps `samples` onto `template`, and the cosine similarity at that angle. */
export function findAlignment(samples, template) {
    let dotSum = 0;
    let crossSum = 0;
    for (let index = 0; index < SAMPLE_COUNT; index++) {
        const sample = samples[index];
        const target = template[index];
        dotSum += sample.x * target.x + sample.y * target.y;
        crossSum += sample.x * target.y - sample.y * target.x;
    }
    return { angle: Math.atan2(crossSum, dotSum), similarity: Math.hypot(dotSum, crossSum) / SAMPLE_COUNT };
}

export function rotateSamples(samples, angle) {
    const cosine = Math.cos(angle);
    const sine = Math.sin(angle);
    return samples.map(({ x, y, tangentX, tangentY }) => ({
        x: x * cosine - y * sine,
        y: x * sine + y * cosine,
        tangentX: tangentX * cosine - tangentY * sine,
        tangentY: tangentX * sine + tangentY * cosine
    }));
}

function getSampleCost(sample, target) {
    const deltaX = sample.x - target.x;
    const deltaY = sample.y - target.y;
    const deltaTangentX = sample.tangentX - target.tangentX;
    const deltaTangentY = sample.tangentY - target.tangentY;
    return deltaX * deltaX + deltaY * deltaY + deltaTangentX * deltaTangentX + deltaTangentY * deltaTangentY;
}

/** Returns the mean cost of the best dynamic time warping path, or Infinity once it must exceed `maxDistance`. */
export function getWarpedDistance(samples, template, maxDistance) {
    let previousCosts = new Float64Array(SAMPLE_COUNT + 1).fill(Infinity, 1);
    for (let row = 1; row <= SAMPLE_COUNT; row++) {
        const costs = new Float64Array(SAMPLE_COUNT + 1).fill(Infinity);
        const lastColumn = Math.min(SAMPLE_COUNT, row + WARP_BAND);
        let minRowCost = Infinity;
        for (let column = Math.max(1, row - WARP_BAND); column <= lastColumn; column++) {
            const pathCost = Math.min(
                previousCosts[column - 1],
                previousCosts[column] + WARP_PENALTY,
                costs[column - 1] + WARP_PENALTY
            );
            const cost = pathCost + getSampleCost(samples[row - 1], template[column - 1]);
            costs[column] = cost;
            if (cost < minRowCost) minRowCost = cost;
        }
        if (minRowCost > maxDistance * SAMPLE_COUNT) return Infinity;
        previousCosts = costs;
    }
    return previousCosts[SAMPLE_COUNT] / SAMPLE_COUNT;
}
