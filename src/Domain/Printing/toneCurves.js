import { clampValue } from 'Utils/clampValue';

/** Luminance at or below `blackPoint` prints solid, and at or above `whitePoint` leaves the paper blank. */
function createToneCurve({ blackPoint, whitePoint, exponent }) {
    return Array.from({ length: 256 }, (_, luminance) => {
        const level = clampValue((luminance - blackPoint) / (whitePoint - blackPoint), 0, 1);
        return Math.round(255 * level ** exponent);
    });
}

/** A table from luminance to printed tone for each dither strength. Exponents below 1 offset thermal dot gain. */
export const TONE_CURVES = {
    low: createToneCurve({ blackPoint: 29, whitePoint: 218, exponent: 0.64 }),
    medium: createToneCurve({ blackPoint: 31, whitePoint: 235, exponent: 0.84 }),
    high: createToneCurve({ blackPoint: 34, whitePoint: 252, exponent: 1.1 })
};
