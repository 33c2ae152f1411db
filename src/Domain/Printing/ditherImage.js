import { createRaster } from './raster';

/**
 * Applies `toneCurve`, dithers with Floyd–Steinberg and packs the bits, all in one pass. Two additions keep small
 * type legible. The pixel's own tone counts twice against the threshold, which sharpens edges and leaves the mean
 * tone unchanged. Pure black and white discard the error that reaches them, so no stray dots appear around letters.
 *
 * @param {import('./types').Bitmap} grayBitmap Only its red channel is read.
 * @param {number[]} toneCurve The printed tone of each luminance, from 0 for black to 255 for white.
 * @returns {import('./types').Raster}
 */
export function ditherImage({ pixels, width, height }, toneCurve) {
    const raster = createRaster(width, height);
    const { bytes } = raster;
    // In sixteenths. Index x + 1 belongs to column x: to this row ahead of the pixel, and to the next row behind it.
    const errors = new Int32Array(width + 1);
    let redIndex = 0;
    let byteIndex = 0;

    for (let y = 0; y < height; y++) {
        let error = 0;
        let belowError = 0;

        for (let x = 0; x < width;) {
            const byteEnd = x + 8;
            const end = byteEnd < width ? byteEnd : width;
            let bits = 0;

            for (; x < end; x++, redIndex += 4) {
                const tone = toneCurve[pixels[redIndex]];
                const leftError = error;
                error = 0;
                bits *= 2;
                if (tone === 0) {
                    bits++;
                } else if (tone !== 255) {
                    error = tone + ((leftError * 7 + errors[x + 1]) >> 4);
                    if (error + tone < 256) bits++;
                    else error -= 255;
                }
                errors[x] = belowError + error * 3;
                belowError = leftError + error * 5;
            }
            bytes[byteIndex++] = bits << (byteEnd - end);
        }
        errors[width] = belowError;
    }
    return raster;
}
