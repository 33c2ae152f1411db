import { createTextFallback, planCardSheets } from 'Domain/Printing/planSheets';
import { getPrintFormat } from 'Domain/Printing/printFormat';
import { encodeRasterImage } from 'Rendering/encodeRasterImage';
import { renderSheet } from 'Rendering/renderSheet';
import { createCodedError } from 'Utils/errors';
import { raceTimeout } from 'Utils/time';

const IMAGE_TIMEOUT_MS = 3000;

/** A sheet takes 25 to 60 kB. */
const MAX_CACHED_SHEET_COUNT = 100;

/** Turns a PrintContent into rasters for the paired printer and the current settings. */
export function createPrintsManager({ adapters, settings, printer, cards, images }) {
    const { clock, files, graphics } = adapters;
    /** Ordered from the least to the most recently used. */
    const rasterCache = new Map();

    /** Resolves with null when the file at `imagePath` is missing or is not an image. */
    async function renderFile(sheet, imagePath, options) {
        if (imagePath === null) return renderSheet(graphics, sheet, options);
        if (!(await files.hasPath(imagePath))) return null;
        return renderSheet(graphics, sheet, { ...options, imageBase64: await files.readBase64(imagePath) });
    }

    async function loadRasters(sheet, imagePath, options) {
        const key = JSON.stringify([sheet, options]);
        const rasters = rasterCache.get(key) ?? (await renderFile(sheet, imagePath, options));
        rasterCache.delete(key);
        if (rasters) rasterCache.set(key, rasters);
        if (rasterCache.size > MAX_CACHED_SHEET_COUNT) rasterCache.delete(rasterCache.keys().next().value);
        return rasters;
    }

    /** Resolves with null on a failure or timeout. A slow download continues, so that the next copy has its image. */
    function waitForImage(source) {
        const download = images.cacheImage(source, { isUrgent: true }).catch(() => null);
        return raceTimeout(clock, download, IMAGE_TIMEOUT_MS, () => null);
    }

    async function renderCardSheet(sheet, options) {
        if (sheet.source === null) {
            return { rasters: await loadRasters(sheet, null, options), isTextFallback: sheet.isTextFallback };
        }
        const imagePath = await waitForImage(sheet.source);
        const rasters = imagePath && (await loadRasters(sheet, imagePath, options));
        return rasters ? { rasters, isTextFallback: false } : renderCardSheet(createTextFallback(sheet), options);
    }

    async function loadCardSheets(content, unsavedCard) {
        const card = unsavedCard ?? (await cards.loadCard(content.cardId));
        if (!card) throw createCodedError('cardMissing', `cardId "${content.cardId}" matches no card`);
        return planCardSheets(card, content, settings.store.getState());
    }

    async function renderCard(content, unsavedCard, options) {
        const sheets = await loadCardSheets(content, unsavedCard);
        const sides = await Promise.all(sheets.map((sheet) => renderCardSheet(sheet, options)));
        return {
            rasters: sides.flatMap((side) => side.rasters),
            isTextFallback: sides.some((side) => side.isTextFallback)
        };
    }

    /** The sample is never printed, and keeps one shape whichever printer is paired. */
    function getContentFormat(content) {
        return getPrintFormat(content.type === 'sample' ? null : printer.store.getState().printer);
    }

    /**
     * Resolves with `{ rasters, isTextFallback }`. The rasters are shared and must not be modified. Rejects with
     * `error.code` 'cardMissing' or 'photoMissing' when the subject of `content` no longer exists.
     *
     * @param {import('Domain/Printing/types').PrintContent} content
     * @param {import('Domain/Cards/types').Card} [unsavedCard] Replaces the card of `content.cardId`.
     */
    async function renderContent(content, unsavedCard) {
        const options = { format: getContentFormat(content), ditherStrength: settings.store.getState().ditherStrength };
        if (content.type === 'card') return renderCard(content, unsavedCard, options);

        const rasters = await loadRasters(content, content.type === 'photo' ? content.path : null, options);
        if (!rasters) throw createCodedError('photoMissing', `path "${content.path}" is not a readable image`);
        return { rasters, isTextFallback: false };
    }

    /** Like `renderContent`, with `pieces` of `{ uri, width, height }` for an Image in place of the rasters. */
    async function renderPreview(content, unsavedCard) {
        const { rasters, isTextFallback } = await renderContent(content, unsavedCard);
        const skia = await graphics.loadSkia();
        const pieces = rasters.map((raster) => ({
            uri: encodeRasterImage(skia, raster),
            width: raster.width,
            height: raster.height
        }));
        return { pieces, isTextFallback };
    }

    /** Downloads the images of `content` ahead of its turn. `isTextFallback` tells whether any is unavailable. */
    async function prefetchContent(content) {
        if (content.type !== 'card') return { isTextFallback: false };
        try {
            const sheets = await loadCardSheets(content);
            await Promise.all(sheets.map(({ source }) => source && images.cacheImage(source)));
            return { isTextFallback: sheets.some((sheet) => sheet.isTextFallback) };
        } catch {
            return { isTextFallback: true };
        }
    }

    return { renderContent, renderPreview, prefetchContent };
}
