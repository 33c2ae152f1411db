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

/** In a mask of one bit per sample, the bits that have a neighbor in the same row, and in the same column. */
const HORIZONTAL_PAIR_BITS = 0x7777;
const VERTICAL_PAIR_BITS = 0x0fff;

function countBits(bits) {
    let count = 0;
    for (let remainingBits = bits; remainingBits !== 0; remainingBits &= remainingBits - 1) count++;
    return count;
}

function countCrossings(darkBits) {
    const horizontalCount = countBits((darkBits ^ (darkBits >> 1)) & HORIZONTAL_PAIR_BITS);
    const verticalCount = countBits((darkBits ^ (darkBits >> SAMPLES_PER_SIDE)) & VERTICAL_PAIR_BITS);
    return Math.min(horizontalCount, verticalCount);
}

function measureCell(grid, cellIndex, pixels, cellOffset, sampleOffsets) {
    let min = 255;
    let max = 0;
    let sum = 0;
    for (let index = 0; index < SAMPLE_COUNT; index++) {
        const sample = pixels[cellOffset + sampleOffsets[index]];
        if (sample < min) min = sample;
        if (sample > max) max = sample;
        sum += sample;
    }

    const quarter = (max - min) / 4;
    grid.means[cellIndex] = sum / SAMPLE_COUNT;
    if (max - min < MIN_STROKE_CONTRAST) {
        // Most cells are this even, and the middle of each quarter is close enough to save their second pass.
        grid.lows[cellIndex] = min + quarter / 2;
        grid.highs[cellIndex] = max - quarter / 2;
        return;
    }

    const middle = (min + max) / 2;
    let darkBits = 0;
    let lowSum = 0;
    let lowCount = 0;
    let highSum = 0;
    let highCount = 0;
    for (let index = 0; index < SAMPLE_COUNT; index++) {
        const sample = pixels[cellOffset + sampleOffsets[index]];
        darkBits = darkBits * 2 + (sample < middle ? 1 : 0);
        if (sample <= min + quarter) {
            lowSum += sample;
            lowCount++;
        } else if (sample >= max - quarter) {
            highSum += sample;
            highCount++;
        }
    }
    grid.lows[cellIndex] = lowSum / lowCount;
    grid.highs[cellIndex] = highSum / highCount;
    grid.crossingCounts[cellIndex] = countCrossings(darkBits);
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

    const createValues = () => new Array(columnCount * rowCount).fill(0);
    const grid = {
        columnCount,
        rowCount,
        means: createValues(),
        highs: createValues(),
        lows: createValues(),
        crossingCounts: createValues()
    };
    for (let row = 0; row < rowCount; row++) {
        for (let column = 0; column < columnCount; column++) {
            measureCell(grid, row * columnCount + column, pixels, getOffset(column, row), sampleOffsets);
        }
    }
    return grid;
}
