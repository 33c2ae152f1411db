import { createReplyReader } from './createReplyReader';
import { encodePrintJob, encodeResynchronization, MAX_BAND_ROW_COUNT } from 'Domain/Printing/encodePrintJob';
import { CHUNK_TIMEOUT_MS, createPrinterError } from 'Domain/Printing/printerErrors';
import { estimatePrintTimeMs } from 'Domain/Printing/profiles';
import { getProtocol } from 'Domain/Printing/protocols';

/** For a query that this printer has never answered, and may not implement. */
const PROBE_TIMEOUT_MS = 1000;
const IDLE_REPLY_TIMEOUT_MS = 2500;
const COMPLETION_MARGIN_MS = 2000;

/**
 * The protocol exchanges on one `link`, which the caller runs one at a time.
 *
 * Printers differ in the queries that they answer. Silence is therefore a failure only for a kind of reply that this
 * device has sent before, which `deviceState` records.
 */
export function createPrinterSession({ link, printer, deviceState, clock }) {
    const protocol = getProtocol(printer);
    const replyReader = createReplyReader({ link, protocol, clock });
    const unansweredReplyKinds = new Set();

    const isReplySupported = (replyKind) => deviceState.getState().supportedReplyKinds.includes(replyKind);

    function recordSupportedReply(replyKind) {
        if (isReplySupported(replyKind)) return;
        deviceState.saveState({ supportedReplyKinds: [...deviceState.getState().supportedReplyKinds, replyKind] });
    }

    /** A reply that comes after its query's timeout still shows that the printer implements the query. */
    function recordQueryReply({ kind }) {
        const queries = [...protocol.statusQueries, protocol.sequentialQuery];
        if (queries.some(({ replyKind }) => replyKind === kind)) recordSupportedReply(kind);
    }

    /** Rejects with the fault that the reply reports, if any. */
    async function runQuery(query, timeoutMs) {
        const isSupported = isReplySupported(query.replyKind);
        if (!isSupported && unansweredReplyKinds.has(query.replyKind)) return;

        const reply = await replyReader.expectReply(query, async (waitForReply) => {
            await link.sendBytes(Uint8Array.from(query.bytes));
            return waitForReply(isSupported ? timeoutMs : PROBE_TIMEOUT_MS);
        });
        if (!reply) {
            if (isSupported) throw createPrinterError('timeout');
            unansweredReplyKinds.add(query.replyKind);
            return;
        }
        const errorCode = query.getErrorCode(reply.value);
        if (errorCode) throw createPrinterError(errorCode);
    }

    async function checkStatus(timeoutMs) {
        for (const query of protocol.statusQueries) await runQuery(query, timeoutMs);
    }

    async function resynchronizePrinter() {
        const timeoutMs = estimatePrintTimeMs(printer, [MAX_BAND_ROW_COUNT]) + CHUNK_TIMEOUT_MS;
        await link.sendBytes(encodeResynchronization(printer));
        await checkStatus(timeoutMs);
        // A real-time status reply does not show that the raster has ended, because it is also sent from inside one.
        await runQuery(protocol.sequentialQuery, timeoutMs);
        deviceState.saveState({ needsResynchronization: false });
    }

    /** Resolves when the printer can take a job: it is outside any raster, has paper and is closed. */
    function preparePrinter() {
        const { needsResynchronization } = deviceState.getState();
        return needsResynchronization ? resynchronizePrinter() : checkStatus(IDLE_REPLY_TIMEOUT_MS);
    }

    async function waitForCompletion({ waitForReply, replyKind, remainingPrintTimeMs }) {
        const reply = await waitForReply(remainingPrintTimeMs + COMPLETION_MARGIN_MS);
        if (reply && protocol.isProofOfPrint(reply.value)) return recordSupportedReply(replyKind);

        await checkStatus(CHUNK_TIMEOUT_MS);
        if (isReplySupported(replyKind) && !(await waitForReply(CHUNK_TIMEOUT_MS))) throw createPrinterError('timeout');
    }

    async function sendJob({ bytes, completionRequest, printTimeMs, onTransmitted }) {
        const startTime = clock.getTime();
        // The last byte is held back, so that a late reply to the previous job cannot confirm this one.
        await link.sendBytes(bytes.subarray(0, -1));
        try {
            await replyReader.expectReply(completionRequest, async (waitForReply) => {
                await link.sendBytes(bytes.subarray(-1));
                onTransmitted?.();
                const remainingPrintTimeMs = Math.max(0, printTimeMs - (clock.getTime() - startTime));
                await waitForCompletion({ waitForReply, replyKind: completionRequest.replyKind, remainingPrintTimeMs });
            });
        } catch (error) {
            throw error.code === 'connectionLost' ? createPrinterError('unconfirmed', error) : error;
        }
    }

    function closeOnFault({ kind, value: errorCode }) {
        if (kind === 'automaticStatus' && errorCode) link.closeConnection(createPrinterError(errorCode));
    }

    /** `paperWidthMm` is a parameter because the player can change it while the link is open. */
    async function printRasters(rasters, { paperWidthMm, jobNumber, onTransmitted }) {
        const bytes = encodePrintJob(rasters, { ...printer, paperWidthMm }, jobNumber);
        const rowCounts = rasters.map(({ height }) => height);
        const printTimeMs = estimatePrintTimeMs(printer, rowCounts);
        const completionRequest = protocol.createCompletionRequest(jobNumber);

        await deviceState.saveState({ needsResynchronization: true });
        const unsubscribe = replyReader.subscribeToReplies(closeOnFault);
        try {
            await sendJob({ bytes, completionRequest, printTimeMs, onTransmitted });
        } finally {
            unsubscribe();
        }
        deviceState.saveState({ needsResynchronization: false });
    }

    replyReader.subscribeToReplies(recordQueryReply);

    return { link, preparePrinter, printRasters };
}
