/** An antialiased pixel darker than this prints. Above the midpoint, so that thin strokes do not break up. */
const TEXT_THRESHOLD = 144;

/** Returns a blank Raster. `width` is rounded up to a whole number of bytes. */
export function createRaster(width, height) {
    const rowByteCount = Math.ceil(width / 8);
    return { width: rowByteCount * 8, height, bytes: new Uint8Array(rowByteCount * height) };
}

/** Converts a black and white Bitmap to a Raster without dithering, which keeps type and lines sharp. */
export function thresholdImage({ pixels, width, height }) {
    const raster = createRaster(width, height);
    const { bytes } = raster;
    let redIndex = 0;

    for (let y = 0; y < height; y++) {
        const rowOffset = (y * raster.width) / 8;
        for (let x = 0; x < width; x++, redIndex += 4) {
            if (pixels[redIndex] < TEXT_THRESHOLD) bytes[rowOffset + (x >> 3)] |= 0x80 >> (x & 7);
        }
    }
    return raster;
}

/** Adds the black dots of `source` to `target`, with the top left corner at dot `left` of row `top`. */
export function overlayRaster(target, source, left, top) {
    const [targetBytes, sourceBytes] = [target.bytes, source.bytes];
    const rowByteCount = source.width / 8;
    const shift = left & 7;
    let sourceIndex = 0;

    for (let y = 0; y < source.height; y++) {
        let targetIndex = ((top + y) * target.width + left) >> 3;
        for (const endIndex = sourceIndex + rowByteCount; sourceIndex < endIndex; sourceIndex++, targetIndex++) {
            const bits = sourceBytes[sourceIndex];
            if (bits === 0) continue;
            targetBytes[targetIndex] |= bits >> shift;
            if (shift > 0) targetBytes[targetIndex + 1] |= bits << (8 - shift);
        }
    }
}
