import { computeStripLayout } from './stripLayout';
import { intersectsCircle, intersectsFrame, rotateSize, toLocalPoint } from '../geometry';
import { clampValue } from 'Utils/clampValue';

/**
 * @typedef {object} SeatLayout A Frame with these further properties.
 * @property {number} seatIndex
 * @property {number} scale The size factor of chips and labels: 1 on a phone.
 * @property {{ x: number, y: number, radius: number }} dial The area that the dial covers, in local coordinates.
 * @property {boolean} isMirrored The dial covers the left corner, so the seat number and chips are on the right.
 * @property {import('./stripLayout').StripLayout} strip
 * @property {number[]} coveringSeatIndexes The seats whose strips overlap this seat, including its own.
 */

export const BAR_HEIGHT_DP = 44;
export const SEAT_GAP_DP = 6;
export const TOUCH_TARGET_DP = 44;

const UNSCALED_BOARD_SIDE_DP = 560;
const UNSCALED_SEAT_SIDE_DP = 300;
const MAX_SCALE = 1.35;
const MIN_DIAL_RADIUS_DP = 50;
const MAX_DIAL_RADIUS_DP = 84;
const MICROPHONE_RADIUS_RATIO = 0.53;

const ROTATIONS_BY_EDGE = { S: 0, W: 90, N: 180, E: 270 };

// Rows from top to bottom, by player count. A cell is a seat number and the compass edge where its player sits.
// The center bar follows the first half of the rows, rounded down.
const PORTRAIT_GRIDS = {
    2: ['1N', '2S'],
    3: ['1W 2E', '3S'],
    4: ['1W 2E', '4W 3E'],
    5: ['1W 2E', '5W 3E', '4S'],
    6: ['1N', '6W 2E', '5W 3E', '4S'],
    7: ['1N 2N', '7W 3E', '6W 4E', '5S'],
    8: ['1N 2N', '8W 3E', '7W 4E', '6S 5S']
};
const LANDSCAPE_GRIDS = {
    2: ['1N', '2S'],
    3: ['1N 2N', '3S'],
    4: ['1N 2N', '4S 3S'],
    5: ['1N 2N', '5S 4S 3S'],
    6: ['1N 2N 3N', '6S 5S 4S'],
    7: ['1W 2N 3N 4E', '7S 6S 5S'],
    8: ['1W 2N 3N 4E', '8W 7S 6S 5E']
};

function parseRow(row) {
    return row.split(' ').map((cell) => ({ seatIndex: Number(cell[0]) - 1, rotation: ROTATIONS_BY_EDGE[cell[1]] }));
}

/** Returns a row's share of the height. Sideways seats need the most, because their text runs along it. */
function getRowWeight(cells, isPortrait) {
    if (!isPortrait || cells[0].rotation === ROTATIONS_BY_EDGE.W) return 1;
    return cells.length === 1 ? 0.62 : 0.85;
}

/** Returns each seat's frame, and `barY`, the center of the bar. */
function computeSeatFrames({ width, height }, playerCount) {
    const isPortrait = height >= width;
    const rows = (isPortrait ? PORTRAIT_GRIDS : LANDSCAPE_GRIDS)[playerCount].map(parseRow);
    const firstLowerRowIndex = Math.floor(rows.length / 2);
    const totalWeight = rows.reduce((sum, cells) => sum + getRowWeight(cells, isPortrait), 0);
    const heightPerWeight = (height - BAR_HEIGHT_DP - SEAT_GAP_DP * (rows.length - 2)) / totalWeight;

    const frames = [];
    let rowTop = 0;
    let barY = 0;
    rows.forEach((cells, rowIndex) => {
        const cellSize = {
            width: (width - SEAT_GAP_DP * (cells.length - 1)) / cells.length,
            height: heightPerWeight * getRowWeight(cells, isPortrait)
        };
        cells.forEach(({ seatIndex, rotation }, columnIndex) => {
            const x = columnIndex * (cellSize.width + SEAT_GAP_DP) + cellSize.width / 2;
            frames[seatIndex] = { x, y: rowTop + cellSize.height / 2, ...rotateSize(cellSize, rotation), rotation };
        });
        const isAboveBar = rowIndex + 1 === firstLowerRowIndex;
        if (isAboveBar) barY = rowTop + cellSize.height + BAR_HEIGHT_DP / 2;
        rowTop += cellSize.height + (isAboveBar ? BAR_HEIGHT_DP : SEAT_GAP_DP);
    });
    return { frames, barY };
}

function computeDialLayout({ width, height }, barY) {
    const fittedRadius = Math.min(Math.min(width, height) / 6, Math.max(width, height) / 12);
    const radius = Math.round(clampValue(fittedRadius, MIN_DIAL_RADIUS_DP, MAX_DIAL_RADIUS_DP));
    const microphoneRadius = Math.round(radius * MICROPHONE_RADIUS_RATIO);
    return { x: width / 2, y: barY, radius, microphoneRadius, touchRadius: microphoneRadius + TOUCH_TARGET_DP };
}

/** Chips and labels grow on a tablet, as far as its smallest seat allows. */
function computeScale({ width, height }, frames) {
    const seatScales = frames.map((frame) => Math.sqrt(frame.width * frame.height) / UNSCALED_SEAT_SIDE_DP);
    return clampValue(Math.min(Math.min(width, height) / UNSCALED_BOARD_SIDE_DP, ...seatScales), 1, MAX_SCALE);
}

function listCoveringSeatIndexes(frame, seats) {
    return seats.filter(({ strip }) => intersectsFrame(strip, frame)).map(({ seatIndex }) => seatIndex);
}

/**
 * Drawing and hit testing both read this layout.
 *
 * @returns {{ width: number, height: number, dial: object, barCoveringSeatIndexes: number[], seats: SeatLayout[] }}
 */
export function computeBoardLayout({ width, height }, playerCount) {
    const boardSize = { width, height };
    const { frames, barY } = computeSeatFrames(boardSize, playerCount);
    const dial = computeDialLayout(boardSize, barY);
    const scale = computeScale(boardSize, frames);

    const seats = frames.map((frame, seatIndex) => {
        const localDial = { ...toLocalPoint(frame, dial), radius: dial.radius + SEAT_GAP_DP };
        const leftEdge = { x: 0, y: frame.height / 2, width: 0, height: frame.height };
        const seat = { ...frame, seatIndex, scale, dial: localDial, isMirrored: intersectsCircle(leftEdge, localDial) };
        return { ...seat, strip: computeStripLayout(seat, boardSize) };
    });
    const barFrame = { x: dial.x, y: barY, width, height: BAR_HEIGHT_DP - SEAT_GAP_DP, rotation: 0 };
    return {
        width,
        height,
        dial,
        barCoveringSeatIndexes: listCoveringSeatIndexes(barFrame, seats),
        seats: seats.map((seat) => ({ ...seat, coveringSeatIndexes: listCoveringSeatIndexes(seat, seats) }))
    };
}
