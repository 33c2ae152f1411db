import fc from 'fast-check';

import { encodePrintJob } from '../encodePrintJob';
import { encodeRaster } from '../encodeRaster';
import { createPrinter } from '../profiles';

const formatHex = (bytes) => Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join(' ');
const createRaster = (width, bytes) => ({ width, height: bytes.length / (width / 8), bytes: Uint8Array.from(bytes) });

describe('encodeRaster', () => {
    it('splits the rows into bands with exact byte counts', () => {
        const bytes = encodeRaster(createRaster(16, [1, 2, 3, 4, 5, 6]), { dotCount: 16, bandRowCount: 2 });

        expect(formatHex(bytes)).toBe('1d 76 30 00 02 00 02 00 01 02 03 04 1d 76 30 00 02 00 01 00 05 06');
    });

    it('centers a raster that is narrower than the paper', () => {
        const bytes = encodeRaster(createRaster(8, [0xaa, 0xbb]), { dotCount: 24, bandRowCount: 255 });

        expect(formatHex(bytes.subarray(8))).toBe('00 aa 00 00 bb 00');
    });

    it('moves one dot of a real-time command that spans two rows, and leaves the source unchanged', () => {
        const raster = createRaster(16, [0x10, 0x10, 0x04, 0x01]);

        const bytes = encodeRaster(raster, { dotCount: 16, bandRowCount: 255 });

        expect(formatHex(bytes.subarray(8))).toBe('10 08 04 01');
        expect(formatHex(raster.bytes)).toBe('10 10 04 01');
    });

    it('never emits a real-time command', () => {
        const rasterBytes = fc.array(fc.constantFrom(0x10, 0x04, 0x05, 0x14), {
            minLength: 1,
            maxLength: 60,
            size: 'max'
        });

        fc.assert(
            fc.property(rasterBytes, fc.integer({ min: 1, max: 24 }), (source, bandRowCount) => {
                const bytes = encodeRaster(createRaster(8, source), { dotCount: 8, bandRowCount });
                expect(formatHex(bytes)).not.toMatch(/10 (04|05|14)/);
            })
        );
    });

    it('refuses a raster that is wider than the paper', () => {
        expect(() => encodeRaster(createRaster(16, [1, 2]), { dotCount: 8, bandRowCount: 24 })).toThrow(/exceeds/);
    });

    it('refuses a raster whose bytes do not match its size', () => {
        const raster = { ...createRaster(8, [1, 2]), height: 3 };

        expect(() => encodeRaster(raster, { dotCount: 8, bandRowCount: 24 })).toThrow(/byte length 2/);
    });
});

describe('encodePrintJob', () => {
    it('cuts after each raster and asks for the process ID on the Epson', () => {
        const raster = createRaster(576, new Array(72).fill(0xff));
        const piece = `1d 76 30 00 48 00 01 00 ${formatHex(raster.bytes)} 1d 56 42 00`;

        const bytes = encodePrintJob([raster, raster], createPrinter({ profileId: 'epson-tm-m30' }), 10042);

        expect(formatHex(bytes)).toBe(`1b 40 1d 61 0e ${piece} ${piece} 1d 28 48 06 00 30 30 30 30 34 32`);
    });

    it('sets the density and feeds four lines on a Phomemo', () => {
        const raster = createRaster(384, new Array(48).fill(0x0a));

        const bytes = encodePrintJob([raster], createPrinter({ profileId: 'phomemo-203' }));

        expect(formatHex(bytes)).toBe(`1b 40 1f 11 02 03 1d 76 30 00 30 00 01 00 ${formatHex(raster.bytes)} 1b 64 04`);
    });
});
