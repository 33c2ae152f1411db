import { nodeGraphics } from './fakes/nodeGraphics';
import { runInSkiaScope } from 'Rendering/Painting/skiaScope';

export function createPrintFace(fields) {
    return {
        name: 'Angel',
        manaCost: '',
        typeLine: 'Token Creature — Angel',
        text: 'Flying, vigilance',
        power: '4',
        toughness: '4',
        loyalty: null,
        colors: ['W'],
        keywords: [],
        ...fields
    };
}

/** `getGray(x, y)` returns 0 to 255, or null for a transparent pixel. */
export function createGrayBitmap(width, height, getGray) {
    const pixels = new Uint8Array(width * height * 4);
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
            const gray = getGray(x, y);
            if (gray !== null) pixels.set([gray, gray, gray, 255], (y * width + x) * 4);
        }
    }
    return { width, height, pixels };
}

/** Resolves with a PNG file as base64. */
export async function createGrayImage(width, height, getGray) {
    const bitmap = createGrayBitmap(width, height, getGray);
    return runInSkiaScope(await nodeGraphics.loadSkia(), (scope) => scope.createImage(bitmap).encodeToBase64());
}

export function isDotBlack({ width, bytes }, x, y) {
    return (bytes[(y * width + x) >> 3] & (0x80 >> (x & 7))) !== 0;
}

/** Returns the share of black dots in a region, which is given in fractions of the raster. */
export function getBlackShare(raster, { left = 0, top = 0, right = 1, bottom = 1 } = {}) {
    const [startX, endX] = [left, right].map((fraction) => Math.round(fraction * raster.width));
    const [startY, endY] = [top, bottom].map((fraction) => Math.round(fraction * raster.height));
    let blackCount = 0;
    for (let y = startY; y < endY; y++) {
        for (let x = startX; x < endX; x++) if (isDotBlack(raster, x, y)) blackCount++;
    }
    return blackCount / ((endX - startX) * (endY - startY));
}
