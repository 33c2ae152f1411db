const DROP_OFFSET_BYTES = 20000;

const denyPermission =
    (name) =>
    ({ adapters }, isOn) =>
        adapters.permissions.setPermission(name, isOn ? 'blocked' : 'granted');
const setPrinterFault =
    (name) =>
    ({ printerSimulator }, isOn) =>
        printerSimulator.setFaults({ [name]: isOn });

/** Each function switches one fault of the stand-ins in `window.preview` on or off. */
export const FAULTS = {
    Offline: ({ network }, isOn) => Object.assign(network, { isOffline: isOn }),
    'Storage full': ({ fileSystem }, isOn) => Object.assign(fileSystem.faults, { isDiskFull: isOn }),
    'Microphone denied': denyPermission('microphone'),
    'Camera denied': denyPermission('camera'),
    'No camera': ({ visionCamera }, isOn) => Object.assign(visionCamera.faults, { isMissing: isOn }),
    'Bluetooth denied': denyPermission('bluetooth'),
    'Local network denied': setPrinterFault('isLocalNetworkDenied'),
    'Bluetooth off': setPrinterFault('isBluetoothOff'),
    'Paper out': setPrinterFault('isPaperOut'),
    'Cover open': setPrinterFault('isCoverOpen'),
    'Link drop during the next card': ({ printerSimulator }, isOn) =>
        printerSimulator.setFaults({ dropAfterByteCount: isOn ? DROP_OFFSET_BYTES : null })
};
