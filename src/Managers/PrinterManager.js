import { createStore } from 'zustand/vanilla';

import { createDeviceScan, INITIAL_SCAN } from './Printer/createDeviceScan';
import { createPrinterConnection } from './Printer/createPrinterConnection';
import { DEFAULT_DEVICE_STATE, openPrinterDocument } from 'Data/User/printer';
import { createPrinterError, STATUS_ERROR_CODES } from 'Domain/Printing/printerErrors';

/**
 * Pairs a printer and prints on it.
 *
 * `connectionStatus` is the result of the last contact: 'unknown', 'connecting', 'ready', or 'failed' with `errorCode`.
 */
export function createPrinterManager({ adapters, userStorage }) {
    const { appState } = adapters;
    const printerDocument = openPrinterDocument(userStorage);
    const store = createStore(() => ({
        printer: null,
        connectionStatus: 'unknown',
        errorCode: null,
        scan: INITIAL_SCAN
    }));
    const connection = createPrinterConnection({
        adapters,
        getDeviceState,
        onConnecting: (printer) => setConnectionStatus(printer, 'connecting')
    });
    const { startScan, finishScan, stopScan } = createDeviceScan({ adapters, store });
    let deviceStatesByAddress = {};
    let jobNumber = 0;
    let isPrinting = false;

    function saveDocument() {
        return printerDocument.saveData({ printer: store.getState().printer, deviceStatesByAddress });
    }

    function getDeviceState(address) {
        const getState = () => deviceStatesByAddress[address] ?? DEFAULT_DEVICE_STATE;
        function saveState(changes) {
            deviceStatesByAddress = { ...deviceStatesByAddress, [address]: { ...getState(), ...changes } };
            return saveDocument();
        }
        return { getState, saveState };
    }

    /** Ignored unless `printer` is the paired one. */
    function setConnectionStatus(printer, connectionStatus, errorCode = null) {
        if (printer.address === store.getState().printer?.address) store.setState({ connectionStatus, errorCode });
    }

    /** A printer that a fault stopped in mid-job accepts no further bytes, so it cannot report that fault again. */
    function attributeTimeout(error, printer, previousErrorCode) {
        const isStillStopped =
            error.code === 'timeout' &&
            STATUS_ERROR_CODES.includes(previousErrorCode) &&
            getDeviceState(printer.address).getState().needsResynchronization;
        return isStillStopped ? createPrinterError(previousErrorCode, error) : error;
    }

    /** Runs `operation` with the paired printer, after earlier operations, and publishes its outcome. */
    function runWithPrinter(operation) {
        return connection.runExclusively(async () => {
            const { printer, errorCode: previousErrorCode } = store.getState();
            if (!printer) throw createPrinterError('noPrinter');
            try {
                await operation(printer);
                setConnectionStatus(printer, 'ready');
            } catch (cause) {
                const error = attributeTimeout(cause, printer, previousErrorCode);
                setConnectionStatus(printer, 'failed', error.code ?? 'unknown');
                throw error;
            }
        });
    }

    /** The system suspends timers and sockets in the background, so a job cannot continue there. */
    function handleAppStateChange(state) {
        if (state !== 'background') return;
        if (isPrinting) connection.closeSession();
        else connection.runExclusively(connection.closeSession);
    }

    async function loadState() {
        const data = await printerDocument.loadData();
        deviceStatesByAddress = data?.deviceStatesByAddress ?? {};
        store.setState({ printer: data?.printer ?? null });
        appState.addEventListener('change', handleAppStateChange);
    }

    function replacePrinter(printer, connectionStatus = 'unknown', errorCode = null) {
        store.setState({ printer, connectionStatus, errorCode });
        return saveDocument();
    }

    /** Pairs `printer` only if it can be reached. A printer that reports a fault, such as no paper, is paired. */
    function connectPrinter(printer) {
        // Android connects unreliably while it scans.
        finishScan();
        // A check of the previous printer, which is often switched off, would otherwise have to time out first.
        if (!isPrinting) connection.closeSession();
        return connection.runExclusively(async () => {
            connection.closeSession();
            // Another printer may have had this network address before.
            getDeviceState(printer.address).saveState({ supportedReplyKinds: [] });
            try {
                await connection.getReadySession(printer, { canPrompt: true });
                await replacePrinter(printer, 'ready');
            } catch (error) {
                setConnectionStatus(printer, 'failed', error.code ?? 'unknown');
                if (!STATUS_ERROR_CODES.includes(error.code)) throw error;
                await replacePrinter(printer, 'failed', error.code);
            }
        });
    }

    /** @param {{ paperWidthMm?: number, cutSize?: string, cutterOffsetMm?: number }} changes */
    function updatePrinter(changes) {
        store.setState(({ printer }) => ({ printer: printer && { ...printer, ...changes } }));
        return saveDocument();
    }

    /** A job that is printing finishes first. */
    function forgetPrinter() {
        if (!isPrinting) connection.closeSession();
        connection.runExclusively(connection.closeSession);
        return replacePrinter(null);
    }

    /** Connects and checks the printer ahead of a job. Never rejects or prompts; the store holds the result. */
    async function prepareConnection() {
        if (connection.isBusy()) return;
        await runWithPrinter((printer) => connection.getReadySession(printer, { canPrompt: false })).catch(() => null);
    }

    /**
     * Resolves when the printer has printed all `rasters`, and rejects with one of PRINTER_ERROR_CODES as `error.code`.
     * `onTransmitted` is called after the last byte, from when other work no longer delays the writes.
     */
    function printRasters(rasters, { onTransmitted } = {}) {
        return runWithPrinter(async (printer) => {
            const session = await connection.getReadySession(printer, { canPrompt: true });
            setConnectionStatus(printer, 'ready');
            isPrinting = true;
            try {
                if (appState.currentState === 'background') throw createPrinterError('connectionLost');
                jobNumber++;
                await session.printRasters(rasters, { paperWidthMm: printer.paperWidthMm, jobNumber, onTransmitted });
            } catch (error) {
                connection.closeSession();
                throw error;
            } finally {
                isPrinting = false;
            }
        });
    }

    /** Frees a Wi-Fi printer for other phones. Bluetooth waits for the idle timeout: leaving early truncates a print. */
    async function releaseConnection() {
        if (store.getState().printer?.transport === 'wifi') await connection.runExclusively(connection.closeSession);
    }

    return {
        store,
        loadState,
        connectPrinter,
        updatePrinter,
        forgetPrinter,
        prepareConnection,
        printRasters,
        releaseConnection,
        startScan,
        stopScan
    };
}
