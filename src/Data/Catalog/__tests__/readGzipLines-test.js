import { gzipSync } from 'node:zlib';

import { readGzipLines } from '../readGzipLines';
import { createFileAdapter } from 'Platform/createFileAdapter';
import { createFakeFileSystem } from 'test/fakes/createFakeFileSystem';
import { decodeUtf8 } from 'Utils/encoding';

const storeUncompressed = (text) => gzipSync(text, { level: 0 });

async function readLines(bytes) {
    const files = createFileAdapter(createFakeFileSystem());
    await files.writeBase64('file.gz', bytes.toString('base64'));
    const lines = [];
    const callbacks = { onLine: (line) => lines.push(line), onProgress() {} };
    await readGzipLines({ files, timeSlicer: { yieldIfDue() {} } }, 'file.gz', callbacks);
    return lines.map(decodeUtf8);
}

it('joins lines and characters that span chunks', async () => {
    const lines = Array.from({ length: 40 }, (_, index) => '—é★'.repeat(50 * index));

    expect(await readLines(storeUncompressed(lines.join('\n')))).toEqual(lines);
});

it('reads a file of several gzip members wherever a member ends in a chunk', async () => {
    for (let length = 4050; length < 4100; length++) {
        const firstLine = 'a'.repeat(length);
        const bytes = Buffer.concat([storeUncompressed(`${firstLine}\n`), gzipSync('second')]);

        expect(await readLines(bytes)).toEqual([firstLine, 'second']);
    }
});

it('reads a file wherever its trailer falls in a chunk', async () => {
    for (let length = 4060; length < 4090; length++) {
        expect(await readLines(storeUncompressed('a'.repeat(length)))).toEqual(['a'.repeat(length)]);
    }
});

it('rejects a file that is cut at any byte', async () => {
    const bytes = gzipSync('first\nsecond\n');

    for (let length = 0; length < bytes.length; length++) {
        await expect(readLines(bytes.subarray(0, length))).rejects.toMatchObject({ code: 'corrupt' });
    }
});

it('rejects an altered byte that still inflates', async () => {
    const bytes = storeUncompressed('power 1');
    bytes.write('9', bytes.indexOf('power 1') + 'power '.length);

    await expect(readLines(bytes)).rejects.toMatchObject({ code: 'corrupt' });
});

it('rejects a line of more than 4 MB', async () => {
    await expect(readLines(gzipSync(Buffer.alloc(5e6, 'a')))).rejects.toMatchObject({ code: 'corrupt' });
});
