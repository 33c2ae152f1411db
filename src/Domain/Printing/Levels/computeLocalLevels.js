import { findTextPanels } from './findTextPanels';
import { measureCells, MIN_STROKE_CONTRAST } from './measureCells';

const MIN_LIGHT_PANEL_LUMINANCE = 80;
const MAX_DARK_PANEL_LUMINANCE = 140;
const MIN_LIGHT_STROKE_LUMINANCE = 180;

const MIN_TEXT_CELL_COUNT = 24;
const MIN_LIGHT_PANEL_TEXT_SHARE = 0.08;
const MIN_DARK_PANEL_TEXT_SHARE = 0.16;
const MAX_SMALL_FILL_RATIO = 6;
const PALE_LUMINANCE = 160;

/** In cells. */
const MAX_HOLE_SIZE = 6;

/** Art whose surroundings are darker than this is brightened, by a power of the shortfall. */
const TARGET_ART_LUMINANCE = 210;
const SHADOW_LIFT_EXPONENT = 0.62;
const MAX_SHADOW_GAIN = 3.1;
const ART_BLACK_POINT = 8;
const BLUR_RADIUS = 4;

/** Clears the pale boxes of a card whose text is too short to be found, such as the power and toughness. */
const MIN_CARD_GAIN = 1.22;

/** Black type is much darker than its background, unlike the texture of a dark illustration. */
function hasDarkStrokes(low, high) {
    return low <= high * 0.62 - 28;
}

function hasMuchText({ indexes, textIndexes }, minShare) {
    return textIndexes.length >= Math.max(MIN_TEXT_CELL_COUNT, indexes.length * minShare);
}

/** A textured frame can pass for one line of text, so a fill that would bleach a large area needs several lines. */
function isPlausibleLightPanel(panel) {
    const isSmall = panel.indexes.length <= panel.textIndexes.length * MAX_SMALL_FILL_RATIO;
    return isSmall || panel.background >= PALE_LUMINANCE || hasMuchText(panel, MIN_LIGHT_PANEL_TEXT_SHARE);
}

/** Returns the indexes of the cells behind dark text. */
function findLightPanelCells(grid) {
    const { highs, lows, means } = grid;
    const hasStrokes = (index) =>
        highs[index] >= MIN_LIGHT_PANEL_LUMINANCE &&
        hasDarkStrokes(lows[index], highs[index]) &&
        means[index] > lows[index] * 0.6 + highs[index] * 0.4;

    return findTextPanels(grid, highs, hasStrokes)
        .filter(isPlausibleLightPanel)
        .flatMap((panel) => panel.indexes);
}

/** Returns the indexes of the cells behind light text. A fill with little text has run on into dark art. */
function findDarkPanelCells(grid) {
    const { highs, lows, means } = grid;
    const hasStrokes = (index) =>
        lows[index] <= MAX_DARK_PANEL_LUMINANCE &&
        highs[index] >= Math.max(MIN_LIGHT_STROKE_LUMINANCE, lows[index] + 2 * MIN_STROKE_CONTRAST) &&
        means[index] < lows[index] * 0.45 + highs[index] * 0.55;

    return findTextPanels(grid, lows, hasStrokes)
        .filter((panel) => panel.textIndexes.length >= MIN_TEXT_CELL_COUNT / 2)
        .flatMap((panel) =>
            hasMuchText(panel, MIN_DARK_PANEL_TEXT_SHARE) ? panel.indexes : panel.indexes.filter(hasStrokes)
        );
}

/** Returns the indexes of the cells in short gaps of `mask`, along the axis of `stride`. */
function findGapCells(mask, indexes, stride) {
    const gapCells = [];
    for (const index of indexes) {
        let gapLength = 0;
        while (gapLength <= MAX_HOLE_SIZE && !mask[index + (gapLength + 1) * stride]) gapLength++;
        if (gapLength > MAX_HOLE_SIZE) continue;
        for (let position = 1; position <= gapLength; position++) gapCells.push(index + position * stride);
    }
    return gapCells;
}

/** Returns a mask of `indexes` and of the small holes that they enclose, such as a watermark behind the text. */
function createClosedMask(indexes, { columnCount, rowCount }) {
    const mask = new Array(columnCount * rowCount).fill(false);
    for (const index of indexes) mask[index] = true;

    const rowGapCells = new Set(findGapCells(mask, indexes, 1));
    for (const index of findGapCells(mask, indexes, columnCount)) mask[index] = rowGapCells.has(index);
    return mask;
}

/** Box-blurs each row of `values` and returns the transposed result, so that two calls blur both axes. */
function blurAndTranspose(values, columnCount) {
    const rowCount = values.length / columnCount;
    const blurredValues = new Array(values.length).fill(0);
    const sums = [0];
    for (let row = 0; row < rowCount; row++) {
        for (let column = 0; column < columnCount; column++) {
            sums[column + 1] = sums[column] + values[row * columnCount + column];
        }
        for (let column = 0; column < columnCount; column++) {
            const start = Math.max(0, column - BLUR_RADIUS);
            const end = Math.min(columnCount, column + BLUR_RADIUS + 1);
            blurredValues[column * rowCount + row] = (sums[end] - sums[start]) / (end - start);
        }
    }
    return blurredValues;
}

function getArtLevels(surroundingLuminance, minGain) {
    const gain = Math.max(minGain, (TARGET_ART_LUMINANCE / surroundingLuminance) ** SHADOW_LIFT_EXPONENT);
    return { blackPoint: ART_BLACK_POINT, whitePoint: 255 / Math.min(gain, MAX_SHADOW_GAIN) };
}

/** The background becomes blank paper, and the raised black point keeps the letters from thinning. */
function getLightPanelLevels(low, high) {
    const background = Math.max(MIN_LIGHT_PANEL_LUMINANCE, hasDarkStrokes(low, high) ? high : (low + high) / 2);
    return { blackPoint: background * 0.42, whitePoint: background * 0.8 };
}

/** The background becomes solid, and the lowered white point widens the letters against dot gain. */
function getDarkPanelLevels(low) {
    const background = Math.min(low, MAX_DARK_PANEL_LUMINANCE);
    return { blackPoint: background + 8, whitePoint: Math.min(240, background + 160) };
}

/**
 * Computes a black point and a white point for each cell of an image. Stretching each cell to its levels clears the
 * color and texture from behind text, and brings out the detail of dark art.
 *
 * @param {import('../types').Bitmap} grayBitmap
 * @param {boolean} hasText False for an illustration, in which nothing is treated as text.
 * @returns {{ columnCount: number, rowCount: number, levels: { blackPoint: number, whitePoint: number }[] }}
 */
export function computeLocalLevels(grayBitmap, hasText) {
    const grid = measureCells(grayBitmap);
    const { columnCount, rowCount, highs, lows } = grid;
    const isLightPanel = createClosedMask(hasText ? findLightPanelCells(grid) : [], grid);
    const isDarkPanel = createClosedMask(hasText ? findDarkPanelCells(grid) : [], grid);
    const surroundings = blurAndTranspose(blurAndTranspose(highs, columnCount), rowCount);

    const levels = highs.map((high, index) => {
        if (isLightPanel[index]) return getLightPanelLevels(lows[index], high);
        if (isDarkPanel[index]) return getDarkPanelLevels(lows[index]);
        return getArtLevels(surroundings[index], hasText ? MIN_CARD_GAIN : 1);
    });
    return { columnCount, rowCount, levels };
}
