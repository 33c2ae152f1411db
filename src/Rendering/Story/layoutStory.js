import { CARD_ASPECT_RATIO } from 'Constants/cards';
import { clampValue } from 'Utils/clampValue';

export const STORY_SIZE = { width: 1080, height: 1920 };

/** With more cards, their credits would be too small to read. */
export const MAX_STORY_CARD_COUNT = 30;

/** Between the heading and the footer, which stay clear of the controls that story viewers draw at both ends. */
const CARD_AREA = { y: 370, width: 960, height: 1330 };

const MAX_CARD_WIDTH = 780;
const MAX_TILTED_CARD_COUNT = 6;
const TILT_DEGREES = 2.5;

// Fractions of the card width.
const COLUMN_GAP = 0.1;
const CREDIT_SIZE = 0.08;

const CREDIT_SIZE_RANGE = { min: 19, max: 48 };

/** The height below a card, in font sizes: a margin, two lines and the gap to the next row. */
const CREDIT_HEIGHT = 3.2;

/** @typedef {{ x: number, y: number, width: number, height: number, tiltDegrees: number, creditSize: number }} CardSlot */

function measureGrid(cardCount, width) {
    const creditSize = Math.round(clampValue(width * CREDIT_SIZE, CREDIT_SIZE_RANGE.min, CREDIT_SIZE_RANGE.max));
    const height = width / CARD_ASPECT_RATIO;
    const columnStride = width * (1 + COLUMN_GAP);
    const maxColumnCount = Math.floor((CARD_AREA.width + width * COLUMN_GAP) / columnStride);
    const rowCount = Math.ceil(cardCount / maxColumnCount);
    return { width, height, creditSize, columnStride, rowStride: height + CREDIT_HEIGHT * creditSize, rowCount };
}

function findLargestGrid(cardCount) {
    let grid = measureGrid(cardCount, MAX_CARD_WIDTH);
    while (grid.rowCount * grid.rowStride > CARD_AREA.height) grid = measureGrid(cardCount, grid.width - 1);
    return grid;
}

/**
 * Arranges the cards as large as they fit, in centered rows whose lengths differ by at most one.
 *
 * @returns {CardSlot[]}
 */
export function layoutStory(cardCount) {
    const { width, height, creditSize, columnStride, rowStride, rowCount } = findLargestGrid(cardCount);
    const top = CARD_AREA.y + (CARD_AREA.height - rowCount * rowStride) / 2;
    const tiltDegrees = cardCount <= MAX_TILTED_CARD_COUNT ? TILT_DEGREES : 0;
    // A single row would leave the story half empty, so it runs diagonally.
    const columnStepY = rowCount === 1 ? height * 0.6 : 0;
    const countCardsAbove = (rowIndex) => Math.round((rowIndex * cardCount) / rowCount);

    function layoutRow(_, rowIndex) {
        const columnCount = countCardsAbove(rowIndex + 1) - countCardsAbove(rowIndex);
        return Array.from({ length: columnCount }, (__, columnIndex) => {
            const centerOffset = columnIndex - (columnCount - 1) / 2;
            return {
                x: (STORY_SIZE.width - width) / 2 + centerOffset * columnStride,
                y: top + rowIndex * rowStride + centerOffset * columnStepY,
                width,
                height,
                tiltDegrees: (rowIndex + columnIndex) % 2 === 0 ? -tiltDegrees : tiltDegrees,
                creditSize
            };
        });
    }

    return Array.from({ length: rowCount }, layoutRow).flat();
}
