import { intersectsCircle, rotateSize, toBoardPoint } from '../geometry';
import { clampValue } from 'Utils/clampValue';

/**
 * @typedef {object} StripLayout A Frame with these further properties, in its local coordinates.
 * @property {import('../geometry').Box} header
 * @property {import('../geometry').Box[]} lanes Two lanes. Each is a label followed by `cellCount` amount cells.
 * @property {number} labelWidth
 * @property {number} cellWidth
 * @property {number} cellCount
 */

const MIN_SIZE_DP = { width: 280, height: 144 };
const MAX_SIZE_DP = { width: 400, height: 190 };
const PADDING_DP = 8;
const HEADER_HEIGHT_DP = 30;
const LANE_GAP_DP = 5;
const LABEL_WIDTH_DP = 26;
const MIN_CELL_WIDTH_DP = 44;

/** Returns the width that the dial covers at one side of `seat`. */
function getDialOverlap({ width, height, dial, isMirrored }) {
    const dialSideEdge = { x: isMirrored ? 0 : width, y: height / 2, width: 0, height };
    return intersectsCircle(dialSideEdge, dial) ? dial.radius - Math.abs(dial.x - dialSideEdge.x) : 0;
}

/** The strip fits beside the dial. On a small seat it covers the dial's corner, then extends outward. */
function computeStripFrame(seat, boardSize) {
    const freeWidth = seat.width - getDialOverlap(seat);
    const width = clampValue(freeWidth, MIN_SIZE_DP.width * seat.scale, MAX_SIZE_DP.width * seat.scale);
    const height = clampValue(seat.height, MIN_SIZE_DP.height * seat.scale, MAX_SIZE_DP.height * seat.scale);

    const offsetX = Math.min(Math.max(freeWidth, width) / 2, seat.width - width / 2);
    const center = toBoardPoint(seat, { x: seat.isMirrored ? seat.width - offsetX : offsetX, y: seat.height / 2 });
    const extent = rotateSize({ width, height }, seat.rotation);
    return {
        x: clampValue(center.x, extent.width / 2, boardSize.width - extent.width / 2),
        y: clampValue(center.y, extent.height / 2, boardSize.height - extent.height / 2),
        width,
        height,
        rotation: seat.rotation
    };
}

/** @returns {StripLayout} */
export function computeStripLayout(seat, boardSize) {
    const frame = computeStripFrame(seat, boardSize);
    const padding = PADDING_DP * seat.scale;
    const headerHeight = HEADER_HEIGHT_DP * seat.scale;
    const labelWidth = LABEL_WIDTH_DP * seat.scale;
    const width = frame.width - 2 * padding;
    const lanePitch = (frame.height - 2 * padding - headerHeight) / 2;
    const cellCount = Math.floor((width - labelWidth) / (MIN_CELL_WIDTH_DP * seat.scale));
    const createRow = (top, height) => ({ x: frame.width / 2, y: top + height / 2, width, height });

    return {
        ...frame,
        header: createRow(padding, headerHeight),
        lanes: [0, 1].map((laneIndex) =>
            createRow(padding + headerHeight + LANE_GAP_DP + laneIndex * lanePitch, lanePitch - LANE_GAP_DP)
        ),
        labelWidth,
        cellCount,
        cellWidth: (width - labelWidth) / cellCount
    };
}

/** Returns the step in a lane's first cell. The cells scroll once `selectedStep` passes the middle. */
export function getFirstVisibleStep({ cellCount }, selectedStep) {
    return Math.max(0, selectedStep - Math.floor(cellCount / 2));
}

/** Returns the index of the cell at `localX`, or null over the lane's label. */
export function findCellIndex({ lanes: [lane], labelWidth, cellWidth, cellCount }, localX) {
    const cellIndex = Math.floor((localX - (lane.x - lane.width / 2) - labelWidth) / cellWidth);
    return cellIndex < 0 ? null : Math.min(cellIndex, cellCount - 1);
}
