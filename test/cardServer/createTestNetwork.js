import { createCardService } from './createCardService';
import { createSwatchImage } from './images/createSwatchImage';
import { createBulkFile, SAMPLE_RECORDS } from './sampleCards';
import { createFakeNetwork } from 'test/fakes/createFakeNetwork';

const sampleBulkFile = createBulkFile(SAMPLE_RECORDS);

/**
 * Returns a fake network on which Scryfall serves the sample cards, in process. Images are small PNG files that
 * differ per printing; pass `createDrawnImageSource(SAMPLE_RECORDS)` as `loadImage` for full card pictures.
 */
export function createTestNetwork({ loadImage = createSwatchImage } = {}) {
    const { handleRequest, publishBulkFile } = createCardService({ bulkFile: sampleBulkFile, loadImage });
    return Object.assign(createFakeNetwork(handleRequest), { publishBulkFile });
}
