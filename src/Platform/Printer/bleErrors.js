import { createPrinterError } from 'Domain/Printing/printerErrors';

/** By react-native-ble-plx's State. 'Unknown' and 'Resetting' are transient, so they are not errors. */
export const ERROR_CODES_BY_STATE = {
    PoweredOff: 'bluetoothOff',
    Unauthorized: 'bluetoothDenied',
    Unsupported: 'bluetoothUnavailable'
};

/** By react-native-ble-plx's BleErrorCode. */
const ERROR_CODES_BY_BLE_CODE = {
    100: 'bluetoothUnavailable',
    101: 'bluetoothDenied',
    102: 'bluetoothOff',
    601: 'locationOff'
};

/** Converts a BleError to a printer error. A printer error is returned unchanged. */
export function convertBleError(error, defaultCode) {
    return error.code ? error : createPrinterError(ERROR_CODES_BY_BLE_CODE[error.errorCode] ?? defaultCode, error);
}
