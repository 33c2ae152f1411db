import pLimit from 'p-limit';

import { createPrinterSession } from './createPrinterSession';
import { requireBluetoothPermission } from './requireBluetoothPermission';
import { STATUS_ERROR_CODES } from 'Domain/Printing/printerErrors';

/** A printer serves one phone at a time. Bluetooth is kept longer, because reconnecting takes seconds. */
const IDLE_TIMEOUTS_MS = { wifi: 15000, ble: 60000 };

/** Holds at most one printer session: opens it on demand, replaces an unresponsive one and closes an idle one. */
export function createPrinterConnection({ adapters, getDeviceState, onConnecting }) {
    const { clock, permissions, printerTransports } = adapters;
    const limit = pLimit(1);
    let session = null;
    let idleTimeoutMs;
    let idleTimerId;

    /** A running operation rejects as it does when the link drops. */
    function closeSession() {
        clock.clearTimeout(idleTimerId);
        session?.link.closeConnection();
        session = null;
    }

    /** Runs `operation` after all earlier operations. The idle timeout runs only between operations. */
    function runExclusively(operation) {
        return limit(async () => {
            clock.clearTimeout(idleTimerId);
            try {
                return await operation();
            } finally {
                if (session) idleTimerId = clock.setTimeout(closeSession, idleTimeoutMs);
            }
        });
    }

    async function openSession(printer, { canPrompt }) {
        onConnecting(printer);
        if (printer.transport === 'ble') await requireBluetoothPermission(permissions, { canPrompt });
        const link = printerTransports.createLink(printer);
        const newSession = createPrinterSession({ link, printer, deviceState: getDeviceState(printer.address), clock });
        session = newSession;
        idleTimeoutMs = IDLE_TIMEOUTS_MS[printer.transport];
        await link.openConnection();
        return newSession;
    }

    /** The link stays open after a fault that the printer itself reports. */
    async function prepareSession(openedSession) {
        try {
            await openedSession.preparePrinter();
            return openedSession;
        } catch (error) {
            if (!STATUS_ERROR_CODES.includes(error.code)) openedSession.link.closeConnection(error);
            throw error;
        }
    }

    /** Resolves with a session whose printer can take a job. Call it inside `runExclusively`. */
    async function getReadySession(printer, { canPrompt }) {
        if (session?.link.getStatus() === 'open') {
            try {
                return await prepareSession(session);
            } catch (error) {
                // A printer that was switched off or left the network raises no event, so a new link is tried.
                const isLinkClosed = session?.link.getStatus() === 'closed';
                if (!isLinkClosed) throw error;
            }
        }
        return prepareSession(await openSession(printer, { canPrompt }));
    }

    return { runExclusively, getReadySession, closeSession, isBusy: () => limit.activeCount + limit.pendingCount > 0 };
}
