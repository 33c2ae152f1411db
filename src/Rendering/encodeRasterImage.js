import { runInSkiaScope } from './Painting/skiaScope';

const ALPHA_OFFSET = 3;

/** Returns a Raster as a PNG data URI, with black dots on a transparent background. */
export function encodeRasterImage(skia, { width, height, bytes }) {
    const pixels = new Uint8Array(width * height * 4);
    bytes.forEach((bits, byteIndex) => {
        if (bits === 0) return;
        for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
            if (bits & (0x80 >> bitIndex)) pixels[(byteIndex * 8 + bitIndex) * 4 + ALPHA_OFFSET] = 255;
        }
    });
    const base64 = runInSkiaScope(skia, (scope) => scope.createImage({ width, height, pixels }).encodeToBase64());
    return `data:image/png;base64,${base64}`;
}
