import { createPrinterTransports } from '../createPrinterTransports';
import { getSimulatedPrinter } from 'dev/printerSimulator';

function countBleManagers(profileIds) {
    const createBleManager = jest.fn(() => ({}));
    const transports = createPrinterTransports({ createBleManager });
    profileIds.forEach((profileId) => transports.createLink(getSimulatedPrinter(profileId)));
    return createBleManager.mock.calls.length;
}

it('creates no BleManager for a Wi-Fi printer', () => {
    expect(countBleManagers(['epson-tm-m30'])).toBe(0);
});

it('shares one BleManager between Bluetooth links', () => {
    expect(countBleManagers(['generic-58', 'phomemo-203'])).toBe(1);
});
