import { createByteQueue } from './createByteQueue';
import { createPaperPath } from './createPaperPath';
import { interpretCommands, WAIT_FOR_HEAD } from './interpretCommands';
import { getAutomaticStatus, getRealTimeStatus } from './statusBytes';

/** The interpreter runs this far ahead of the head, so that a timer is not needed for each row. */
const LOOKAHEAD_MS = 25;
const BLANK_ROW = new Uint8Array(0);

/**
 * One printer: a finite receive buffer, a command interpreter and a head of finite speed. It serves one client,
 * `{ onReply, onBufferSpace, onDisconnect }`, and keeps its buffer and interpreter state between connections.
 */
export function createSimulatedPrinter({ model, clock, timeScale, faults, setFaults, onPiece }) {
    const isPhomemo = model.firmware === 'phomemo';
    const rowDurationMs = (timeScale * 1000) / (model.speedMmPerSecond * model.dotsPerMm);
    const buffer = createByteQueue(model.bufferLength);
    const paperPath = createPaperPath(model, onPiece);
    let client = null;
    let interpreter;
    let requiredLength;
    let headIdleTime = 0;
    let isProcessing = false;
    let isAutomaticStatusEnabled = false;
    let lastTwoBytes = 0;

    const canPrint = () => !faults.isPaperOut && !faults.isCoverOpen;
    /** An ESC/POS printer stops until the fault is cleared. A Phomemo carries on and prints nothing. */
    const isOnline = () => isPhomemo || canPrint();

    function sendReply(bytes) {
        if (!faults.isSilent) client?.onReply(Uint8Array.from(bytes));
    }

    function printRow(row) {
        if (!canPrint()) return;
        paperPath.addRow(row);
        headIdleTime += rowDurationMs;
        if (faults.paperOutAfterRowCount !== null && --faults.paperOutAfterRowCount <= 0) {
            paperPath.ejectRollEnd();
            setFaults({ paperOutAfterRowCount: null, isPaperOut: true });
        }
    }

    const mechanism = {
        model,
        faults,
        sendReply,
        printRow,
        printCharacter: paperPath.addCharacter,
        isBufferEmpty: () => buffer.getLength() === 0,
        tearPaper: () => paperPath.separatePiece({ isCut: false }),
        feedPaper(lengthMm) {
            for (let row = Math.round(lengthMm * model.dotsPerMm); row > 0; row--) printRow(BLANK_ROW);
        },
        cutPaper() {
            headIdleTime += timeScale * model.cutDurationMs;
            paperPath.separatePiece({ isCut: true });
        },
        setAutomaticStatus(isEnabled) {
            isAutomaticStatusEnabled = isEnabled;
            if (isEnabled) sendReply(getAutomaticStatus(faults));
        }
    };

    function resetFirmware() {
        buffer.takeBytes(buffer.getLength());
        isAutomaticStatusEnabled = false;
        interpreter = interpretCommands(mechanism);
        requiredLength = interpreter.next().value;
    }

    function processBuffer() {
        let headDelayMs = 0;
        while (isOnline() && buffer.getLength() >= requiredLength && headDelayMs === 0) {
            const busyMs = headIdleTime - clock.getTime();
            if (busyMs > (requiredLength === WAIT_FOR_HEAD ? 0 : LOOKAHEAD_MS)) headDelayMs = Math.ceil(busyMs);
            else requiredLength = interpreter.next(buffer.takeBytes(requiredLength)).value;
        }
        isProcessing = headDelayMs > 0;
        if (isProcessing) clock.setTimeout(processBuffer, headDelayMs);
        client?.onBufferSpace();
    }

    function startProcessing() {
        if (isProcessing) return;
        isProcessing = true;
        headIdleTime = Math.max(headIdleTime, clock.getTime());
        processBuffer();
    }

    /** DLE EOT and DLE ENQ act on arrival, even inside raster data. */
    function executeRealTimeCommands(bytes) {
        for (let index = 0; index < bytes.length; index++) {
            const byte = bytes[index];
            if (lastTwoBytes === 0x1004 && byte >= 1 && byte <= 4) sendReply(getRealTimeStatus(byte, faults));
            if (lastTwoBytes === 0x1005 && byte === 2) buffer.takeBytes(buffer.getLength());
            lastTwoBytes = ((lastTwoBytes << 8) | byte) & 0xffff;
        }
    }

    function dropConnection() {
        const droppedClient = client;
        client = null;
        droppedClient?.onDisconnect();
    }

    /** Bytes beyond the free buffer space are lost. */
    function receiveBytes(sentBytes) {
        const bytes = sentBytes.subarray(0, faults.dropAfterByteCount ?? sentBytes.length);
        if (faults.dropAfterByteCount !== null) faults.dropAfterByteCount -= bytes.length;
        if (faults.dropAfterByteCount === 0) {
            dropConnection();
            setFaults({ dropAfterByteCount: null });
        }
        buffer.pushBytes(bytes);
        if (!isPhomemo) executeRealTimeCommands(bytes);
        startProcessing();
    }

    function handleFaultChange() {
        if (faults.isPoweredOff) {
            dropConnection();
            resetFirmware();
        }
        if (isAutomaticStatusEnabled) sendReply(getAutomaticStatus(faults));
        startProcessing();
    }

    resetFirmware();

    return {
        model,
        receiveBytes,
        sendReply,
        dropConnection,
        handleFaultChange,
        getFreeLength: buffer.getFreeLength,
        isConnected: () => client !== null,
        attachClient(newClient) {
            client = newClient;
        },
        detachClient(oldClient) {
            if (client === oldClient) client = null;
        }
    };
}
