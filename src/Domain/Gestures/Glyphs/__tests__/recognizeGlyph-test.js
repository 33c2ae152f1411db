import { createArc, GLYPH_PATHS, parsePath } from '../glyphPaths';
import { recognizeGlyph } from '../recognizeGlyph';
import { distortPath } from 'test/distortPath';
import { createSeededRandom } from 'test/fakes/createSeededRandom';

const DRAWING_COUNT = 40;

/** Returns the fraction of distorted drawings of `path` that are recognized as `expectedGlyph`. */
function getRecognitionRate(path, expectedGlyph) {
    const random = createSeededRandom();
    const glyphs = Array.from({ length: DRAWING_COUNT }, () => recognizeGlyph(distortPath(path, random)));
    return glyphs.filter((glyph) => glyph === expectedGlyph).length / DRAWING_COUNT;
}

it.each(Object.entries(GLYPH_PATHS))('recognizes the taught %s stroke at any rotation', (glyph, path) => {
    expect(getRecognitionRate(path, glyph)).toBeGreaterThanOrEqual(0.95);
});

it.each([
    ['an M with rounded peaks', 'monarch', parsePath('0,80 3,25 12,4 30,2 44,20 48,60 55,18 70,3 88,6 97,28 99,84')],
    ['an M with a retraced first leg', 'monarch', parsePath('4,18 0,92 12,0 46,52 84,4 90,98')],
    ['an M with a half-retraced first leg', 'monarch', parsePath('4,50 0,96 12,0 46,62 84,4 90,98')],
    ['an M with unequal peaks', 'monarch', parsePath('0,100 20,0 48,70 74,22 92,96')],
    ['a three-point crown', 'monarch', parsePath('5,70 2,8 26,40 50,2 74,42 98,6 94,72 8,72')],
    ['a spiral of 1.9 turns', 'rads', createArc(1.9, 8)],
    ['an outward spiral of 3.4 turns', 'rads', createArc(3.4, 0).reverse()],
    ['a spiral of 4.6 turns', 'rads', createArc(4.6, 9)],
    ['a circle that passes its start', 'poison', createArc(1.18, 47)]
])('recognizes %s as %s', (description, glyph, path) => {
    expect(getRecognitionRate(path, glyph)).toBeGreaterThanOrEqual(0.95);
});

it.each([
    ['a line', '0,0 100,10'],
    ['a corner', '0,0 0,100 80,100'],
    ['a rectangle', '0,0 110,0 110,80 0,80 0,0'],
    ['a back-and-forth scribble', '0,0 100,4 0,8 100,12 0,16 100,20']
])('rejects %s', (description, pointList) => {
    expect(getRecognitionRate(parsePath(pointList), null)).toBeGreaterThanOrEqual(0.95);
});

it('rejects a circle that is smaller than a fingertip', () => {
    expect(recognizeGlyph(GLYPH_PATHS.poison.map(({ x, y }) => ({ x: x / 8, y: y / 8 })))).toBeNull();
});

it('rejects a stroke without points', () => {
    expect(recognizeGlyph([])).toBeNull();
});
