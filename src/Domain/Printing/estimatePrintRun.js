import { getPrintFormat, UNITS_PER_MM } from './printFormat';
import { PRINTER_PROFILES } from './profiles';

/** The length of a header with a two-line subtitle, on a printer without a cutter. */
const ROLL_HEADER_LENGTH_MM = 28;

/** An allowance for the cut and the printer's confirmation. */
const PIECE_OVERHEAD_MS = 300;

/** Returns the approximate `lengthMm` and `durationMs` of single-faced whole cards and pack headers on `printer`. */
export function estimatePrintRun(printer, { cardCount, headerCount = 0 }) {
    const { tearFeedMm, minSpeedMmPerSecond } = PRINTER_PROFILES[printer.profileId];
    const { cut, height } = getPrintFormat(printer);
    const cardLengthMm = cut?.lengthMm ?? height / UNITS_PER_MM + tearFeedMm;
    const headerLengthMm = cut?.lengthMm ?? ROLL_HEADER_LENGTH_MM + tearFeedMm;
    const lengthMm = cardCount * cardLengthMm + headerCount * headerLengthMm;
    const durationMs = (lengthMm / minSpeedMmPerSecond) * 1000 + (cardCount + headerCount) * PIECE_OVERHEAD_MS;
    return { lengthMm, durationMs };
}
