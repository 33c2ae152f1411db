import { requireBluetoothPermission } from './requireBluetoothPermission';
import { detectProfile } from 'Domain/Printing/detectProfile';

const SCAN_DURATION_MS = 15000;

export const INITIAL_SCAN = { status: 'idle', devices: [], errorCode: null };

/**
 * Searches for Bluetooth devices and publishes `scan` in `store`. Its `status` is 'idle', 'scanning', 'finished' or
 * 'failed', and its `devices` hold `address`, `name` and the result of detectProfile, in order of discovery.
 */
export function createDeviceScan({ adapters, store }) {
    const { clock, permissions, printerTransports } = adapters;
    let activeScan = null;

    function updateScan(changes) {
        store.setState(({ scan }) => ({ scan: { ...scan, ...changes } }));
    }

    function releaseScan() {
        clock.clearTimeout(activeScan?.timerId);
        activeScan?.stopDeviceScan?.();
        activeScan = null;
    }

    /** Ends a running scan and keeps its results. */
    function finishScan() {
        if (store.getState().scan.status !== 'scanning') return;
        releaseScan();
        updateScan({ status: 'finished' });
    }

    function handleStart() {
        clock.clearTimeout(activeScan.timerId);
        activeScan.timerId = clock.setTimeout(finishScan, SCAN_DURATION_MS);
        updateScan({ status: 'scanning', errorCode: null });
    }

    function handleDevice(device) {
        const { devices } = store.getState().scan;
        if (devices.some(({ address }) => address === device.address)) return;
        updateScan({ devices: [...devices, { ...device, ...detectProfile(device.name) }] });
    }

    /** The scan stays subscribed, so that it starts by itself when Bluetooth is turned on. */
    function handleError(error) {
        clock.clearTimeout(activeScan.timerId);
        updateScan({ status: 'failed', devices: [], errorCode: error.code ?? 'unknown' });
    }

    async function startScan() {
        releaseScan();
        const scan = {};
        activeScan = scan;
        updateScan({ ...INITIAL_SCAN, status: 'scanning' });
        try {
            await requireBluetoothPermission(permissions, { canPrompt: true });
            if (activeScan !== scan) return;
            const listeners = { onStart: handleStart, onDevice: handleDevice, onError: handleError };
            scan.stopDeviceScan = printerTransports.scanDevices(listeners);
        } catch (error) {
            if (activeScan === scan) handleError(error);
        }
    }

    function stopScan() {
        releaseScan();
        updateScan(INITIAL_SCAN);
    }

    return { startScan, finishScan, stopScan };
}
