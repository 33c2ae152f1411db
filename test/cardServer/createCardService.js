const GENERIC_USER_AGENT_PATTERN = /^(axios|okhttp|dalvik|node|undici|curl|python|java|$)/i;
const IMAGE_PATH_PATTERN = /^\/(\w+)\/(front|back)\/\w\/\w\/([\w-]+)\.\w+$/;
const FIRST_EXPORT_TIME = Date.UTC(2026, 10, 1, 10);
const EXPORT_INTERVAL_MS = 24 * 60 * 60 * 1000;

function createErrorResponse(status, fields) {
    return Response.json({ object: 'error', status, ...fields }, { status });
}

function createFileResponse(bytes, contentType) {
    return new Response(bytes, { headers: { 'Content-Type': contentType, 'Content-Length': bytes.length } });
}

/**
 * Answers requests as Scryfall's API, bulk data and image hosts do.
 *
 * @param {object} options
 * @param {Uint8Array} options.bulkFile Gzipped JSON Lines.
 * @param {(image: { printingId: string, side: string, size: string }) => Promise<Uint8Array | null>} options.loadImage
 */
export function createCardService({ bulkFile, loadImage }) {
    // The size is part of the time, so that a preview that restarts with another file offers it as an update.
    let currentExport = { bytes: bulkFile, time: FIRST_EXPORT_TIME + bulkFile.length };

    function getBulkEntry() {
        const updatedAt = new Date(currentExport.time).toISOString().replace('Z', '+00:00');
        const timestamp = updatedAt.replace(/\D/g, '').slice(0, 14);
        return {
            object: 'bulk_data',
            id: '00000000-0000-4000-8000-000000000001',
            type: 'default_cards',
            updated_at: updatedAt,
            uri: 'https://api.scryfall.com/bulk-data/00000000-0000-4000-8000-000000000001',
            name: 'Default Cards',
            description: 'Every printing that the stand-in card server knows.',
            jsonl_download_uri: `https://data.scryfall.io/default-cards/default-cards-${timestamp}.jsonl.gz`,
            compressed_size: currentExport.bytes.length
        };
    }

    async function findImage({ host, pathname }) {
        const [, size, side, printingId] = (host === 'cards.scryfall.io' && IMAGE_PATH_PATTERN.exec(pathname)) || [];
        return printingId ? loadImage({ printingId, side, size }) : null;
    }

    async function handleRequest(url, { headers }) {
        if (GENERIC_USER_AGENT_PATTERN.test(headers['User-Agent'] ?? '') || !headers.Accept) {
            const details = 'Send a User-Agent that names your application, and an Accept header.';
            return createErrorResponse(400, { code: 'bad_request', subcode: 'generic_user_agent', details });
        }
        if (url === 'https://api.scryfall.com/bulk-data') {
            return Response.json({ object: 'list', has_more: false, data: [getBulkEntry()] });
        }
        if (url === getBulkEntry().jsonl_download_uri)
            return createFileResponse(currentExport.bytes, 'application/gzip');

        const image = await findImage(new URL(url));
        if (image) return createFileResponse(image, image[0] === 0xff ? 'image/jpeg' : 'image/png');
        return createErrorResponse(404, { code: 'not_found', details: `Nothing is stored at ${url}.` });
    }

    return {
        handleRequest,

        /** Replaces the bulk file with the next day's export. */
        publishBulkFile(bytes) {
            currentExport = { bytes, time: currentExport.time + EXPORT_INTERVAL_MS };
        }
    };
}
