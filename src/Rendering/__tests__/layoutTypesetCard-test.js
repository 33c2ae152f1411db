import fc from 'fast-check';

import { layoutTypesetCard } from '../Layouts/layoutTypesetCard';
import { createFontSet, loadPrintTypefaces } from '../Painting/createFontSet';
import { runInSkiaScope } from '../Painting/skiaScope';
import { getPrintFormat } from 'Domain/Printing/printFormat';
import { createPrinter } from 'Domain/Printing/profiles';
import { nodeGraphics } from 'test/fakes/nodeGraphics';
import { createPrintFace } from 'test/printFixtures';

const ROLL = getPrintFormat(createPrinter({ profileId: 'generic-58' }));
const CUTTER = getPrintFormat(createPrinter({ profileId: 'epson-tm-m30' }));
const LONG_TEXT_WORDS = Array.from({ length: 150 }, (_, index) => `word${index}`);
const LONG_SHEET = { faces: [createPrintFace({ text: LONG_TEXT_WORDS.join(' ') })] };

let skia;
let typefaces;

beforeAll(async () => {
    skia = await nodeGraphics.loadSkia();
    typefaces = await loadPrintTypefaces(nodeGraphics);
});

/** Returns each piece's height and its text shapes, with their right edges. */
function layoutPieces(format, sheet) {
    return runInSkiaScope(skia, (scope) => {
        const fontSet = createFontSet(scope, typefaces, format.dotsPerUnit);
        return layoutTypesetCard({ format, fontSet }, sheet, null).map(({ height, shapes }) => ({
            height,
            texts: shapes
                .filter(({ type }) => type === 'text')
                .map((shape) => ({ ...shape, right: shape.x + fontSet.measureText(shape.text, shape) }))
        }));
    });
}

const getWords = (pieces) => pieces.flatMap(({ texts }) => texts.map(({ text }) => text));
const getRulesTexts = (pieces) => pieces.flatMap(({ texts }) => texts).filter(({ text }) => text.startsWith('word'));

describe.each([
    ['a roll', ROLL],
    ['the cutter', CUTTER]
])('on %s', (_, format) => {
    it('keeps every word of a long text, in order', () => {
        expect(getRulesTexts(layoutPieces(format, LONG_SHEET)).map(({ text }) => text)).toEqual(LONG_TEXT_WORDS);
    });

    it('sets a long text at 20 dots or more', () => {
        const sizes = getRulesTexts(layoutPieces(format, LONG_SHEET)).map(({ size }) => size);

        expect(Math.min(...sizes)).toBeGreaterThanOrEqual(20);
    });

    it('keeps any text inside its piece', () => {
        const createTextArbitrary = (maxLength) => fc.string({ maxLength, size: 'max' });
        const faceArbitrary = fc.record({
            name: createTextArbitrary(150),
            typeLine: createTextArbitrary(90),
            text: createTextArbitrary(1200),
            power: createTextArbitrary(6)
        });

        fc.assert(
            fc.property(faceArbitrary, (fields) =>
                layoutPieces(format, { faces: [createPrintFace(fields)] }).every(({ height, texts }) =>
                    texts.every(({ x, y, right }) => x >= 0 && right <= format.width && y < height)
                )
            ),
            { numRuns: 30 }
        );
    });
});

it('makes one longer print of a long text on a roll', () => {
    const pieces = layoutPieces(ROLL, LONG_SHEET);

    expect(pieces).toHaveLength(1);
    expect(pieces[0].height).toBeGreaterThan(ROLL.height);
});

it('names the card on the second piece of a long text', () => {
    const [, secondPiece] = layoutPieces(CUTTER, LONG_SHEET);

    expect(getWords([secondPiece]).slice(0, 2)).toEqual(['Angel', '(continued)']);
});

it('sets both halves of a split card on one piece', () => {
    const [piece] = layoutPieces(ROLL, {
        faces: [createPrintFace({ name: 'Ebb' }), createPrintFace({ name: 'Glow' })]
    });

    expect(getWords([piece])).toEqual(expect.arrayContaining(['Ebb', 'Glow']));
});

it('sets mana symbols in the symbol font', () => {
    const [{ texts }] = layoutPieces(ROLL, { faces: [createPrintFace({ text: '{T}: Add {G}.' })] });

    expect(texts.filter(({ font }) => font === 'symbol')).toHaveLength(2);
});

it('credits the artist and the copyright holder', () => {
    const pieces = layoutPieces(ROLL, { faces: [createPrintFace()], artist: 'Sample Studio A' });

    expect(getWords(pieces).join(' ')).toContain('Art: Sample Studio A © Wizards of the Coast');
});
