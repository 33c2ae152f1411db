import { createBleManagerStandIn } from './createBleManagerStandIn';
import { createSimulatedPrinter } from './createSimulatedPrinter';
import { createTcpSocketStandIn } from './createTcpSocketStandIn';
import { PRINTER_MODELS } from './models';
import { createPrinter } from 'Domain/Printing/profiles';
import { createPrinterTransports } from 'Platform/Printer/createPrinterTransports';

/** Faults apply to every simulated printer. */
export const NO_FAULTS = {
    isPaperOut: false,
    isCoverOpen: false,
    /** Reported by Phomemo printers only. */
    isOverheated: false,
    /** The printer cannot be reached, and loses its receive buffer. */
    isPoweredOff: false,
    /** The printer prints, but sends no reply or credit. */
    isSilent: false,
    /** The link stays open, but carries nothing to the printer. */
    isStalled: false,
    isBluetoothOff: false,
    isLocalNetworkDenied: false,
    isWriteResponseRequired: false,
    negotiatedMtu: 185,
    /** The link drops once, after this many more bytes have arrived. */
    dropAfterByteCount: null,
    /** The roll ends after this many more rows, which sets `isPaperOut`. */
    paperOutAfterRowCount: null
};

/** Returns the Printer record that pairs the app with the simulated printer of `profileId`. Wi-Fi is preferred. */
export function getSimulatedPrinter(profileId = 'epson-tm-m30', transport) {
    const { name, host, deviceId } = PRINTER_MODELS.find((model) => model.profileId === profileId);
    return host && transport !== 'ble'
        ? createPrinter({ name, profileId, transport: 'wifi', address: `${host}:9100` })
        : createPrinter({ name, profileId, transport: 'ble', address: deviceId });
}

/**
 * Simulates one printer of each profile behind stand-ins for the TCP and Bluetooth libraries. `printerTransports` is
 * the shipped adapter on those stand-ins. `timeScale` multiplies every simulated duration: 0 removes all delays.
 */
export function createPrinterSimulator({ clock, timeScale = 1 }) {
    const faults = { ...NO_FAULTS };
    const listeners = new Set();
    let pieces = [];

    const notifyListeners = () => listeners.forEach((listener) => listener());
    const scheduleEvent = (callback, delayMs) => clock.setTimeout(callback, delayMs * timeScale);

    function setPieces(newPieces) {
        pieces = newPieces;
        notifyListeners();
    }

    const onPiece = (piece) => setPieces([...pieces, piece]);
    const printers = PRINTER_MODELS.map((model) =>
        createSimulatedPrinter({ model, clock, timeScale, faults, setFaults, onPiece })
    );
    const tcpSocket = createTcpSocketStandIn({ printers, faults, scheduleEvent });
    const { bleManager, handleFaultChange } = createBleManagerStandIn({ printers, faults, scheduleEvent });

    function setFaults(changes) {
        Object.assign(faults, changes);
        handleFaultChange();
        printers.forEach((printer) => printer.handleFaultChange());
        notifyListeners();
    }

    return {
        printerTransports: createPrinterTransports({ tcpSocket, createBleManager: () => bleManager, clock }),
        printers,
        bleManager,
        faults,
        setFaults,
        dropConnections: () => printers.forEach((printer) => printer.dropConnection()),
        isConnected: () => printers.some((printer) => printer.isConnected()),
        /** @returns {import('./createPaperPath').PaperPiece[]} Oldest first. */
        getPieces: () => pieces,
        clearPieces: () => setPieces([]),
        /** Calls `listener` after each change of the pieces or faults. Returns the unsubscribe function. */
        subscribeToChanges(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        }
    };
}
