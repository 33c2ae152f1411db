import { CARD_ASPECT_RATIO } from 'Constants/cards';
import { clampValue } from 'Utils/clampValue';

/**
 * @typedef {{ width: number, height: number }} Size
 * @typedef {Size & { x: number, y: number }} Rect Positioned by its top left corner.
 * @typedef {Rect} Crop In fractions of the upright photo.
 * @typedef {'left' | 'top' | 'right' | 'bottom'} Edge
 */

const GUIDE_FRACTION = 0.8;
const MIN_CROP_FRACTION = 0.15;

function centerRect({ width, height }, container) {
    return { x: (container.width - width) / 2, y: (container.height - height) / 2, width, height };
}

/** Returns the largest centered Rect of `aspectRatio` that stays `margin` away from the edges of `container`. */
export function fitRect(aspectRatio, container, margin = 0) {
    const width = Math.min(container.width - 2 * margin, (container.height - 2 * margin) * aspectRatio);
    return centerRect({ width, height: width / aspectRatio }, container);
}

/** Returns the card frame guide within a viewfinder of size `viewport`. */
export function getGuideRect(viewport) {
    const { width, height } = fitRect(CARD_ASPECT_RATIO, viewport);
    return centerRect({ width: width * GUIDE_FRACTION, height: height * GUIDE_FRACTION }, viewport);
}

/** Returns the upright field of view of a camera output, in units of the sensor's long side. */
function getFieldOfView({ width, height }, isPortrait) {
    const shortSide = Math.min(width, height) / Math.max(width, height);
    return isPortrait ? { width: shortSide, height: 1 } : { width: 1, height: shortSide };
}

/**
 * Returns the Crop of the photo that the guide framed. The photo and the preview stream are centered on the sensor
 * and span its long side, but their aspect ratios can differ. The stream is scaled to cover `viewport`.
 *
 * @param {object} sizes
 * @param {Size} sizes.viewport
 * @param {Size} sizes.photoSize Upright.
 * @param {Size} sizes.streamSize In any orientation.
 */
export function getGuideCrop({ viewport, photoSize, streamSize }) {
    const isPortrait = photoSize.height > photoSize.width;
    const photoField = getFieldOfView(photoSize, isPortrait);
    const streamField = getFieldOfView(streamSize, isPortrait);
    const scale = Math.max(viewport.width / streamField.width, viewport.height / streamField.height);
    const guide = getGuideRect(viewport);
    const cropSize = {
        width: Math.min(1, guide.width / scale / photoField.width),
        height: Math.min(1, guide.height / scale / photoField.height)
    };
    return centerRect(cropSize, { width: 1, height: 1 });
}

/** Returns the Rect that `crop` covers when its photo is drawn at `photoRect`. */
export function getCropRect(crop, photoRect) {
    return {
        x: photoRect.x + crop.x * photoRect.width,
        y: photoRect.y + crop.y * photoRect.height,
        width: crop.width * photoRect.width,
        height: crop.height * photoRect.height
    };
}

/** Moves `crop` by `offset`, in fractions of the photo, as far as the photo allows. */
export function moveCrop(crop, offset) {
    return {
        ...crop,
        x: clampValue(crop.x + offset.x, 0, 1 - crop.width),
        y: clampValue(crop.y + offset.y, 0, 1 - crop.height)
    };
}

function resizeRange(start, length, distance, { movesStart, movesEnd }) {
    const end = start + length;
    const minLength = Math.min(length, MIN_CROP_FRACTION);
    if (movesStart) {
        const nextStart = clampValue(start + distance, 0, end - minLength);
        return [nextStart, end - nextStart];
    }
    return [start, movesEnd ? clampValue(length + distance, minLength, 1 - start) : length];
}

/**
 * Moves the `edges` of `crop` by `offset`, in fractions of the photo. The other edges stay.
 *
 * @param {Edge[]} edges One edge, or the two of a corner.
 */
export function resizeCrop(crop, edges, offset) {
    const [x, width] = resizeRange(crop.x, crop.width, offset.x, {
        movesStart: edges.includes('left'),
        movesEnd: edges.includes('right')
    });
    const [y, height] = resizeRange(crop.y, crop.height, offset.y, {
        movesStart: edges.includes('top'),
        movesEnd: edges.includes('bottom')
    });
    return { x, y, width, height };
}
