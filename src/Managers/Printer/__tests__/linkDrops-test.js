import { encodePrintJob } from 'Domain/Printing/encodePrintJob';
import { createPrinterFixture, isCleanPrint } from 'test/createPrinterFixture';

const OFFSET_COUNT = 100;
const EDGE_OFFSET_COUNT = 20;
const ROW_COUNT = 300;

const PAIRINGS = [
    ['generic-58', 'ble'],
    ['generic-80', 'ble'],
    ['generic-80', 'wifi'],
    ['phomemo-203', 'ble'],
    ['phomemo-300', 'ble'],
    ['epson-tm-m30', 'wifi']
];

/** Every offset in the job's opening and closing commands, and evenly spaced offsets between them. */
function listDropOffsets(byteCount) {
    const innerCount = OFFSET_COUNT - 2 * EDGE_OFFSET_COUNT;
    const createOffsets = (length, getOffset) => Array.from({ length }, (_, index) => getOffset(index));
    return [
        ...createOffsets(EDGE_OFFSET_COUNT, (index) => index),
        ...createOffsets(innerCount, (index) => Math.round((byteCount * (index + 1)) / (innerCount + 1))),
        ...createOffsets(EDGE_OFFSET_COUNT, (index) => byteCount - index)
    ];
}

/** Resolves with the error code of a job whose link drops `offset` bytes after the status queries. */
function printWithDrop({ printer, simulator, printCard }, offset) {
    const queryByteCount = printer.profileId.startsWith('phomemo') ? 9 : 6;
    simulator.setFaults({ dropAfterByteCount: queryByteCount + offset });
    return printCard();
}

describe.each(PAIRINGS)('%s over %s', (profileId, transport) => {
    it('prints a clean card and no text after a drop at each of 100 byte offsets', async () => {
        const fixture = await createPrinterFixture({ profileId, transport, rowCount: ROW_COUNT });
        const { printer, raster, simulator } = fixture;

        for (const offset of listDropOffsets(encodePrintJob([raster], printer).length)) {
            simulator.clearPieces();
            const firstResult = await printWithDrop(fixture, offset);
            const secondResult = await fixture.printCard();

            expect({
                offset,
                firstResult,
                secondResult,
                isClean: isCleanPrint(simulator.getPieces().at(-1), raster),
                strayText: fixture.getStrayText()
            }).toEqual({
                offset,
                firstResult: expect.stringMatching(/^(connectionLost|unconfirmed)$/),
                secondResult: 'printed',
                isClean: true,
                strayText: ''
            });
        }
    });

    it('resynchronizes after a restart', async () => {
        const fixture = await createPrinterFixture({ profileId, transport });
        await printWithDrop(fixture, 500);

        await fixture.restartManager();

        expect(await fixture.printCard()).toBe('printed');
        expect(fixture.countCleanPrints()).toBe(1);
    });

    it('resynchronizes after the printer is forgotten and paired again', async () => {
        const fixture = await createPrinterFixture({ profileId, transport });
        await printWithDrop(fixture, 500);

        await fixture.manager.forgetPrinter();
        await fixture.clock.runUntilSettled(fixture.manager.connectPrinter(fixture.printer));

        expect(await fixture.printCard()).toBe('printed');
        expect(fixture.countCleanPrints()).toBe(1);
    });

    it('reports a drop after the last byte as unconfirmed, and does not print again', async () => {
        const fixture = await createPrinterFixture({ profileId, transport });

        const result = await printWithDrop(fixture, encodePrintJob([fixture.raster], fixture.printer).length);
        await fixture.clock.advanceTime(60000);

        expect(result).toBe('unconfirmed');
        expect(fixture.simulator.getPieces()).toHaveLength(1);
    });

    it('prints text when the job is only sent again, so the tests above depend on resynchronization', async () => {
        const fixture = await createPrinterFixture({ profileId, transport });
        const { clock, printer, raster, simulator } = fixture;
        await printWithDrop(fixture, 500);

        const link = simulator.printerTransports.createLink(printer);
        await clock.runUntilSettled(link.openConnection());
        await clock.runUntilSettled(link.sendBytes(encodePrintJob([raster], printer)));
        await clock.advanceTime(60000);

        expect(fixture.getStrayText()).not.toBe('');
    });
});
