import { resamplePath } from 'Domain/Gestures/Glyphs/sampleStroke';

/** Imitates a finger drawing of `path`: random scale, aspect ratio, shear, rotation, slow drift and jitter. */
export function distortPath(path, random, pointCount = 80) {
    const pickValue = (min, max) => min + (max - min) * random();
    const scale = pickValue(0.9, 1.8);
    const aspectRatio = pickValue(0.75, 1.3);
    const shear = pickValue(-0.2, 0.2);
    const angle = pickValue(0, 2 * Math.PI);
    const driftPhase = pickValue(0, 2 * Math.PI);

    return resamplePath(path, pointCount - 1).map((point, index) => {
        const driftAngle = driftPhase + (8 * index) / pointCount;
        const x = scale * (point.x * aspectRatio + point.y * shear + 3 * Math.sin(driftAngle)) + pickValue(-0.5, 0.5);
        const y = scale * (point.y + 3 * Math.cos(0.7 * driftAngle)) + pickValue(-0.5, 0.5);
        return { x: x * Math.cos(angle) - y * Math.sin(angle), y: x * Math.sin(angle) + y * Math.cos(angle) };
    });
}
