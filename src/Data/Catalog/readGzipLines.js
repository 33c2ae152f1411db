import { Gunzip, strFromU8 } from 'fflate';

import { createCrc32Updater } from 'Utils/crc32';
import { decodeBase64 } from 'Utils/encoding';
import { createCodedError } from 'Utils/errors';

const BYTES_PER_READ = 49152;
/** Inflates to about 30 kB. */
const BYTES_PER_STEP = 4096;
const GZIP_TRAILER_BYTES = 8;
/** The longest line of a real file has 90 kB. */
const MAX_LINE_BYTES = 4 * 1024 * 1024;

/** fflate does not verify checksums, so `members` collects the end offset and CRC-32 of each gzip member. */
function createLineInflater(fileSize, onLine) {
    const updateCrc32 = createCrc32Updater();
    const members = [{ endOffset: fileSize, checksum: 0 }];
    let partialLine = '';

    const gunzip = new Gunzip((bytes, isFinal) => {
        const member = members[members.length - 1];
        member.checksum = updateCrc32(member.checksum, bytes);

        const text = strFromU8(bytes, true);
        let lineStart = 0;
        for (let lineEnd = text.indexOf('\n'); lineEnd >= 0; lineEnd = text.indexOf('\n', lineStart)) {
            onLine(partialLine + text.slice(lineStart, lineEnd));
            partialLine = '';
            lineStart = lineEnd + 1;
        }
        partialLine += text.slice(lineStart);
        if (partialLine.length > MAX_LINE_BYTES) throw new RangeError(`A line exceeds ${MAX_LINE_BYTES} bytes`);
        if (isFinal) onLine(partialLine);
    });
    gunzip.onmember = (startOffset) => {
        members[members.length - 1].endOffset = startOffset;
        members.push({ endOffset: fileSize, checksum: 0 });
    };

    function inflateBytes(bytes, isFinal) {
        try {
            gunzip.push(bytes, isFinal);
        } catch (error) {
            throw createCodedError('corrupt', `The gzip stream is invalid: ${error.message}`);
        }
    }

    return { members, inflateBytes };
}

async function verifyChecksum(files, path, { endOffset, checksum }) {
    const trailerOffset = Math.max(0, endOffset - GZIP_TRAILER_BYTES);
    const trailer = decodeBase64(await files.readBase64Range(path, trailerOffset, GZIP_TRAILER_BYTES));
    if (trailer.length < GZIP_TRAILER_BYTES || new DataView(trailer.buffer).getUint32(0, true) !== checksum) {
        throw createCodedError('corrupt', `The CRC-32 of the gzip member that ends at ${endOffset} does not match`);
    }
}

/**
 * Streams the gzip file at `path`, and calls `onLine` with each line as a binary string. Rejects with the code
 * 'corrupt' when the file is truncated, altered or not gzip.
 */
export async function readGzipLines({ files, timeSlicer }, path, { onLine, onProgress }) {
    const fileSize = await files.getFileSize(path);
    const { members, inflateBytes } = createLineInflater(fileSize, onLine);

    for (let position = 0; position < fileSize; position += BYTES_PER_READ) {
        const length = Math.min(BYTES_PER_READ, fileSize - position);
        const bytes = decodeBase64(await files.readBase64Range(path, position, length));
        for (let offset = 0; offset < bytes.length; offset += BYTES_PER_STEP) {
            await timeSlicer.yieldIfDue();
            inflateBytes(bytes.subarray(offset, offset + BYTES_PER_STEP), false);
        }
        onProgress(position + length, fileSize);
    }
    inflateBytes(new Uint8Array(0), true);

    for (const member of members) await verifyChecksum(files, path, member);
}
