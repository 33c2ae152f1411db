import fc from 'fast-check';

import { ditherImage } from '../ditherImage';
import { TONE_CURVES } from '../toneCurves';
import { createGrayBitmap, getBlackShare, isDotBlack } from 'test/printFixtures';

const LINEAR_CURVE = Array.from({ length: 256 }, (_, luminance) => luminance);

/** Floyd–Steinberg in its textbook form, with one error per pixel. Returns rows of booleans. */
function ditherWithFullBuffer(rows) {
    const errors = [...rows, []].map(() => new Array(rows[0].length + 2).fill(0));
    return rows.map((row, y) =>
        row.map((tone, x) => {
            if (tone === 0 || tone === 255) return tone === 0;
            const value = tone + Math.floor(errors[y][x + 1] / 16);
            const isBlack = (value + tone) / 2 < 128;
            const error = isBlack ? value : value - 255;
            errors[y][x + 2] += error * 7;
            errors[y + 1][x] += error * 3;
            errors[y + 1][x + 1] += error * 5;
            errors[y + 1][x + 2] += error;
            return isBlack;
        })
    );
}

it('distributes the error with the Floyd–Steinberg weights at any width', () => {
    const toneArbitrary = fc.oneof(fc.nat(255), fc.constantFrom(0, 255));
    const rowsArbitrary = fc
        .integer({ min: 1, max: 20 })
        .chain((width) => fc.array(fc.array(toneArbitrary, { minLength: width, maxLength: width }), { minLength: 1 }));

    fc.assert(
        fc.property(rowsArbitrary, (rows) => {
            const bitmap = createGrayBitmap(rows[0].length, rows.length, (x, y) => rows[y][x]);
            const raster = ditherImage(bitmap, LINEAR_CURVE);

            expect(rows.map((row, y) => row.map((_, x) => isDotBlack(raster, x, y)))).toEqual(
                ditherWithFullBuffer(rows)
            );
        })
    );
});

it.each([32, 128, 224])('keeps the mean tone of gray level %d', (gray) => {
    const raster = ditherImage(
        createGrayBitmap(128, 128, () => gray),
        LINEAR_CURVE
    );

    expect(getBlackShare(raster)).toBeCloseTo(1 - gray / 255, 1.6);
});

it('pads a row to a whole byte with white dots', () => {
    const raster = ditherImage(
        createGrayBitmap(10, 1, () => 0),
        LINEAR_CURVE
    );

    expect(raster).toEqual({ width: 16, height: 1, bytes: Uint8Array.of(0xff, 0xc0) });
});

it('prints a midtone darker at each higher strength', () => {
    const bitmap = createGrayBitmap(64, 64, () => 128);

    const [low, medium, high] = ['low', 'medium', 'high'].map((strength) =>
        getBlackShare(ditherImage(bitmap, TONE_CURVES[strength]))
    );

    expect(medium).toBeGreaterThan(low + 0.05);
    expect(high).toBeGreaterThan(medium + 0.05);
});
