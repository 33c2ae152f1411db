import { createPrinterError } from 'Domain/Printing/printerErrors';
import { PRINTER_PROFILES } from 'Domain/Printing/profiles';

const expandUuid = (shortUuid) => `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;

const PHOMEMO_SERVICE = { uuid: expandUuid('ff00'), writeUuid: expandUuid('ff02'), notifyUuid: expandUuid('ff03') };

/** In order of preference. */
const SERVICES_BY_PROTOCOL = {
    phomemo: [PHOMEMO_SERVICE],
    generic: [
        { uuid: expandUuid('18f0'), writeUuid: expandUuid('2af1'), notifyUuid: expandUuid('2af0') },
        {
            uuid: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
            writeUuid: '49535343-8841-43f4-a8d4-ecbe34729bb3',
            notifyUuid: '49535343-1e4d-4bd9-ba61-23c647249616'
        },
        {
            uuid: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
            writeUuid: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
            notifyUuid: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f'
        }
    ]
};

/** Returns the characteristics of a connected, discovered printer. `notifyCharacteristic` may be undefined. */
export async function findPrintChannel(bleManager, { address, profileId }) {
    const deviceServices = await bleManager.servicesForDevice(address);
    const services = SERVICES_BY_PROTOCOL[PRINTER_PROFILES[profileId].protocolId].filter((service) =>
        deviceServices.some(({ uuid }) => uuid === service.uuid)
    );
    for (const service of services) {
        const characteristics = await bleManager.characteristicsForDevice(address, service.uuid);
        const writeCharacteristic = characteristics.find(({ uuid }) => uuid === service.writeUuid);
        const notifyCharacteristic = characteristics.find(({ uuid }) => uuid === service.notifyUuid);
        if (writeCharacteristic) return { writeCharacteristic, notifyCharacteristic };
    }
    throw createPrinterError('unsupportedDevice');
}
