/** Luminance at or below `blackPoint` prints solid, and at or above `whitePoint` leaves the paper blank. */
function createToneCurve({ blackPoint, whitePoint, exponent }) {
    return Array.from({ length: 256 }, (_, luminance) => {
        const level = Math.min(1, Math.max(0, (luminance - blackPoint) / (whitePoint - blackPoint)));
        return Math.round(255 * level ** exponent);
    });
}

/** A table from luminance to printed tone for each dither strength. Exponents below 1 offset thermal dot gain. */
export const TONE_CURVES = {
    low: createToneCurve({ blackPoint: 24, whitePoint: 190, exponent: 0.68 }),
    medium: createToneCurve({ blackPoint: 26, whitePoint: 205, exponent: 0.85 }),
    high: createToneCurve({ blackPoint: 28, whitePoint: 220, exponent: 1.08 })
};
