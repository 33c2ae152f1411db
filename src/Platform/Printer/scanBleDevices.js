import { convertBleError, ERROR_CODES_BY_STATE } from './bleErrors';
import { createPrinterError } from 'Domain/Printing/printerErrors';

/** react-native-ble-plx's ScanMode.LowLatency. */
const LOW_LATENCY_SCAN_MODE = 2;

/**
 * Reports named Bluetooth devices until the returned function is called. The scan starts, with `onStart`, each time
 * that Bluetooth is turned on.
 *
 * @param {{ onStart: () => void, onDevice: (device: { address: string, name: string }) => void,
 *     onError: (error: Error) => void }} listeners
 */
export function scanBleDevices(bleManager, { onStart, onDevice, onError }) {
    const reportError = (error) => onError(convertBleError(error, 'bluetoothUnavailable'));
    const stopDeviceScan = () => bleManager.stopDeviceScan().catch(() => null);

    function handleScanResult(error, device) {
        if (error) return reportError(error);
        const name = device.localName || device.name;
        if (name) onDevice({ address: device.id, name });
    }

    const stateSubscription = bleManager.onStateChange((state) => {
        // The library leaks the listener of a scan that is started again without being stopped.
        stopDeviceScan();
        if (ERROR_CODES_BY_STATE[state]) onError(createPrinterError(ERROR_CODES_BY_STATE[state]));
        if (state !== 'PoweredOn') return;
        onStart();
        // Phomemo printers do not advertise their service, so the scan has no filter.
        bleManager.startDeviceScan(null, { scanMode: LOW_LATENCY_SCAN_MODE }, handleScanResult).catch(reportError);
    }, true);

    return function stopScan() {
        stateSubscription.remove();
        stopDeviceScan();
    };
}
