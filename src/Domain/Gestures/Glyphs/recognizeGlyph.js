import { findAlignment, getWarpedDistance, rotateSamples } from './compareStrokes';
import { getGlyphTemplates } from './glyphTemplates';
import { getPathLength, sampleStroke } from './sampleStroke';
import { getDistance } from '../geometry';

export const MIN_GLYPH_LENGTH_DP = 60;

const MAX_STRAIGHTNESS = 0.92;
const MIN_SIMILARITY = 0.6;
const MAX_CANDIDATE_COUNT = 48;
const MAX_DISTANCE = 0.34;

function isGlyphCandidate(points) {
    const pathLength = getPathLength(points);
    if (pathLength < MIN_GLYPH_LENGTH_DP) return false;
    return getDistance(points[0], points[points.length - 1]) / pathLength <= MAX_STRAIGHTNESS;
}

/** Samples the stroke forward and backward, each as drawn and mirrored. */
function sampleOrientations(points) {
    const mirroredPoints = points.map(({ x, y }) => ({ x: -x, y }));
    return [points, mirroredPoints].flatMap((path) => [sampleStroke(path), sampleStroke([...path].reverse())]);
}

/** Shortlists pairs of orientation and template by rigid alignment, which costs far less than warping. */
function findCandidates(points) {
    const candidates = [];
    for (const samples of sampleOrientations(points)) {
        for (const template of getGlyphTemplates()) {
            const { angle, similarity } = findAlignment(samples, template.samples);
            if (similarity > MIN_SIMILARITY) candidates.push({ samples, template, angle, similarity });
        }
    }
    return candidates.sort((first, second) => second.similarity - first.similarity).slice(0, MAX_CANDIDATE_COUNT);
}

/**
 * Returns the glyph that one stroke draws at any rotation, or null for a weak match or another shape.
 *
 * @param {{ x: number, y: number }[]} points In dp.
 */
export function recognizeGlyph(points) {
    if (!isGlyphCandidate(points)) return null;

    let nearestGlyph = null;
    let nearestDistance = MAX_DISTANCE;
    for (const { samples, template, angle } of findCandidates(points)) {
        const distance = getWarpedDistance(rotateSamples(samples, angle), template.samples, nearestDistance);
        if (distance < nearestDistance) {
            nearestGlyph = template.glyph;
            nearestDistance = distance;
        }
    }
    return nearestGlyph;
}
