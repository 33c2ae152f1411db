import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { drawCardImage } from './drawCardImage';

/** Returns a `loadImage` for createCardService that draws each image of `records` on its first request. */
export function createDrawnImageSource(records) {
    const imagesByKey = new Map();

    return async function loadImage({ printingId, side, size }) {
        const record = records.find(({ id }) => id === printingId);
        if (!record) return null;
        const key = [printingId, side, size].join('/');
        if (!imagesByKey.has(key)) imagesByKey.set(key, drawCardImage(record, side, size));
        return imagesByKey.get(key);
    };
}

/**
 * Returns a `loadImage` that serves `directory`. Its manifest.json lists `{ file, scryfall_id, face, version }`, and
 * any version except art_crop answers for every whole-card size.
 */
export function createDirectoryImageSource(directory) {
    const manifest = JSON.parse(readFileSync(path.join(directory, 'manifest.json'), 'utf8'));

    return async function loadImage({ printingId, side, size }) {
        const entry = manifest.find(
            ({ scryfall_id: id, face, version }) =>
                id === printingId && face === side && (version === 'art_crop') === (size === 'art_crop')
        );
        return entry ? readFile(path.join(directory, entry.file)) : null;
    };
}
