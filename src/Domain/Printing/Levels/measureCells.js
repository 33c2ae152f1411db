/** A cell is about as large as one letter of a card's rules text. */
const COLUMN_COUNT = 48;
const SAMPLES_PER_SIDE = 4;
const SAMPLE_COUNT = SAMPLES_PER_SIDE ** 2;

export const MIN_STROKE_CONTRAST = 48;

/**
 * @typedef {object} CellGrid Luminance statistics of an image's cells, in rows from the top.
 * @property {number} columnCount
 * @property {number} rowCount
 * @property {number[]} means
 * @property {number[]} highs The mean of the samples in the top quarter of the cell's range.
 * @property {number[]} lows The mean of the samples in the bottom quarter of the cell's range.
 * @property {number[]} crossingCounts How often adjacent samples lie on opposite sides of the middle of the cell's
 *     range, along the axis where that is rarer. A letter has several crossings, and a straight line has none.
 */

function countCrossings(samples, middle) {
    let horizontalCount = 0;
    let verticalCount = 0;
    for (let index = 1; index < SAMPLE_COUNT; index++) {
        const isDark = samples[index] < middle;
        if (index % SAMPLES_PER_SIDE > 0 && isDark !== samples[index - 1] < middle) horizontalCount++;
        if (index >= SAMPLES_PER_SIDE && isDark !== samples[index - SAMPLES_PER_SIDE] < middle) verticalCount++;
    }
    return Math.min(horizontalCount, verticalCount);
}

function addCell(grid, samples) {
    let min = 255;
    let max = 0;
    for (let index = 0; index < SAMPLE_COUNT; index++) {
        const sample = samples[index];
        if (sample < min) min = sample;
        if (sample > max) max = sample;
    }

    const lowLimit = min + (max - min) / 4;
    const highLimit = max - (max - min) / 4;
    let sum = 0;
    let lowSum = 0;
    let lowCount = 0;
    let highSum = 0;
    let highCount = 0;
    for (let index = 0; index < SAMPLE_COUNT; index++) {
        const sample = samples[index];
        sum += sample;
        if (sample <= lowLimit) {
            lowSum += sample;
            lowCount++;
        }
        if (sample >= highLimit) {
            highSum += sample;
            highCount++;
        }
    }
    grid.means.push(sum / SAMPLE_COUNT);
    grid.lows.push(lowSum / lowCount);
    grid.highs.push(highSum / highCount);
    grid.crossingCounts.push(max - min < MIN_STROKE_CONTRAST ? 0 : countCrossings(samples, (min + max) / 2));
}

/**
 * @param {import('../types').Bitmap} grayBitmap Only its red channel is read.
 * @returns {CellGrid}
 */
export function measureCells({ pixels, width, height }) {
    const cellSize = Math.max(SAMPLES_PER_SIDE, width / COLUMN_COUNT);
    const columnCount = Math.max(1, Math.round(width / cellSize));
    const rowCount = Math.max(1, Math.round(height / cellSize));
    const getOffset = (column, row) =>
        4 * (Math.floor((row * height) / rowCount) * width + Math.floor((column * width) / columnCount));
    const sampleOffsets = Array.from({ length: SAMPLE_COUNT }, (_, index) =>
        getOffset(
            (index % SAMPLES_PER_SIDE) / SAMPLES_PER_SIDE,
            Math.floor(index / SAMPLES_PER_SIDE) / SAMPLES_PER_SIDE
        )
    );

    const grid = { columnCount, rowCount, means: [], highs: [], lows: [], crossingCounts: [] };
    const samples = new Array(SAMPLE_COUNT).fill(0);
    for (let row = 0; row < rowCount; row++) {
        for (let column = 0; column < columnCount; column++) {
            const cellOffset = getOffset(column, row);
            for (let index = 0; index < SAMPLE_COUNT; index++)
                samples[index] = pixels[cellOffset + sampleOffsets[index]];
            addCell(grid, samples);
        }
    }
    return grid;
}
