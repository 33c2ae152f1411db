const RASTER_COMMAND = [0x1d, 0x76, 0x30, 0x00];
export const BAND_HEADER_LENGTH = RASTER_COMMAND.length + 4;

const DLE = 0x10;
const REAL_TIME_CODES = [0x04, 0x05, 0x14];

/** Printers execute DLE EOT, DLE ENQ and DLE DC4 even inside image data. Moves the one dot of each such DLE. */
function removeRealTimeCommands(bytes) {
    for (let index = bytes.indexOf(DLE); index !== -1; index = bytes.indexOf(DLE, index + 1)) {
        if (REAL_TIME_CODES.includes(bytes[index + 1])) bytes[index] = DLE >> 1;
    }
}

/** Returns the raster's rows, each centered in `rowLength` bytes. */
function centerRows({ width, height, bytes }, rowLength) {
    const sourceRowLength = width / 8;
    if (sourceRowLength === rowLength) return bytes;

    const marginLength = (rowLength - sourceRowLength) >> 1;
    const rows = new Uint8Array(rowLength * height);
    for (let row = 0; row < height; row++) {
        rows.set(bytes.subarray(row * sourceRowLength, (row + 1) * sourceRowLength), row * rowLength + marginLength);
    }
    return rows;
}

/**
 * Encodes `raster` as consecutive GS v 0 commands, centered on a row of `dotCount` dots.
 *
 * @param {import('./types').Raster} raster
 * @param {{ dotCount: number, bandRowCount: number }} layout `bandRowCount` is at most 255.
 * @returns {Uint8Array}
 */
export function encodeRaster(raster, { dotCount, bandRowCount }) {
    const { width, height, bytes } = raster;
    if (width > dotCount) throw new RangeError(`Raster width ${width} exceeds the paper's dotCount ${dotCount}`);
    if (width % 8 !== 0 || bytes.length !== (width / 8) * height) {
        throw new RangeError(`Raster of ${width} x ${height} dots does not match its byte length ${bytes.length}`);
    }

    const rowLength = dotCount / 8;
    const rows = centerRows(raster, rowLength);
    const commands = new Uint8Array(rows.length + Math.ceil(height / bandRowCount) * BAND_HEADER_LENGTH);
    let offset = 0;
    for (let firstRow = 0; firstRow < height; firstRow += bandRowCount) {
        const rowCount = Math.min(bandRowCount, height - firstRow);
        const band = rows.subarray(firstRow * rowLength, (firstRow + rowCount) * rowLength);
        commands.set([...RASTER_COMMAND, rowLength, 0, rowCount, 0], offset);
        commands.set(band, offset + BAND_HEADER_LENGTH);
        offset += BAND_HEADER_LENGTH + band.length;
    }
    removeRealTimeCommands(commands);
    return commands;
}
