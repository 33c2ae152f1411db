import { createBleConnection } from './createBleConnection';
import { OTHER_BLE_DEVICES } from './models';

const STARTUP_DURATION_MS = 30;
const ADVERTISING_INTERVAL_MS = 150;
const CONNECT_DURATION_MS = 400;
const DISCOVERY_DURATION_MS = 200;
const ROUND_TRIP_MS = 60;
const UNACKNOWLEDGED_WRITE_MS = 7;

const BLE_ERROR_CODES = {
    OperationCancelled: 2,
    BluetoothPoweredOff: 102,
    BluetoothInUnknownState: 103,
    DeviceDisconnected: 201,
    DeviceNotConnected: 205,
    ServiceNotFound: 302,
    ServicesNotDiscovered: 303,
    CharacteristicNotFound: 404
};

function createBleError(name) {
    return Object.assign(new Error(name), { name: 'BleError', errorCode: BLE_ERROR_CODES[name] });
}

function addListener(listeners, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
}

/** Returns a stand-in for react-native-ble-plx's BleManager, and the function that applies a change of `faults`. */
export function createBleManagerStandIn({ printers, faults, scheduleEvent }) {
    const peripherals = [
        ...printers.filter(({ model }) => model.deviceId).map((printer) => ({ model: printer.model, printer })),
        ...OTHER_BLE_DEVICES.map((model) => ({ model }))
    ];
    const connections = new Map();
    const pendingRejections = new Map();
    const stateListeners = new Set();
    const disconnectionListeners = new Set();
    let state = 'Unknown';
    let scanListener = null;

    const waitForRadio = (durationMs) => new Promise((resolve) => scheduleEvent(resolve, durationMs));
    const isSwitchedOn = ({ model }) => model.isAlwaysOn || !faults.isPoweredOff;
    const describeDevice = ({ model, mtu = 23 }) => ({ id: model.deviceId, name: model.name, localName: null, mtu });

    function assertPoweredOn() {
        if (state === 'Unknown') throw createBleError('BluetoothInUnknownState');
        if (state === 'PoweredOff') throw createBleError('BluetoothPoweredOff');
    }

    function getConnection(deviceId) {
        assertPoweredOn();
        if (!connections.has(deviceId)) throw createBleError('DeviceNotConnected');
        return connections.get(deviceId);
    }

    function getServices(deviceId) {
        const { isDiscovered, model } = getConnection(deviceId);
        if (!isDiscovered) throw createBleError('ServicesNotDiscovered');
        return model.services;
    }

    function getService(deviceId, serviceUuid) {
        const service = getServices(deviceId).find(({ uuid }) => uuid === serviceUuid);
        if (!service) throw createBleError('ServiceNotFound');
        return service;
    }

    function disconnectDevice(deviceId) {
        const connection = connections.get(deviceId);
        connections.delete(deviceId);
        connection.closeConnection(createBleError('DeviceDisconnected'));
        disconnectionListeners.forEach((listener) => listener(describeDevice(connection)));
    }

    function updateState() {
        const previousState = state;
        state = faults.isBluetoothOff ? 'PoweredOff' : 'PoweredOn';
        if (state === previousState) return;
        scanListener = null;
        stateListeners.forEach((listener) => listener(state));
        Array.from(connections.keys()).forEach(disconnectDevice);
    }

    /** As on iOS, an attempt to reach an absent device stays pending until it is cancelled. */
    async function connectToDevice(deviceId) {
        assertPoweredOn();
        const peripheral = peripherals.find(({ model }) => model.deviceId === deviceId);
        await new Promise((resolve, reject) => {
            pendingRejections.set(deviceId, reject);
            scheduleEvent(() => peripheral && isSwitchedOn(peripheral) && resolve(), CONNECT_DURATION_MS);
        }).finally(() => pendingRejections.delete(deviceId));
        peripheral.printer?.dropConnection();
        const onDisconnect = () => disconnectDevice(deviceId);
        connections.set(deviceId, createBleConnection({ ...peripheral, scheduleEvent, onDisconnect }));
        return describeDevice(peripheral);
    }

    function createWriteMethod(durationMs) {
        return async (deviceId, serviceUuid, characteristicUuid, base64Value) => {
            const connection = getConnection(deviceId);
            const { writeUuid } = getService(deviceId, serviceUuid);
            if (characteristicUuid !== writeUuid) throw createBleError('CharacteristicNotFound');
            await new Promise((resolve) => scheduleEvent(() => !faults.isStalled && resolve(), durationMs));
            if (connections.get(deviceId) !== connection) throw createBleError('DeviceDisconnected');
            connection.writeValue(serviceUuid, base64Value);
        };
    }

    const bleManager = {
        connectToDevice,
        writeCharacteristicWithResponseForDevice: createWriteMethod(ROUND_TRIP_MS),
        writeCharacteristicWithoutResponseForDevice: createWriteMethod(UNACKNOWLEDGED_WRITE_MS),
        onStateChange(listener, emitCurrentState) {
            if (state === 'Unknown') scheduleEvent(updateState, STARTUP_DURATION_MS);
            if (emitCurrentState) Promise.resolve().then(() => stateListeners.has(listener) && listener(state));
            return addListener(stateListeners, listener);
        },
        /** No device advertises a service, and a connected printer does not advertise. Android repeats results. */
        async startDeviceScan(serviceUuids, options, listener) {
            assertPoweredOn();
            scanListener = listener;
            [...peripherals, ...peripherals].forEach((peripheral, index) => {
                const reportDevice = () => {
                    const isVisible = !serviceUuids && isSwitchedOn(peripheral) && !peripheral.printer?.isConnected();
                    if (scanListener === listener && isVisible) listener(null, describeDevice(peripheral));
                };
                scheduleEvent(reportDevice, (index + 1) * ADVERTISING_INTERVAL_MS);
            });
        },
        async stopDeviceScan() {
            scanListener = null;
        },
        async cancelDeviceConnection(deviceId) {
            if (pendingRejections.has(deviceId)) pendingRejections.get(deviceId)(createBleError('OperationCancelled'));
            else if (connections.has(deviceId)) disconnectDevice(deviceId);
            else throw createBleError('DeviceNotConnected');
        },
        onDeviceDisconnected: (deviceId, listener) =>
            addListener(disconnectionListeners, (device) => device.id === deviceId && listener(null, device)),
        async discoverAllServicesAndCharacteristicsForDevice(deviceId) {
            await waitForRadio(DISCOVERY_DURATION_MS);
            return describeDevice(Object.assign(getConnection(deviceId), { isDiscovered: true }));
        },
        requestConnectionPriorityForDevice: async (deviceId) => describeDevice(getConnection(deviceId)),
        async requestMTUForDevice(deviceId) {
            await waitForRadio(ROUND_TRIP_MS);
            return describeDevice(Object.assign(getConnection(deviceId), { mtu: faults.negotiatedMtu }));
        },
        servicesForDevice: async (deviceId) => getServices(deviceId).map(({ uuid }) => ({ uuid })),
        async characteristicsForDevice(deviceId, serviceUUID) {
            const { writeUuid, notifyUuid } = getService(deviceId, serviceUUID);
            const isWritableWithoutResponse = !faults.isWriteResponseRequired;
            return [
                { serviceUUID, uuid: notifyUuid, isNotifiable: true },
                { serviceUUID, uuid: writeUuid, isWritableWithResponse: true, isWritableWithoutResponse }
            ];
        },
        monitorCharacteristicForDevice: (deviceId, serviceUuid, characteristicUuid, listener) =>
            getConnection(deviceId).addMonitor(serviceUuid, listener)
    };

    return { bleManager, handleFaultChange: () => state !== 'Unknown' && updateState() };
}
