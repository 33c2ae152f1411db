/** Faults that a connected printer reports about itself. */
export const STATUS_ERROR_CODES = ['paperOut', 'coverOpen', 'overheated', 'printerFault'];

export const PRINTER_ERROR_CODES = [
    ...STATUS_ERROR_CODES,
    'noPrinter',
    'unreachable',
    'connectionLost',
    'timeout',
    'unconfirmed',
    'unsupportedDevice',
    'localNetworkDenied',
    'bluetoothOff',
    'bluetoothDenied',
    'bluetoothUnavailable',
    'locationOff'
];

/** A chunk that is not accepted, or an expected reply that does not arrive, within this time fails the job. */
export const CHUNK_TIMEOUT_MS = 10000;

/** @param {string} code One of PRINTER_ERROR_CODES. */
export function createPrinterError(code, cause) {
    return Object.assign(new Error(`Printer operation failed with code ${code}`), { code, cause });
}
