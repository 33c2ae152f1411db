import { crc32, deflateSync } from 'node:zlib';

import { hashText } from 'Utils/hash';

const WIDTH = 122;
const CARD_HEIGHT = 170;
const ART_HEIGHT = 89;
const PNG_SIGNATURE = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');
const GRAYSCALE_8_BIT_HEADER = Buffer.from([8, 0, 0, 0, 0]);

function encodeInteger(value) {
    const bytes = Buffer.alloc(4);
    bytes.writeUInt32BE(value);
    return bytes;
}

function createChunk(type, ...data) {
    const content = Buffer.concat([Buffer.from(type), ...data]);
    return Buffer.concat([encodeInteger(content.length - type.length), content, encodeInteger(crc32(content))]);
}

/** Returns a striped grayscale PNG with a card's proportions. It takes a millisecond, and does not load CanvasKit. */
export async function createSwatchImage({ printingId, side, size }) {
    const seed = hashText(printingId + side);
    const height = size === 'art_crop' ? ART_HEIGHT : CARD_HEIGHT;
    const rows = Array.from({ length: height }, (_, y) => {
        const luminance = 48 + ((seed + y * (1 + (seed % 7))) % 192);
        return Buffer.alloc(1 + WIDTH, luminance).fill(0, 0, 1);
    });
    return Buffer.concat([
        PNG_SIGNATURE,
        createChunk('IHDR', encodeInteger(WIDTH), encodeInteger(height), GRAYSCALE_8_BIT_HEADER),
        createChunk('IDAT', deflateSync(Buffer.concat(rows))),
        createChunk('IEND')
    ]);
}
