import { runInSkiaScope } from './Painting/skiaScope';
import { isDotBlack } from 'Domain/Printing/raster';

/** Returns `raster` as a PNG data URI, with black dots on a transparent ground. */
export function encodeRasterImage(skia, raster) {
    const { width, height } = raster;
    const pixels = new Uint8Array(width * height * 4);
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
            if (isDotBlack(raster, x, y)) pixels[(y * width + x) * 4 + 3] = 255;
        }
    }
    const base64 = runInSkiaScope(skia, (scope) => scope.createImage({ width, height, pixels }).encodeToBase64());
    return `data:image/png;base64,${base64}`;
}
