/** @typedef {{ kind: string, value: number | string | null }} PrinterReply */

const AUTOMATIC_STATUS_LENGTH = 4;
const BLOCK_HEADERS = [0x37, 0x5f];
const PROCESS_ID_BLOCK = 0x22;

const PHOMEMO_STATUS_KINDS = { 0x03: 'temperature', 0x05: 'cover', 0x06: 'paper', 0x0f: 'finished' };

function getAutomaticStatusErrorCode([printerStatus, errorStatus, paperStatus]) {
    if (printerStatus & 0x20) return 'coverOpen';
    if (paperStatus & 0x0c) return 'paperOut';
    if (errorStatus & 0x2c) return 'printerFault';
    return null;
}

/** Returns the reply in `frame`, or null while the frame is incomplete. The first byte's fixed bits give its kind. */
function parseEscPosFrame(frame) {
    const [header] = frame;
    if (BLOCK_HEADERS.includes(header)) {
        if (frame[frame.length - 1] !== 0) return null;
        const kind = frame[1] === PROCESS_ID_BLOCK ? 'processId' : 'unknown';
        return { kind, value: String.fromCharCode(...frame.slice(2, -1)) };
    }
    if ((header & 0x93) === 0x10) {
        if (frame.length < AUTOMATIC_STATUS_LENGTH) return null;
        return { kind: 'automaticStatus', value: getAutomaticStatusErrorCode(frame) };
    }
    if ((header & 0x93) === 0x12) return { kind: 'realTimeStatus', value: header };
    return { kind: (header & 0x90) === 0 ? 'paperSensor' : 'unknown', value: header };
}

/** Returns a parser for one connection's byte stream, in which a reply may span several reads. */
export function createEscPosReplyParser() {
    let frame = [];

    return function parseReplies(bytes) {
        const replies = [];
        for (const byte of bytes) {
            frame.push(byte);
            const reply = parseEscPosFrame(frame);
            if (reply) {
                replies.push(reply);
                frame = [];
            }
        }
        return replies;
    };
}

/** Parses one notification. An unknown frame has an unknown length, so the bytes after it are ignored too. */
export function parsePhomemoReplies(bytes) {
    const [header, first, second] = bytes;
    if (header === 0x01 && bytes.length >= 2) {
        return [{ kind: 'credit', value: first }, ...parsePhomemoReplies(bytes.subarray(2))];
    }
    if (header === 0x02 && bytes.length >= 3) {
        return [{ kind: 'packetLength', value: first | (second << 8) }, ...parsePhomemoReplies(bytes.subarray(3))];
    }
    if (header === 0x1a && bytes.length >= 3 && PHOMEMO_STATUS_KINDS[first]) {
        return [{ kind: PHOMEMO_STATUS_KINDS[first], value: second }, ...parsePhomemoReplies(bytes.subarray(3))];
    }
    return [];
}
