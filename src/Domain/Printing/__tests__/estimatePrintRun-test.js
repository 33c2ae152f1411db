import { estimatePrintRun } from '../estimatePrintRun';
import { createPrinter } from '../profiles';

it('counts a header as a full piece on a cutter', () => {
    const printer = createPrinter({ profileId: 'epson-tm-m30', cutSize: 'sleeve' });

    expect(estimatePrintRun(printer, { cardCount: 15, headerCount: 1 }).lengthMm).toBe(16 * 91);
});

it('adds the tear feed to each 67 mm card on a 58 mm roll', () => {
    const printer = createPrinter({ profileId: 'generic-58' });

    expect(estimatePrintRun(printer, { cardCount: 10 }).lengthMm).toBe(10 * (67 + 12));
});

it('estimates more than an hour for 360 cards on a Phomemo', () => {
    const printer = createPrinter({ profileId: 'phomemo-203' });

    expect(estimatePrintRun(printer, { cardCount: 360 }).durationMs / 60000).toBeCloseTo(77, 0);
});
