import { createPrinterError } from 'Domain/Printing/printerErrors';

/** Rejects unless Bluetooth may be used. The system's prompt appears only when `canPrompt` is set. */
export async function requireBluetoothPermission(permissions, { canPrompt }) {
    let status = await permissions.checkPermission('bluetooth');
    if (status === 'denied' && canPrompt) status = await permissions.requestPermission('bluetooth');
    if (status === 'unavailable') throw createPrinterError('bluetoothUnavailable');
    if (status !== 'granted') throw createPrinterError('bluetoothDenied');
}
