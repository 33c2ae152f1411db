const POLYNOMIAL = 0xedb88320;

/** Entry n is the checksum contribution of the byte n followed by `zeroByteCount` zero bytes. */
function createTable(zeroByteCount) {
    return new Int32Array(256).map((_, byte) => {
        let remainder = byte;
        for (let bit = 0; bit < 8 * (zeroByteCount + 1); bit++) {
            remainder = remainder & 1 ? (remainder >>> 1) ^ POLYNOMIAL : remainder >>> 1;
        }
        return remainder;
    });
}

/**
 * Returns `updateCrc32(checksum, bytes)`, which extends a CRC-32 that starts at 0. It reads four bytes per step,
 * which halves the cost on Hermes, so `bytes.byteOffset` must be a multiple of 4.
 */
export function createCrc32Updater() {
    const tables = [0, 1, 2, 3].map(createTable);

    return function updateCrc32(checksum, bytes) {
        const [table0, table1, table2, table3] = tables;
        const wordCount = bytes.length >> 2;
        const words = new Int32Array(bytes.buffer, bytes.byteOffset, wordCount);
        let crc = ~checksum;
        for (let index = 0; index < wordCount; index++) {
            crc ^= words[index];
            crc = table3[crc & 255] ^ table2[(crc >>> 8) & 255] ^ table1[(crc >>> 16) & 255] ^ table0[crc >>> 24];
        }
        for (let index = wordCount * 4; index < bytes.length; index++) {
            crc = (crc >>> 8) ^ table0[(crc ^ bytes[index]) & 255];
        }
        return ~crc >>> 0;
    };
}
