/** Fractions of the image's width or height. */
const EDGE_ARTIFACT_DEPTH = 0.012;
const MAX_BORDER_DEPTH = 0.06;
const CORNER_LENGTH = 0.035;

const LUMINANCE_TOLERANCE = 36;

/** The border that is kept, so that the white credit line does not run into the blank paper. */
const MARGIN_LINE_COUNT = 2.5;

/** Returns the Rec. 601 luminance, 0 to 255, of one pixel of a Bitmap. */
function getLuminance({ pixels, width }, x, y) {
    const index = (y * width + x) * 4;
    return (pixels[index] * 77 + pixels[index + 1] * 150 + pixels[index + 2] * 29) >> 8;
}

/**
 * Returns the fraction of `lineCount` that the border takes on one edge: the lines that have one luminance throughout.
 *
 * @param {(depth: number, position: number) => number} readLuminance `depth` counts lines inward from the edge.
 */
function measureBorder(lineCount, lineLength, readLuminance) {
    const firstDepth = Math.round(lineCount * EDGE_ARTIFACT_DEPTH);
    const cornerLength = Math.round(lineLength * CORNER_LENGTH);
    const borderLuminance = readLuminance(firstDepth, lineLength >> 1);

    function isBorderLine(depth) {
        for (let position = cornerLength; position < lineLength - cornerLength; position++) {
            if (Math.abs(readLuminance(depth, position) - borderLuminance) > LUMINANCE_TOLERANCE) return false;
        }
        return true;
    }

    let depth = firstDepth;
    while (depth < lineCount * MAX_BORDER_DEPTH && isBorderLine(depth)) depth++;
    return depth === firstDepth ? 0 : (depth - MARGIN_LINE_COUNT) / lineCount;
}

/**
 * Finds the part of a card image inside its border. Anything drawn on the border, such as the credit line, a loyalty
 * cost or a battle's defense, ends the trim on its side, and a borderless card is not trimmed.
 *
 * @param {import('./types').Bitmap} bitmap
 * @returns {{ x: number, y: number, width: number, height: number }} Fractions of the image.
 */
export function findCardBounds(bitmap) {
    const { width, height } = bitmap;
    const left = measureBorder(width, height, (depth, y) => getLuminance(bitmap, depth, y));
    const right = measureBorder(width, height, (depth, y) => getLuminance(bitmap, width - 1 - depth, y));
    const top = measureBorder(height, width, (depth, x) => getLuminance(bitmap, x, depth));
    const bottom = measureBorder(height, width, (depth, x) => getLuminance(bitmap, x, height - 1 - depth));
    return { x: left, y: top, width: 1 - left - right, height: 1 - top - bottom };
}
