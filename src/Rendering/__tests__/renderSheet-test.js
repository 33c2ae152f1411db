import { renderSheet } from '../renderSheet';
import { getPrintFormat } from 'Domain/Printing/printFormat';
import { createPrinter, MAX_CUTTER_OFFSET_MM } from 'Domain/Printing/profiles';
import { nodeGraphics } from 'test/fakes/nodeGraphics';
import { createGrayImage, createPrintFace, getBlackShare, isDotBlack } from 'test/printFixtures';

const CUTTER = { profileId: 'epson-tm-m30' };
const CARD_IMAGE = { type: 'cardImage' };
const HEADER = { type: 'header', title: 'Player 1', subtitle: 'Sample Set' };

function renderPieces(sheet, { imageBase64, ...printerFields } = {}) {
    const format = getPrintFormat(createPrinter({ profileId: 'generic-58', ...printerFields }));
    return renderSheet(nodeGraphics, sheet, { format, ditherStrength: 'medium', imageBase64 });
}

async function renderImage(getGray, sheet = CARD_IMAGE) {
    const [raster] = await renderPieces(sheet, { imageBase64: await createGrayImage(384, 536, getGray) });
    return raster;
}

const createIdentity = (text) => ({ type: 'identity', face: createPrintFace({ text }), flapLabel: 'Seat 2' });
const createTextSheet = (fields) => ({ type: 'typeset', faces: [createPrintFace(fields)] });

describe('a card image', () => {
    const isInTextBox = (x, y) => x > 30 && x < 354 && y > 330 && y < 500;
    const isLetter = (x, y) => x > 40 && x < 340 && y > 340 && y < 400 && y % 20 < 12 && (x + y) % 7 < 2;

    /** Flat gray art, above a text box of the same gray in a dark frame. */
    function getTintedCardGray(x, y) {
        if (isInTextBox(x, y)) return isLetter(x, y) ? 10 : 120;
        return y < 300 ? 120 : 20;
    }

    it('bug report 6: prints the transparent corners of a PNG as blank paper', async () => {
        const raster = await renderImage((x, y) => (Math.hypot(x - 192, y - 268) < 190 ? 0 : null));

        expect(getBlackShare(raster, { right: 0.1, bottom: 0.1 })).toBe(0);
        expect(getBlackShare(raster, { left: 0.9, top: 0.9 })).toBe(0);
        expect(getBlackShare(raster, { left: 0.4, right: 0.6, top: 0.4, bottom: 0.6 })).toBe(1);
    });

    it('clears the tint of a text box', async () => {
        const raster = await renderImage(getTintedCardGray);

        expect(getBlackShare(raster, { left: 0.2, right: 0.8, top: 0.83, bottom: 0.89 })).toBe(0);
    });

    it('keeps the letters of a cleared text box', async () => {
        const raster = await renderImage(getTintedCardGray);

        expect(getBlackShare(raster, { left: 0.2, right: 0.8, top: 0.67, bottom: 0.75 })).toBeGreaterThan(0.12);
    });

    it('keeps the tone of art that has the tint of the text box', async () => {
        const raster = await renderImage(getTintedCardGray);

        expect(getBlackShare(raster, { top: 0.1, bottom: 0.4 })).toBeGreaterThan(0.2);
    });

    it('separates two tones of very dark art', async () => {
        const raster = await renderImage((x, y) => (Math.abs(y - 268) < 16 ? 40 : 20));

        const lighterShare = getBlackShare(raster, { top: 0.48, bottom: 0.52 });
        expect(getBlackShare(raster, { top: 0.42, bottom: 0.46 }) - lighterShare).toBeGreaterThan(0.2);
    });

    it.each([
        ['generic-58', 58, 384],
        ['generic-80', 80, 576],
        ['generic-80', 58, 384],
        ['phomemo-300', 53, 576]
    ])('fills the width of %s on %d mm paper', async (profileId, paperWidthMm, expectedWidth) => {
        const imageBase64 = await createGrayImage(63, 88, () => 0);

        const [raster] = await renderPieces(CARD_IMAGE, { imageBase64, profileId, paperWidthMm });

        expect(raster.width).toBe(expectedWidth);
        expect(getBlackShare(raster)).toBe(1);
    });

    it.each(['', btoa('<html>')])('resolves with null for the file content "%s"', async (imageBase64) => {
        expect(await renderPieces(CARD_IMAGE, { imageBase64 })).toBeNull();
    });
});

describe('a photo', () => {
    it('prints only its crop', async () => {
        const sheet = { type: 'photo', crop: { x: 0.55, y: 0.55, width: 0.4, height: 0.4 } };

        const raster = await renderImage((x, y) => (x > 192 && y > 268 ? 0 : 255), sheet);

        expect(getBlackShare(raster)).toBe(1);
    });

    it('runs along the paper when its crop is landscape', async () => {
        const sheet = { type: 'photo', crop: { x: 0, y: 0, width: 1, height: 0.5 } };

        const raster = await renderImage((x) => (x < 192 ? 0 : 255), sheet);

        expect([getBlackShare(raster, { bottom: 0.4 }), getBlackShare(raster, { top: 0.6 })]).toEqual([0, 1]);
    });
});

describe('on the cutter', () => {
    it.each([
        ['card', 9.5, 628],
        ['sleeve', 9.5, 652],
        ['card', 0, 704],
        ['card', MAX_CUTTER_OFFSET_MM, 504]
    ])('makes the %s test print at an offset of %d mm %d rows long', async (cutSize, cutterOffsetMm, rowCount) => {
        const rasters = await renderPieces({ type: 'test' }, { ...CUTTER, cutSize, cutterOffsetMm });

        expect(rasters.map(({ height }) => height)).toEqual([rowCount]);
    });

    it.each([CARD_IMAGE, { ...createTextSheet(), type: 'art' }, createTextSheet(), HEADER, createIdentity('Win.')])(
        'gives a sheet of type $type the length of one piece',
        async (sheet) => {
            const imageBase64 = await createGrayImage(40, 200, () => 100);

            const rasters = await renderPieces(sheet, { ...CUTTER, imageBase64 });

            expect(rasters.map(({ height }) => height)).toEqual([628]);
        }
    );

    it.each([
        ['card', 504],
        ['sleeve', 528]
    ])('prints the %s trim lines %d dots apart', async (cutSize, expectedDistance) => {
        const [raster] = await renderPieces(HEADER, { ...CUTTER, cutSize });

        const row = Array.from({ length: raster.width }, (_, x) => isDotBlack(raster, x, 0));
        expect(row.lastIndexOf(true) - row.indexOf(true)).toBe(expectedDistance);
    });
});

it('prints a name with an emoji as the name alone', async () => {
    const rasters = await renderPieces(createTextSheet({ name: 'Angel 😇' }));

    expect(rasters).toEqual(await renderPieces(createTextSheet({ name: 'Angel' })));
});

describe('a hidden identity', () => {
    const LONGEST_TEXT = 'Draw a card, then discard one. '.repeat(20).slice(0, 600);

    it.each(['generic-58', 'phomemo-300', 'epson-tm-m30'])('has one length for any text on %s', async (profileId) => {
        const shortRasters = await renderPieces(createIdentity('Win.'), { profileId });
        const longRasters = await renderPieces(createIdentity(LONGEST_TEXT), { profileId });

        expect(longRasters.map(({ height }) => height)).toEqual([shortRasters[0].height]);
    });

    it('rejects text that would be cut off', async () => {
        await expect(renderPieces(createIdentity(LONGEST_TEXT.repeat(4)))).rejects.toThrow(RangeError);
    });
});
