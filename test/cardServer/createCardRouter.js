import { Router } from 'express';
import { readFileSync } from 'node:fs';

import { createCardService } from './createCardService';
import { createDirectoryImageSource, createDrawnImageSource } from './images/imageSources';
import { CARD_SERVER_PATH, FORWARDED_USER_AGENT_HEADER } from './routing';
import { createBulkFile, SAMPLE_RECORDS } from './sampleCards';

/**
 * Returns the Express middleware of the stand-in card server. It serves the sample cards, or the bulk file at
 * CARD_DATA_PATH and the images that CARD_IMAGE_DIRECTORY/manifest.json lists.
 */
export function createCardRouter({ CARD_DATA_PATH, CARD_IMAGE_DIRECTORY } = process.env) {
    const service = createCardService({
        bulkFile: CARD_DATA_PATH ? readFileSync(CARD_DATA_PATH) : createBulkFile(SAMPLE_RECORDS),
        loadImage: CARD_IMAGE_DIRECTORY
            ? createDirectoryImageSource(CARD_IMAGE_DIRECTORY)
            : createDrawnImageSource(SAMPLE_RECORDS)
    });

    return Router().use(CARD_SERVER_PATH, async (request, response) => {
        const userAgent = request.get(FORWARDED_USER_AGENT_HEADER) ?? request.get('User-Agent');
        const headers = { 'User-Agent': userAgent, Accept: request.get('Accept') };
        const reply = await service.handleRequest(`https:/${request.url}`, { headers });
        response.status(reply.status).type(reply.headers.get('Content-Type'));
        response.end(Buffer.from(await reply.arrayBuffer()));
    });
}
