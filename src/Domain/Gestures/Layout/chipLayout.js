import { intersectsCircle } from '../geometry';
import { getLethalFraction, isDesignation } from 'Domain/Game/stats';

export const SEAT_PADDING_DP = 10;
export const CAPTION_HEIGHT_DP = 22;

const REGULAR_CHIP_DP = { width: 62, height: 30, columnGap: 4, rowGap: 14 };
const COMPACT_CHIP_DP = { width: 48, height: 23, columnGap: 3, rowGap: 4 };
const REGULAR_GRID_WIDTH_RATIO = 0.36;
const MIN_LIFE_WIDTH_DP = 100;
const MIN_CAPTION_WIDTH_DP = 164;

/** Below this seat width the caption runs under the chips instead of beside them. */
const NARROW_SEAT_WIDTH_DP = 270;

export function isNarrowSeat({ width, scale }) {
    return width < NARROW_SEAT_WIDTH_DP * scale;
}

/** Returns a column-major grid at the left of the seat. Its first cell is reserved for the seat number. */
function createGrid(seatLayout, chipSize, maxRight) {
    const { scale } = seatLayout;
    const padding = SEAT_PADDING_DP * scale;
    const width = chipSize.width * scale;
    const height = chipSize.height * scale;
    const columnPitch = width + chipSize.columnGap * scale;
    const rowPitch = height + chipSize.rowGap;
    const bottom = seatLayout.height - (isNarrowSeat(seatLayout) ? CAPTION_HEIGHT_DP * scale + padding / 2 : padding);
    const rowCount = Math.max(2, Math.floor((bottom - padding - height) / rowPitch) + 1);
    const columnCount = Math.floor((maxRight - padding - width) / columnPitch) + 1;

    const getChipBox = (chipIndex) => ({
        x: padding + Math.floor((chipIndex + 1) / rowCount) * columnPitch + width / 2,
        y: padding + ((chipIndex + 1) % rowCount) * rowPitch + height / 2,
        width,
        height
    });
    const seatNumber = { x: padding + height / 2, y: padding + height / 2, width: height, height };
    return { capacity: Math.max(0, rowCount * columnCount - 1), seatNumber, getChipBox };
}

function selectGrid(seatLayout, chipCount) {
    const { width, scale, dial } = seatLayout;
    const topEdge = { x: width / 2, y: 0, width, height: 0 };
    const freeWidth = intersectsCircle(topEdge, dial) ? dial.x - dial.radius + SEAT_PADDING_DP / 2 : width;

    const regularGrid = createGrid(seatLayout, REGULAR_CHIP_DP, Math.min(freeWidth, width * REGULAR_GRID_WIDTH_RATIO));
    if (chipCount <= regularGrid.capacity) return regularGrid;
    const reservedWidth = (isNarrowSeat(seatLayout) ? MIN_LIFE_WIDTH_DP : MIN_CAPTION_WIDTH_DP) * scale;
    return createGrid(seatLayout, COMPACT_CHIP_DP, Math.min(freeWidth, width - reservedWidth));
}

/** Keeps the `count` stats that are nearest to lethal, in their original order. */
function selectUrgentStats(statValues, count) {
    const urgentStatValues = statValues
        .map((statValue, index) => ({ statValue, index, fraction: getLethalFraction(statValue) }))
        .sort((first, second) => second.fraction - first.fraction || first.index - second.index)
        .slice(0, count)
        .map(({ statValue }) => statValue);
    return statValues.filter((statValue) => urgentStatValues.includes(statValue));
}

/** A designation shows no number, so its chip is a circle at the left of the `cell`. */
function createChip(statValue, cell) {
    const width = isDesignation(statValue.stat) ? cell.height : cell.width;
    return { ...statValue, ...cell, x: cell.x - (cell.width - width) / 2, width };
}

/** Chips wrap into columns, then become compact. Stats that still do not fit are counted by an `overflow` chip. */
export function computeChipLayout(seatLayout, statValues) {
    const { capacity, seatNumber, getChipBox } = selectGrid(seatLayout, statValues.length);
    const visibleCount = statValues.length <= capacity ? statValues.length : Math.max(0, capacity - 1);
    const hiddenCount = statValues.length - visibleCount;
    return {
        seatNumber,
        chips: selectUrgentStats(statValues, visibleCount).map((entry, index) => createChip(entry, getChipBox(index))),
        overflow: hiddenCount > 0 ? { hiddenCount, ...getChipBox(visibleCount) } : null
    };
}
