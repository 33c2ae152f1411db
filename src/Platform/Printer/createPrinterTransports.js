import { createBleLink } from './createBleLink';
import { createTcpLink } from './createTcpLink';
import { scanBleDevices } from './scanBleDevices';

/**
 * The adapter for Wi-Fi and Bluetooth printers. `createBleManager` is called on the first use of Bluetooth, because
 * iOS asks for the permission as soon as a BleManager exists.
 */
export function createPrinterTransports({ tcpSocket, createBleManager, clock }) {
    let bleManager = null;

    function getBleManager() {
        bleManager = bleManager ?? createBleManager();
        return bleManager;
    }

    return {
        createLink: (printer) =>
            printer.transport === 'ble'
                ? createBleLink(getBleManager(), printer, clock)
                : createTcpLink(tcpSocket, printer, clock),
        scanDevices: (listeners) => scanBleDevices(getBleManager(), listeners)
    };
}
