import { createRaster } from './raster';

const WHITE = 255;

/** Shifts the threshold against the pixel's own tone, which sharpens edges and leaves the mean tone unchanged. */
const EDGE_GAIN = 1;
const THRESHOLD = 128 * (1 + EDGE_GAIN);

/**
 * Converts to gray, applies `toneCurve`, dithers with Floyd–Steinberg and packs the bits, all in one pass. Pure black
 * and white discard the error that reaches them, so no stray dots appear around letters. The loop calls no functions,
 * because Hermes does not inline them.
 *
 * @param {import('./types').Bitmap} bitmap
 * @param {number[]} toneCurve
 * @returns {import('./types').Raster}
 */
export function ditherImage({ pixels, width, height }, toneCurve) {
    const raster = createRaster(width, height);
    const { bytes } = raster;
    const colors = new Int32Array(pixels.buffer, pixels.byteOffset, width * height);
    // In sixteenths. Index x + 1 belongs to column x: to this row ahead of the pixel, and to the next row behind it.
    const errors = new Array(width + 1).fill(0);
    let pixelIndex = 0;
    let byteIndex = 0;

    for (let y = 0; y < height; y++) {
        let error = 0;
        let belowError = 0;
        let bits = 0;

        for (let x = 0; x < width; x++) {
            const color = colors[pixelIndex++];
            const tone = toneCurve[((color & 255) * 77 + ((color >> 8) & 255) * 150 + ((color >> 16) & 255) * 29) >> 8];
            const leftError = error;

            error = 0;
            bits <<= 1;
            if (tone === 0) {
                bits |= 1;
            } else if (tone !== WHITE) {
                error = tone + ((leftError * 7 + errors[x + 1] + 8) >> 4);
                if (error + tone * EDGE_GAIN < THRESHOLD) bits |= 1;
                else error -= WHITE;
            }
            errors[x] = belowError + error * 3;
            belowError = leftError + error * 5;

            if ((x & 7) === 7) {
                bytes[byteIndex++] = bits;
                bits = 0;
            }
        }

        errors[width] = belowError;
        if (width < raster.width) bytes[byteIndex++] = bits << (raster.width - width);
    }
    return raster;
}
