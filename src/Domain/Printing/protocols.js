import { PRINTER_PROFILES } from './profiles';
import { createEscPosReplyParser, parsePhomemoReplies } from './replies';

/**
 * @typedef {object} PrinterQuery
 * @property {number[]} bytes
 * @property {string} replyKind The `kind` of the reply that answers the query.
 * @property {(value: number) => string | null} getErrorCode The fault that the reply's `value` reports.
 *
 * @typedef {object} PrinterProtocol The commands that differ between printer families.
 * @property {number[]} initialization
 * @property {PrinterQuery[]} statusQueries Sent one at a time. An open cover also reads as no paper, so it is first.
 * @property {PrinterQuery} sequentialQuery Answered only outside raster data, after all earlier bytes.
 * @property {(jobNumber: number) => { bytes: number[], replyKind: string, replyValue?: string }} createCompletionRequest
 *     The bytes that end a job, and the reply that they cause.
 * @property {(value: number | string) => boolean} isProofOfPrint Whether that reply shows that the job is on paper.
 * @property {() => (bytes: Uint8Array) => import('./replies').PrinterReply[]} createReplyParser
 */

const RESET = [0x1b, 0x40];

function getOfflineCause(status) {
    if (status & 0x04) return 'coverOpen';
    if (status & 0x20) return 'paperOut';
    if (status & 0x40) return 'printerFault';
    return null;
}

/** DLE EOT 2 and DLE EOT 4. */
const REAL_TIME_QUERIES = [
    { bytes: [0x10, 0x04, 0x02], replyKind: 'realTimeStatus', getErrorCode: getOfflineCause },
    {
        bytes: [0x10, 0x04, 0x04],
        replyKind: 'realTimeStatus',
        getErrorCode: (status) => (status & 0x60 ? 'paperOut' : null)
    }
];

/** GS r 1. */
const PAPER_SENSOR_QUERY = {
    bytes: [0x1d, 0x72, 0x01],
    replyKind: 'paperSensor',
    getErrorCode: (status) => (status & 0x0c ? 'paperOut' : null)
};

function createPhomemoQuery({ code, replyKind, faultValue, errorCode }) {
    return { bytes: [0x1f, 0x11, code], replyKind, getErrorCode: (value) => (value === faultValue ? errorCode : null) };
}

const PHOMEMO_PAPER_QUERY = createPhomemoQuery({
    code: 0x11,
    replyKind: 'paper',
    faultValue: 0x88,
    errorCode: 'paperOut'
});

/** GS ( H: the printer echoes the four characters once the preceding data has printed. */
function createProcessIdRequest(jobNumber) {
    const processId = String(jobNumber % 10000).padStart(4, '0');
    const idBytes = Array.from(processId, (digit) => digit.charCodeAt(0));
    return {
        bytes: [0x1d, 0x28, 0x48, 0x06, 0x00, 0x30, 0x30, ...idBytes],
        replyKind: 'processId',
        replyValue: processId
    };
}

/** @type {Record<string, PrinterProtocol>} */
const PRINTER_PROTOCOLS = {
    generic: {
        initialization: RESET,
        statusQueries: REAL_TIME_QUERIES,
        sequentialQuery: PAPER_SENSOR_QUERY,
        createCompletionRequest: () => PAPER_SENSOR_QUERY,
        isProofOfPrint: (status) => PAPER_SENSOR_QUERY.getErrorCode(status) === null,
        createReplyParser: createEscPosReplyParser
    },
    epson: {
        initialization: RESET,
        statusQueries: REAL_TIME_QUERIES,
        sequentialQuery: PAPER_SENSOR_QUERY,
        createCompletionRequest: createProcessIdRequest,
        isProofOfPrint: () => true,
        createReplyParser: createEscPosReplyParser
    },
    phomemo: {
        // 1F 11 02 sets the density. Other 1F 11 codes are not safe to try: one starts a firmware update.
        initialization: [...RESET, 0x1f, 0x11, 0x02, 0x03],
        statusQueries: [
            createPhomemoQuery({ code: 0x12, replyKind: 'cover', faultValue: 0x99, errorCode: 'coverOpen' }),
            PHOMEMO_PAPER_QUERY,
            createPhomemoQuery({ code: 0x13, replyKind: 'temperature', faultValue: 0xa9, errorCode: 'overheated' })
        ],
        sequentialQuery: PHOMEMO_PAPER_QUERY,
        createCompletionRequest: () => ({ bytes: [], replyKind: 'finished' }),
        // A Phomemo accepts a job without paper.
        isProofOfPrint: () => false,
        createReplyParser: () => parsePhomemoReplies
    }
};

/** @returns {PrinterProtocol} */
export function getProtocol({ profileId }) {
    return PRINTER_PROTOCOLS[PRINTER_PROFILES[profileId].protocolId];
}
