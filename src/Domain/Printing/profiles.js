/**
 * @typedef {object} PrinterProfile
 * @property {'generic' | 'phomemo' | 'epson'} protocolId Selects the commands in protocols.js.
 * @property {('ble' | 'wifi')[]} transports
 * @property {number} dotsPerMm
 * @property {{ widthMm: number, dotCount: number }[]} papers The rolls that fit. The first is the default.
 * @property {boolean} hasCutter
 * @property {number} tearFeedMm The blank paper that carries the last row past the tear bar.
 * @property {number} minSpeedMmPerSecond The slowest head speed of the family, for estimating the print time.
 */

/** @type {Record<import('./types').Printer['profileId'], PrinterProfile>} */
export const PRINTER_PROFILES = {
    'epson-tm-m30': {
        protocolId: 'epson',
        transports: ['wifi'],
        dotsPerMm: 8,
        papers: [{ widthMm: 80, dotCount: 576 }],
        hasCutter: true,
        tearFeedMm: 0,
        minSpeedMmPerSecond: 150
    },
    'generic-58': {
        protocolId: 'generic',
        transports: ['ble', 'wifi'],
        dotsPerMm: 8,
        papers: [{ widthMm: 58, dotCount: 384 }],
        hasCutter: false,
        tearFeedMm: 12,
        minSpeedMmPerSecond: 40
    },
    'generic-80': {
        protocolId: 'generic',
        transports: ['ble', 'wifi'],
        dotsPerMm: 8,
        papers: [
            { widthMm: 80, dotCount: 576 },
            { widthMm: 58, dotCount: 384 }
        ],
        hasCutter: false,
        tearFeedMm: 15,
        minSpeedMmPerSecond: 80
    },
    'phomemo-203': {
        protocolId: 'phomemo',
        transports: ['ble'],
        dotsPerMm: 8,
        papers: [{ widthMm: 53, dotCount: 384 }],
        hasCutter: false,
        tearFeedMm: 8,
        minSpeedMmPerSecond: 6
    },
    'phomemo-300': {
        protocolId: 'phomemo',
        transports: ['ble'],
        dotsPerMm: 300 / 25.4,
        papers: [{ widthMm: 53, dotCount: 576 }],
        hasCutter: false,
        tearFeedMm: 8,
        minSpeedMmPerSecond: 8
    }
};

export const CUT_SIZES = {
    card: { widthMm: 63, lengthMm: 88 },
    sleeve: { widthMm: 66, lengthMm: 91 }
};

const DEFAULT_CUTTER_OFFSET_MM = 9.5;
export const MAX_CUTTER_OFFSET_MM = 25;

/**
 * Completes `fields` with the default transport, paper and cutter settings of `fields.profileId`.
 *
 * @returns {import('./types').Printer}
 */
export function createPrinter(fields) {
    const { transports, papers } = PRINTER_PROFILES[fields.profileId];
    return {
        transport: transports[0],
        paperWidthMm: papers[0].widthMm,
        cutSize: 'card',
        cutterOffsetMm: DEFAULT_CUTTER_OFFSET_MM,
        ...fields
    };
}

export function listProfileIds(transport) {
    return Object.keys(PRINTER_PROFILES).filter((id) => PRINTER_PROFILES[id].transports.includes(transport));
}

/** Returns the number of dots in one row on the printer's roll. */
export function getPaperDotCount({ profileId, paperWidthMm }) {
    return PRINTER_PROFILES[profileId].papers.find(({ widthMm }) => widthMm === paperWidthMm).dotCount;
}

/** Returns an upper bound of the time that the head takes to print and feed out pieces of `rowCounts` rows. */
export function estimatePrintTimeMs({ profileId }, rowCounts) {
    const { dotsPerMm, tearFeedMm, minSpeedMmPerSecond } = PRINTER_PROFILES[profileId];
    const lengthMm = rowCounts.reduce((sum, rowCount) => sum + rowCount / dotsPerMm + tearFeedMm, 0);
    return Math.ceil((lengthMm / minSpeedMmPerSecond) * 1000);
}
