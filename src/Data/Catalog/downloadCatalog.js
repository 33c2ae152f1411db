import { array, looseObject, minValue, number, object, pipe, safeParse, string } from 'valibot';

import { commitGeneration, createGeneration } from './catalogGenerations';
import { importBulkFile } from './importBulkFile';
import { openCatalog } from './openCatalog';
import { throwIfCancelled } from 'Utils/cancellation';
import { createCodedError } from 'Utils/errors';

const LISTING_URL = 'https://api.scryfall.com/bulk-data';
const BULK_TYPE = 'default_cards';
/** The download and the catalog that is built from it, which is slightly smaller, exist side by side. */
const REQUIRED_SPACE_FACTOR = 2;

const listingSchema = object({ data: array(looseObject({ type: string() })) });
const bulkEntrySchema = object({
    updated_at: string(),
    jsonl_download_uri: string(),
    compressed_size: pipe(number(), minValue(1))
});

/** Resolves the address, size and version of Scryfall's current bulk file. */
export async function fetchBulkEntry(http, { signal, onProgress }) {
    const onRetry = (retryCause) => onProgress({ phase: 'connecting', retryCause });
    const listing = safeParse(listingSchema, await http.getJson(LISTING_URL, { signal, onRetry }));
    const entries = listing.success ? listing.output.data : [];
    const { success, output } = safeParse(
        bulkEntrySchema,
        entries.find(({ type }) => type === BULK_TYPE)
    );
    if (!success) throw createCodedError('unrecognized', `${LISTING_URL} lists no valid ${BULK_TYPE} entry`);
    return { url: output.jsonl_download_uri, totalBytes: output.compressed_size, dataVersion: output.updated_at };
}

async function downloadBulkFile({ http, files }, { url, totalBytes }, { bulkPath, signal, onProgress }) {
    const reportBytes = (completedBytes) => onProgress({ phase: 'downloading', completedBytes, totalBytes });
    const onRetry = (retryCause) => onProgress({ phase: 'connecting', retryCause });
    reportBytes(0);
    const byteCount = await http.downloadFile(url, { path: bulkPath, signal, onRetry, onProgress: reportBytes });

    if (byteCount > 0 && atob(await files.readBase64Range(bulkPath, 0, 2)) !== '\x1f\x8b') {
        throw createCodedError('unrecognized', `${url} does not start with the gzip signature`);
    }
    if (byteCount < totalBytes) throw createCodedError('truncated', `Received ${byteCount} of ${totalBytes} bytes`);
}

/** Downloads and imports `bulkEntry` as a new generation. It is committed only after it has been opened. */
export async function downloadCatalog(adapters, bulkEntry, { signal, onProgress }) {
    const { files, clock } = adapters;
    const requiredBytes = bulkEntry.totalBytes * REQUIRED_SPACE_FACTOR;
    if ((await files.getFreeSpace()) < requiredBytes) {
        throw createCodedError('diskFull', `The update needs ${requiredBytes} free bytes`);
    }

    const directory = await createGeneration(files);
    // The name is unique because, on Android, a cancelled download can still open its file.
    const bulkPath = `${directory}/bulk-${clock.getTime()}.jsonl.gz`;
    const options = { directory, bulkPath, signal, onProgress };
    await downloadBulkFile(adapters, bulkEntry, options);
    const counts = await importBulkFile(adapters, options);
    await files.removePath(bulkPath);

    const manifest = { ...counts, dataVersion: bulkEntry.dataVersion, updatedAt: clock.getTime() };
    const catalog = await openCatalog(files, directory, manifest);
    throwIfCancelled(signal);
    await commitGeneration(files, directory, manifest);
    return catalog;
}
