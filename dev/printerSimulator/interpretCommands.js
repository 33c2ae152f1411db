import { getPhomemoStatus } from './statusBytes';

// The interpreter is a generator. It yields the number of bytes that it needs next, and is resumed with them.

/** Yielded to continue once the paper has stopped moving. */
export const WAIT_FOR_HEAD = 0;

const DLE = 0x10;
const ESC = 0x1b;
const GS = 0x1d;
const US = 0x1f;
const FIRST_CHARACTER_CODE = 0x20;

const LINE_HEIGHTS_MM = { epson: 3.75, generic: 3.75, phomemo: 2 };

function* interpretRaster(printer) {
    const [functionCode] = yield 1;
    if (functionCode !== 0x30) return;
    const [, xL, xH, yL, yH] = yield 5;
    const rowLength = xL + xH * 256;
    // Firmware other than Epson's is reported to ignore yH.
    const rowCount = printer.model.firmware === 'epson' ? yL + yH * 256 : yL;
    for (let row = 0; row < rowCount && rowLength > 0; row++) printer.printRow(yield rowLength);
}

function* interpretCut(printer) {
    const [mode] = yield 1;
    const isFeeding = mode === 0x41 || mode === 0x42;
    if (isFeeding) {
        const [halfDotCount] = yield 1;
        printer.feedPaper(printer.model.edgeDistanceMm + halfDotCount / 2 / printer.model.dotsPerMm);
    }
    if (printer.model.cutDurationMs) printer.cutPaper();
}

function* interpretExtendedCommand(printer) {
    const [functionCode, pL, pH] = yield 3;
    const parameters = yield pL + pH * 256;
    if (printer.model.firmware !== 'epson' || functionCode !== 0x48 || parameters.length !== 6) return;

    const processId = Array.from(parameters.subarray(2));
    if (processId.some((code) => code < 0x20 || code > 0x7e)) return;
    yield WAIT_FOR_HEAD;
    printer.sendReply([0x37, 0x22, ...processId, 0x00]);
}

/** A printer without a cutter is idle at this point, which is when the simulated player tears the paper off. */
function* interpretPaperSensorQuery(printer) {
    const [sensor] = yield 1;
    if (sensor !== 1) return;
    yield WAIT_FOR_HEAD;
    if (!printer.model.cutDurationMs) printer.tearPaper();
    printer.sendReply([0x00]);
}

function* interpretGsCommand(printer) {
    const [code] = yield 1;
    if (code === 0x76) yield* interpretRaster(printer);
    if (printer.model.firmware === 'phomemo') return;
    if (code === 0x56) yield* interpretCut(printer);
    if (code === 0x28) yield* interpretExtendedCommand(printer);
    if (code === 0x72) yield* interpretPaperSensorQuery(printer);
    if (code === 0x61) printer.setAutomaticStatus((yield 1)[0] !== 0);
}

function* interpretEscCommand(printer) {
    const [code] = yield 1;
    if (code === 0x40) printer.setAutomaticStatus(false);
    if (code !== 0x64) return;

    const [lineCount] = yield 1;
    printer.feedPaper(lineCount * LINE_HEIGHTS_MM[printer.model.firmware]);
    if (printer.model.firmware === 'phomemo' && lineCount > 0) {
        yield WAIT_FOR_HEAD;
        printer.tearPaper();
        if (printer.isBufferEmpty()) printer.sendReply([0x1a, 0x0f, 0x0c]);
    }
}

function* interpretPhomemoCommand(printer) {
    const [group] = yield 1;
    if (group !== 0x11) return;
    const [code] = yield 1;
    const isDensityCommand = code === 0x02;
    if (isDensityCommand) yield 1;
    const status = getPhomemoStatus(code, printer.faults);
    if (status) printer.sendReply(status);
}

/** Executes the command stream on `printer`. A printable byte outside any command is printed as text. */
export function* interpretCommands(printer) {
    const isPhomemo = printer.model.firmware === 'phomemo';
    while (true) {
        const [byte] = yield 1;
        if (byte === GS) yield* interpretGsCommand(printer);
        else if (byte === ESC) yield* interpretEscCommand(printer);
        else if (byte === US && isPhomemo) yield* interpretPhomemoCommand(printer);
        else if (byte === DLE) yield 2;
        else if (byte >= FIRST_CHARACTER_CODE) printer.printCharacter(byte);
    }
}
