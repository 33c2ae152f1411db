import { convertBleError, ERROR_CODES_BY_STATE } from './bleErrors';
import { createLinkLifecycle } from './createLinkLifecycle';
import { findPrintChannel } from './findPrintChannel';
import { createFlowControl } from './flowControl';
import { systemClock } from '../systemClock';
import { createPrinterError } from 'Domain/Printing/printerErrors';
import { PRINTER_PROFILES } from 'Domain/Printing/profiles';
import { decodeBase64, encodeBase64 } from 'Utils/encoding';

const REQUESTED_MTU = 185;
const ATT_HEADER_LENGTH = 3;
/** react-native-ble-plx's ConnectionPriority.High. */
const HIGH_CONNECTION_PRIORITY = 1;

/**
 * A Bluetooth LE connection to `printer`, whose address is a device identifier.
 *
 * @param bleManager A BleManager of react-native-ble-plx.
 * @returns {import('./createLinkLifecycle').PrinterLink}
 */
export function createBleLink(bleManager, printer, clock = systemClock) {
    const { runOperation, markOpen, emitReply, linkMethods } = createLinkLifecycle(clock);
    const { closeConnection, subscribeToClose } = linkMethods;
    const deviceId = printer.address;
    let writeCharacteristic;
    let flowControl;

    function removeOnClose(subscription) {
        subscribeToClose(() => subscription.remove());
    }

    /** The state is 'Unknown' for a moment after the manager is created, and calls fail until it changes. */
    function waitUntilPoweredOn() {
        return new Promise((resolve) => {
            const subscription = bleManager.onStateChange((state) => {
                if (state === 'PoweredOn') resolve();
                if (ERROR_CODES_BY_STATE[state]) closeConnection(createPrinterError(ERROR_CODES_BY_STATE[state]));
            }, true);
            removeOnClose(subscription);
        });
    }

    async function connectDevice() {
        // This also ends a pending attempt, which iOS never times out. It rejects when there is no connection.
        subscribeToClose(() => bleManager.cancelDeviceConnection(deviceId).catch(() => null));
        const attemptConnection = () =>
            runOperation(() => bleManager.connectToDevice(deviceId), { timeoutCode: 'unreachable' });
        // Android often fails a first attempt with GATT error 133.
        await attemptConnection().catch(attemptConnection);
        removeOnClose(bleManager.onDeviceDisconnected(deviceId, () => closeConnection()));
    }

    /** Returns the MTU. Both requests are optional for the printer, and on iOS they only return the device. */
    async function negotiateConnection() {
        const device = await bleManager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
        await bleManager.requestConnectionPriorityForDevice(deviceId, HIGH_CONNECTION_PRIORITY).catch(() => device);
        const { mtu } = await bleManager.requestMTUForDevice(deviceId, REQUESTED_MTU).catch(() => device);
        return mtu;
    }

    /** A printer that refuses the subscription still prints, so an error only leaves the link without replies. */
    function handleNotification(error, characteristic) {
        if (error || !characteristic.value) return;
        const bytes = decodeBase64(characteristic.value);
        flowControl.handleNotification?.(bytes);
        emitReply(bytes);
    }

    async function openChannel() {
        const mtu = await negotiateConnection();
        const channel = await findPrintChannel(bleManager, printer);
        writeCharacteristic = channel.writeCharacteristic;
        flowControl = createFlowControl({
            protocolId: PRINTER_PROFILES[printer.profileId].protocolId,
            isAcknowledged: !writeCharacteristic.isWritableWithoutResponse,
            maxChunkLength: mtu - ATT_HEADER_LENGTH,
            clock
        });
        if (channel.notifyCharacteristic) {
            const { serviceUUID, uuid } = channel.notifyCharacteristic;
            removeOnClose(bleManager.monitorCharacteristicForDevice(deviceId, serviceUUID, uuid, handleNotification));
        }
    }

    function closeWithError(cause, defaultCode) {
        const error = convertBleError(cause, defaultCode);
        closeConnection(error);
        return error;
    }

    async function openConnection() {
        try {
            await runOperation(waitUntilPoweredOn, { timeoutCode: 'bluetoothOff' });
            await connectDevice();
            await runOperation(openChannel, { timeoutCode: 'unreachable' });
            markOpen();
        } catch (error) {
            throw closeWithError(error, 'unreachable');
        }
    }

    function writeChunk(chunk) {
        const { serviceUUID, uuid, isWritableWithoutResponse } = writeCharacteristic;
        const value = encodeBase64(chunk);
        return isWritableWithoutResponse
            ? bleManager.writeCharacteristicWithoutResponseForDevice(deviceId, serviceUUID, uuid, value)
            : bleManager.writeCharacteristicWithResponseForDevice(deviceId, serviceUUID, uuid, value);
    }

    /** Each write is awaited, because iOS drops unacknowledged writes when its queue is full. */
    async function sendBytes(bytes) {
        try {
            let offset = 0;
            while (offset < bytes.length) {
                const chunkLength = await runOperation(flowControl.reserveChunk);
                const chunk = bytes.subarray(offset, offset + chunkLength);
                await runOperation(() => writeChunk(chunk));
                offset += chunk.length;
            }
        } catch (error) {
            throw closeWithError(error, 'connectionLost');
        }
    }

    return { ...linkMethods, openConnection, sendBytes };
}
