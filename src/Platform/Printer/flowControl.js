import { parsePhomemoReplies } from 'Domain/Printing/replies';
import { clampValue } from 'Utils/clampValue';
import { raceTimeout, waitForDuration } from 'Utils/time';

/**
 * @typedef {object} FlowControl Keeps Bluetooth writes from overflowing the printer's receive buffer.
 * @property {() => Promise<number>} reserveChunk Resolves with the next chunk's length when it may be written.
 * @property {(bytes: Uint8Array) => void} [handleNotification]
 */

const GENERIC_PACING = { chunkLength: 182, intervalMs: 30 };
const ACKNOWLEDGED_PACING = { chunkLength: 100, intervalMs: 0 };
const PHOMEMO_PACING = { chunkLength: 128, intervalMs: 20 };
const CREDIT_TIMEOUT_MS = 400;

/** Holds the byte rate of the pacing at any MTU. Late timers are compensated by at most one interval. */
function createTimedFlowControl({ chunkLength, intervalMs }, maxChunkLength, clock) {
    const length = Math.min(chunkLength, maxChunkLength);
    let nextWriteTime = 0;

    async function reserveChunk() {
        const now = clock.getTime();
        const delayMs = clampValue(nextWriteTime - now, -intervalMs, intervalMs);
        nextWriteTime = now + delayMs + (intervalMs * length) / chunkLength;
        if (delayMs > 0) await waitForDuration(clock, delayMs);
        return length;
    }

    return { reserveChunk };
}

/**
 * Spends one of the printer's credits per write. A printer that has renewed its credit withholds it only while its
 * buffer is full, so the write then waits. Any other printer gets timed pacing after CREDIT_TIMEOUT_MS.
 */
function createCreditFlowControl(maxChunkLength, clock) {
    const timedFlowControl = createTimedFlowControl(PHOMEMO_PACING, maxChunkLength, clock);
    let packetLength = PHOMEMO_PACING.chunkLength;
    let creditCount = 0;
    let grantCount = 0;
    let isTimed = false;
    let resolveCreditWait = null;

    function handleNotification(bytes) {
        for (const { kind, value } of parsePhomemoReplies(bytes)) {
            if (kind === 'packetLength' && value > 0) packetLength = value;
            if (kind === 'credit') {
                creditCount += value;
                grantCount++;
            }
        }
        if (creditCount > 0) resolveCreditWait?.();
    }

    async function waitForCredit() {
        const credit = new Promise((resolve) => {
            resolveCreditWait = resolve;
        });
        const hasRenewedCredit = grantCount > 1;
        if (hasRenewedCredit) await credit;
        else if (!isTimed) await raceTimeout(clock, credit, CREDIT_TIMEOUT_MS, () => null);
    }

    async function reserveChunk() {
        if (creditCount === 0) await waitForCredit();
        isTimed = creditCount === 0;
        if (isTimed) return timedFlowControl.reserveChunk();
        creditCount--;
        return Math.min(packetLength, maxChunkLength);
    }

    return { reserveChunk, handleNotification };
}

/** @returns {FlowControl} */
export function createFlowControl({ protocolId, isAcknowledged, maxChunkLength, clock }) {
    if (protocolId === 'phomemo') return createCreditFlowControl(maxChunkLength, clock);
    return createTimedFlowControl(isAcknowledged ? ACKNOWLEDGED_PACING : GENERIC_PACING, maxChunkLength, clock);
}
