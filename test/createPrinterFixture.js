import { createFakeAppState } from './fakes/createFakeAppState';
import { createFakeKeyValueStorage } from './fakes/createFakeKeyValueStorage';
import { createFakePermissions } from './fakes/createFakePermissions';
import { createSeededRandom } from './fakes/createSeededRandom';
import { createVirtualClock } from './fakes/createVirtualClock';
import { createUserStorage } from 'Data/createUserStorage';
import { createPrinterSimulator, getSimulatedPrinter } from 'dev/printerSimulator';
import { seedPairedPrinter } from 'dev/printerSimulator/seedPairedPrinter';
import { getPaperDotCount } from 'Domain/Printing/profiles';
import { createPrinterManager } from 'Managers/PrinterManager';

const DLE = 0x10;
const CARD_ROW_COUNT = 536;

/** Returns random dots without DLE bytes, which the encoder may change. */
export function createNoiseRaster(width, height) {
    const random = createSeededRandom();
    const bytes = Uint8Array.from({ length: (width / 8) * height }, () => Math.floor(random() * 256));
    return { width, height, bytes: bytes.map((byte) => (byte === DLE ? 0 : byte)) };
}

/** Returns whether `piece` holds the full-width `raster` below its margin, and no other dot or text. */
export function isCleanPrint(piece, raster) {
    const offset = (piece.marginRowCount * piece.width) / 8;
    if (piece.strayText !== '' || offset + raster.bytes.length > piece.bytes.length) return false;
    const expectedBytes = new Uint8Array(piece.bytes.length);
    expectedBytes.set(raster.bytes, offset);
    return Buffer.compare(piece.bytes, expectedBytes) === 0;
}

/** Starts the printer manager on a virtual clock, paired with the simulated printer of `profileId`. */
export async function createPrinterFixture({ profileId, transport, rowCount = CARD_ROW_COUNT, faults = {} } = {}) {
    const clock = createVirtualClock();
    const simulator = createPrinterSimulator({ clock });
    const printer = getSimulatedPrinter(profileId, transport);
    const raster = createNoiseRaster(getPaperDotCount(printer), rowCount);
    const adapters = {
        clock,
        appState: createFakeAppState(),
        keyValueStorage: createFakeKeyValueStorage(),
        permissions: createFakePermissions(),
        printerTransports: simulator.printerTransports
    };

    const fixture = {
        adapters,
        clock,
        simulator,
        printer,
        raster,
        /** Replaces `manager` with a new one that has only the stored state. */
        async restartManager() {
            fixture.manager = createPrinterManager({ adapters, userStorage: createUserStorage(adapters, () => {}) });
            await fixture.manager.loadState();
        },
        /** Resolves with 'printed' or the error's code. */
        printCard: (rasters = [raster]) =>
            clock.runUntilSettled(
                fixture.manager.printRasters(rasters).then(
                    () => 'printed',
                    (error) => error.code ?? Promise.reject(error)
                )
            ),
        countCleanPrints: () => simulator.getPieces().filter((piece) => isCleanPrint(piece, raster)).length,
        getStrayText: () => simulator.getPieces().reduce((text, piece) => text + piece.strayText, '')
    };

    simulator.setFaults(faults);
    await seedPairedPrinter(adapters, printer);
    await fixture.restartManager();
    return fixture;
}
