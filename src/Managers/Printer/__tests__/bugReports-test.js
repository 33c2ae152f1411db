import { detectProfile } from 'Domain/Printing/detectProfile';
import { encodePrintJob } from 'Domain/Printing/encodePrintJob';
import { createPrinter, getPaperDotCount, PRINTER_PROFILES } from 'Domain/Printing/profiles';
import { createNoiseRaster, createPrinterFixture, isCleanPrint } from 'test/createPrinterFixture';

// Each test reproduces a failure that users of other thermal printing software reported.

const PROFILE_IDS = Object.keys(PRINTER_PROFILES);

/** Returns an array that receives the length and time of each Bluetooth write. */
function recordWrites({ simulator: { bleManager }, clock }) {
    const writes = [];
    const writeValue = bleManager.writeCharacteristicWithoutResponseForDevice;
    bleManager.writeCharacteristicWithoutResponseForDevice = (deviceId, serviceUuid, uuid, value) => {
        writes.push({ length: atob(value).length, time: clock.getTime() });
        return writeValue(deviceId, serviceUuid, uuid, value);
    };
    return writes;
}

it.each([255, 256, 288, 432])('bug report 1: %i rows print whole on firmware that ignores yH', async (rowCount) => {
    const { printCard, countCleanPrints } = await createPrinterFixture({ profileId: 'generic-80', rowCount });

    await printCard();

    expect(countCleanPrints()).toBe(1);
});

it.each(PROFILE_IDS)('bug report 2: %s fails with paperOut when the roll ends in a band', async (profileId) => {
    const { printCard } = await createPrinterFixture({ profileId, faults: { paperOutAfterRowCount: 100 } });

    expect(await printCard()).toBe('paperOut');
});

it.each(PROFILE_IDS)('bug report 2: %s fails with paperOut on each retry before the new roll', async (profileId) => {
    const { printCard } = await createPrinterFixture({ profileId, faults: { paperOutAfterRowCount: 100 } });
    await printCard();

    expect([await printCard(), await printCard()]).toEqual(['paperOut', 'paperOut']);
});

it.each(PROFILE_IDS)('bug report 2: %s prints cleanly after a roll ended in a band', async (profileId) => {
    const fixture = await createPrinterFixture({ profileId, faults: { paperOutAfterRowCount: 100 } });
    await fixture.printCard();

    fixture.simulator.setFaults({ isPaperOut: false });

    expect(await fixture.printCard()).toBe('printed');
    expect(isCleanPrint(fixture.simulator.getPieces().at(-1), fixture.raster)).toBe(true);
    expect(fixture.getStrayText()).toBe('');
});

it.each(PROFILE_IDS)('bug report 2: %s prints cleanly although a retry came before the new roll', async (profileId) => {
    const fixture = await createPrinterFixture({ profileId, faults: { paperOutAfterRowCount: 100 } });
    await fixture.printCard();
    await fixture.printCard();

    fixture.simulator.setFaults({ isPaperOut: false });
    await fixture.printCard();

    expect(fixture.countCleanPrints()).toBe(1);
    expect(fixture.getStrayText()).toBe('');
});

it('bug report 3: a job that stops before its cut leaves the next job a piece of its own', async () => {
    const { printCard, printer, raster, simulator } = await createPrinterFixture();
    simulator.setFaults({ dropAfterByteCount: encodePrintJob([raster], printer).length - 100 });

    await printCard();
    await printCard();

    const pieces = simulator.getPieces();
    expect(pieces.map((piece) => [piece.isCut, piece.strayText, isCleanPrint(piece, raster)])).toEqual([
        [true, '', false],
        [true, '', true]
    ]);
});

it('bug report 4: releasing the connection right after sending does not lose the cut', async () => {
    const { manager, clock, raster, simulator, countCleanPrints } = await createPrinterFixture();
    const pieceCounts = [];

    function releaseConnection() {
        pieceCounts.push(simulator.getPieces().length);
        manager.releaseConnection();
    }
    await clock.runUntilSettled(manager.printRasters([raster], { onTransmitted: releaseConnection }));

    expect(pieceCounts).toEqual([0]);
    expect(countCleanPrints()).toBe(1);
    expect(simulator.isConnected()).toBe(false);
});

it.each(PROFILE_IDS)('bug report 5: %s leaves no white stripe between bands', async (profileId) => {
    const { printCard, raster, simulator } = await createPrinterFixture({ profileId });

    await printCard([{ ...raster, bytes: raster.bytes.map(() => 0xff) }]);

    const { bytes } = simulator.getPieces()[0];
    expect(bytes.lastIndexOf(0xff) - bytes.indexOf(0xff) + 1).toBe(raster.bytes.length);
});

describe.each(['generic-58', 'phomemo-203'])('%s', (profileId) => {
    it.each([
        [23, 20],
        [185, 182],
        [517, 182]
    ])('bug report 7: an MTU of %i gives chunks of %i bytes', async (negotiatedMtu, expectedLength) => {
        const fixture = await createPrinterFixture({ profileId, faults: { negotiatedMtu } });
        const writes = recordWrites(fixture);

        await fixture.printCard();

        expect(Math.max(...writes.map(({ length }) => length))).toBe(expectedLength);
        expect(fixture.countCleanPrints()).toBe(1);
    });

    it('bug report 8: raster chunks follow each other within 30 ms of simulated time', async () => {
        const fixture = await createPrinterFixture({ profileId });
        const writes = recordWrites(fixture);

        await fixture.printCard();

        const times = writes.filter(({ length }) => length === 182).map(({ time }) => time);
        expect(times.length).toBeGreaterThan(100);
        expect(Math.max(...times.slice(1).map((time, index) => time - times[index]))).toBeLessThanOrEqual(30);
    });
});

const GENERIC_START = [0x1b, 0x40, 0x1d, 0x76, 0x30];
const PHOMEMO_START = [0x1b, 0x40, 0x1f, 0x11, 0x02];

it.each([
    ['PT-210_DF5B', 203, 384, GENERIC_START],
    ['MPT-II', 203, 384, GENERIC_START],
    ['MTP-2', 203, 384, GENERIC_START],
    ['MPT-III', 203, 576, GENERIC_START],
    ['T02', 203, 384, PHOMEMO_START],
    ['M02', 203, 384, PHOMEMO_START],
    ['Mr.in_M02', 203, 384, PHOMEMO_START],
    ['M02S', 300, 576, PHOMEMO_START],
    ['M02 Pro', 300, 576, PHOMEMO_START],
    ['m02pro_1A2B', 300, 576, PHOMEMO_START]
])('bug report 9: %s prints at %i dpi and %i dots with its own initialization', (name, dpi, dotCount, firstBytes) => {
    const printer = createPrinter({ profileId: detectProfile(name).profileId, transport: 'ble' });

    expect(Math.round(PRINTER_PROFILES[printer.profileId].dotsPerMm * 25.4)).toBe(dpi);
    expect(getPaperDotCount(printer)).toBe(dotCount);
    expect([...encodePrintJob([createNoiseRaster(8, 1)], printer).subarray(0, 5)]).toEqual(firstBytes);
});

it.each([
    ['M04AS', 'unsupported'],
    ['MX10', 'unsupported'],
    ['BlueTooth Printer', 'printer'],
    ['Galaxy M02s', 'unknown']
])('bug report 9: %s is classified as %s, and no profile is guessed', (name, kind) => {
    expect(detectProfile(name)).toEqual({ kind, profileId: null });
});

it.each(['generic-58', 'phomemo-203'])(
    'bug report 10: a healthy 15 s job on %s does not time out',
    async (profileId) => {
        const { printCard, clock } = await createPrinterFixture({ profileId, rowCount: 2000 });

        expect(await printCard()).toBe('printed');
        expect(clock.getTime()).toBeGreaterThan(15000);
    }
);
