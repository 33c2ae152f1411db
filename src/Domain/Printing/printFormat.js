import { createPrinter, CUT_SIZES, getPaperDotCount, PRINTER_PROFILES } from './profiles';

/** Layouts are measured in units of one dot at 203 dpi, so that type has one physical size on every printer. */
export const UNITS_PER_MM = 8;

const UNPAIRED_PRINTER = createPrinter({ profileId: 'generic-58' });

/**
 * @typedef {object} PrintFormat
 * @property {number} paperDotCount The width of every raster.
 * @property {number} dotsPerUnit
 * @property {number} width The width of a card in units. The card is centered on the paper.
 * @property {number} height The height of a card in units. On a cutter, every piece has exactly this height.
 * @property {{ widthMm: number, lengthMm: number, offsetMm: number } | null} cut Null for a printer without a cutter.
 */

/**
 * @param {import('./types').Printer | null} pairedPrinter Null selects 58 mm paper, for previews.
 * @returns {PrintFormat}
 */
export function getPrintFormat(pairedPrinter) {
    const printer = pairedPrinter ?? UNPAIRED_PRINTER;
    const { dotsPerMm, hasCutter } = PRINTER_PROFILES[printer.profileId];
    const paperDotCount = getPaperDotCount(printer);
    const dotsPerUnit = dotsPerMm / UNITS_PER_MM;

    if (!hasCutter) {
        const width = paperDotCount / dotsPerUnit;
        const height = Math.round((width * CUT_SIZES.card.lengthMm) / CUT_SIZES.card.widthMm);
        return { paperDotCount, dotsPerUnit, width, height, cut: null };
    }

    const cut = { ...CUT_SIZES[printer.cutSize], offsetMm: printer.cutterOffsetMm };
    const height = Math.round((cut.lengthMm - cut.offsetMm) * UNITS_PER_MM);
    return { paperDotCount, dotsPerUnit, width: cut.widthMm * UNITS_PER_MM, height, cut };
}
