import { createRecordCollector } from './createRecordCollector';
import { readGzipLines } from './readGzipLines';
import { writeCatalog } from './writeCatalog';
import { decodeUtf8 } from 'Utils/encoding';
import { createCodedError } from 'Utils/errors';
import { createTimeSlicer } from 'Utils/timeSlicing';

/**
 * Converts Scryfall's gzipped JSON Lines file at `bulkPath` into catalog files in the empty `directory`, and resolves
 * the counts for its manifest. Rejects with the code 'corrupt', 'unrecognized' or 'cancelled', or a file error.
 *
 * @param {object} adapters
 * @param {object} options
 * @param {(progress: { phase: string, completedBytes?: number, totalBytes?: number }) => void} options.onProgress
 */
export async function importBulkFile(adapters, { bulkPath, directory, signal, onProgress }) {
    const context = { files: adapters.files, timeSlicer: createTimeSlicer(adapters, signal) };
    const collector = createRecordCollector();
    let recordCount = 0;
    let skippedCount = 0;

    function importLine(line) {
        if (line === '' || line === '\r') return;
        try {
            collector.addRecord(JSON.parse(decodeUtf8(line)));
            recordCount++;
        } catch {
            skippedCount++;
        }
    }

    await readGzipLines(context, bulkPath, {
        onLine: importLine,
        onProgress: (completedBytes, totalBytes) => onProgress({ phase: 'importing', completedBytes, totalBytes })
    });
    if (collector.cardsById.size === 0 || skippedCount > recordCount) {
        throw createCodedError(
            'unrecognized',
            `${bulkPath} has ${recordCount} valid and ${skippedCount} malformed lines`
        );
    }

    onProgress({ phase: 'indexing' });
    return { recordCount, skippedCount, ...(await writeCatalog(context, directory, collector)) };
}
