const expandUuid = (shortUuid) => `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;

function createService(uuid, writeUuid, notifyUuid) {
    return { uuid: expandUuid(uuid), writeUuid: expandUuid(writeUuid), notifyUuid: expandUuid(notifyUuid) };
}

const GENERIC_SERVICE = createService('18f0', '2af1', '2af0');
const PHOMEMO_SERVICE = createService('ff00', 'ff02', 'ff03');

/**
 * The simulated hardware. The figures follow published data, and share nothing with the app's profiles, so that a
 * mistake in either shows in the tests. `edgeDistanceMm` is the distance from the head to the blade or tear bar.
 */
export const PRINTER_MODELS = [
    {
        profileId: 'epson-tm-m30',
        name: 'Epson TM-m30III',
        firmware: 'epson',
        host: '192.0.2.30',
        dotCount: 576,
        dotsPerMm: 8,
        speedMmPerSecond: 250,
        edgeDistanceMm: 9.5,
        cutDurationMs: 300,
        bufferLength: 16384
    },
    {
        profileId: 'generic-80',
        name: 'BlueTooth Printer',
        firmware: 'generic',
        host: '192.0.2.80',
        deviceId: '02:00:00:00:00:80',
        services: [GENERIC_SERVICE],
        dotCount: 576,
        dotsPerMm: 8,
        speedMmPerSecond: 160,
        edgeDistanceMm: 15,
        bufferLength: 4096
    },
    {
        profileId: 'generic-58',
        name: 'PT-210_DF5B',
        firmware: 'generic',
        deviceId: '02:00:00:00:00:58',
        services: [PHOMEMO_SERVICE, GENERIC_SERVICE],
        dotCount: 384,
        dotsPerMm: 8,
        speedMmPerSecond: 50,
        edgeDistanceMm: 12,
        bufferLength: 2048
    },
    {
        profileId: 'phomemo-203',
        name: 'T02',
        firmware: 'phomemo',
        deviceId: '02:00:00:00:02:03',
        services: [PHOMEMO_SERVICE],
        dotCount: 384,
        dotsPerMm: 8,
        speedMmPerSecond: 6.5,
        edgeDistanceMm: 7,
        bufferLength: 24576
    },
    {
        profileId: 'phomemo-300',
        name: 'M02 Pro',
        firmware: 'phomemo',
        deviceId: '02:00:00:00:03:00',
        services: [PHOMEMO_SERVICE],
        dotCount: 576,
        dotsPerMm: 11.81,
        speedMmPerSecond: 10,
        edgeDistanceMm: 7,
        bufferLength: 24576
    }
];

/** Devices that a scan also finds. */
export const OTHER_BLE_DEVICES = [
    { name: 'MX10', deviceId: '02:00:00:00:AE:30', services: [createService('ae30', 'ae01', 'ae02')] },
    { name: 'Kitchen Speaker', deviceId: '02:00:00:00:0F:01', services: [], isAlwaysOn: true },
    { name: null, deviceId: '02:00:00:00:0F:02', services: [], isAlwaysOn: true }
];
