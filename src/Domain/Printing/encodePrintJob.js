import { BAND_HEADER_LENGTH, encodeRaster } from './encodeRaster';
import { getPaperDotCount, PRINTER_PROFILES } from './profiles';
import { getProtocol } from './protocols';

/** GS V 66 0 feeds the last row to the blade and cuts. */
const FEED_AND_CUT = [0x1d, 0x56, 0x42, 0x00];
const FEED_LINES = [0x1b, 0x64];
const PHOMEMO_LINE_MM = 2;

/**
 * GS a makes the printer report cover, error and paper changes without a query. Over TCP, a query cannot reach a
 * printer that has stopped with a full receive buffer.
 */
const ENABLE_AUTOMATIC_STATUS = [0x1d, 0x61, 0x0e];

/** Some firmware ignores the high byte of a band's row count. */
export const MAX_BAND_ROW_COUNT = 255;
/** Generic Bluetooth printers have a receive buffer of a few kilobytes. */
const SMALL_BAND_ROW_COUNT = 24;

function getBandLayout(printer) {
    const hasSmallBuffer = printer.transport === 'ble' && PRINTER_PROFILES[printer.profileId].protocolId === 'generic';
    return {
        dotCount: getPaperDotCount(printer),
        bandRowCount: hasSmallBuffer ? SMALL_BAND_ROW_COUNT : MAX_BAND_ROW_COUNT
    };
}

function joinBytes(parts) {
    const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
    let offset = 0;
    for (const part of parts) {
        bytes.set(part, offset);
        offset += part.length;
    }
    return bytes;
}

/** Returns the commands that cut a piece off or feed it past the tear bar. */
function encodePieceEnd(printer) {
    const { hasCutter, protocolId, tearFeedMm, dotsPerMm } = PRINTER_PROFILES[printer.profileId];
    if (hasCutter) return FEED_AND_CUT;
    if (protocolId === 'phomemo') return [...FEED_LINES, tearFeedMm / PHOMEMO_LINE_MM];

    // Generic printers disagree on the unit of the feed commands, but not on the height of a blank row.
    const layout = getBandLayout(printer);
    const height = tearFeedMm * dotsPerMm;
    const blankRaster = { width: layout.dotCount, height, bytes: new Uint8Array((layout.dotCount / 8) * height) };
    return encodeRaster(blankRaster, layout);
}

/**
 * Returns all bytes of one job: the initialization, each raster with its cut or feed, and the completion request.
 *
 * @param {import('./types').Raster[]} rasters
 * @param {import('./types').Printer} printer
 * @param {number} [jobNumber] Distinguishes this job's completion reply from that of the previous job.
 * @returns {Uint8Array}
 */
export function encodePrintJob(rasters, printer, jobNumber = 0) {
    const protocol = getProtocol(printer);
    const layout = getBandLayout(printer);
    const pieceEnd = encodePieceEnd(printer);
    return joinBytes([
        protocol.initialization,
        printer.transport === 'wifi' ? ENABLE_AUTOMATIC_STATUS : [],
        ...rasters.flatMap((raster) => [encodeRaster(raster, layout), pieceEnd]),
        protocol.createCompletionRequest(jobNumber).bytes
    ]);
}

/**
 * Returns the bytes that recover from an interrupted job. The printer may still await the rest of a band, so zeros
 * complete the largest possible band; outside a band they are ignored. The spoiled piece is then cut or fed out.
 */
export function encodeResynchronization(printer) {
    const maxDotCount = Math.max(...PRINTER_PROFILES[printer.profileId].papers.map(({ dotCount }) => dotCount));
    const padding = new Uint8Array((maxDotCount / 8) * getBandLayout(printer).bandRowCount + BAND_HEADER_LENGTH);
    return joinBytes([padding, getProtocol(printer).initialization, encodePieceEnd(printer)]);
}
