import { layoutHeader } from './Layouts/layoutHeader';
import { layoutIdentity } from './Layouts/layoutIdentity';
import { layoutTestPrint } from './Layouts/layoutTestPrint';
import { layoutTypesetCard } from './Layouts/layoutTypesetCard';
import { layoutArt, layoutCardImage, layoutPhoto, layoutSample } from './Layouts/pictureLayouts';
import { createFontSet, loadPrintTypefaces } from './Painting/createFontSet';
import { paintPiece } from './Painting/paintPiece';
import { runInSkiaScope } from './Painting/skiaScope';
import { TONE_CURVES } from 'Domain/Printing/toneCurves';

/** Each layout takes `(context, sheet, image)` and returns one Block per piece of paper. */
const LAYOUTS = {
    cardImage: layoutCardImage,
    art: layoutArt,
    typeset: layoutTypesetCard,
    photo: layoutPhoto,
    identity: layoutIdentity,
    header: layoutHeader,
    test: layoutTestPrint,
    sample: layoutSample
};

/**
 * @typedef {object} RenderContext
 * @property {object} scope See `runInSkiaScope`.
 * @property {object} fontSet See `createFontSet`.
 * @property {import('Domain/Printing/printFormat').PrintFormat} format
 * @property {number[]} toneCurve
 */

/**
 * Resolves with one Raster per piece of paper, or with null when `imageBase64` is not a readable image.
 *
 * @param {object} sheet A CardSheet, or any PrintContent other than a card.
 * @param {string | null} options.imageBase64 The image file that the sheet shows, if it shows one.
 */
export async function renderSheet(graphics, sheet, { format, ditherStrength, imageBase64 = null }) {
    const [skia, typefaces] = await Promise.all([graphics.loadSkia(), loadPrintTypefaces(graphics)]);

    return runInSkiaScope(skia, (scope) => {
        const image = imageBase64 ? scope.decodeImage(imageBase64) : null;
        if (imageBase64 !== null && !image) return null;

        const fontSet = createFontSet(scope, typefaces, format.dotsPerUnit);
        const context = { scope, fontSet, format, toneCurve: TONE_CURVES[ditherStrength] };
        return LAYOUTS[sheet.type](context, sheet, image).map((piece) => paintPiece(context, piece));
    });
}
