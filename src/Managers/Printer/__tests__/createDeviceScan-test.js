import { createPrinterFixture } from 'test/createPrinterFixture';

async function startScan(faults) {
    const fixture = await createPrinterFixture({ faults });
    await fixture.manager.startScan();
    await fixture.clock.advanceTime(5000);
    return { ...fixture, getScan: () => fixture.manager.store.getState().scan };
}

it('lists each named device once, with its detected profile', async () => {
    const { getScan } = await startScan();

    expect(getScan().devices.map(({ name, profileId }) => [name, profileId])).toEqual([
        ['BlueTooth Printer', null],
        ['PT-210_DF5B', 'generic-58'],
        ['T02', 'phomemo-203'],
        ['M02 Pro', 'phomemo-300'],
        ['MX10', null],
        ['Kitchen Speaker', null]
    ]);
});

it('ends by itself and keeps its results', async () => {
    const { getScan, clock } = await startScan();
    const { devices } = getScan();

    await clock.advanceTime(15000);

    expect(getScan()).toEqual({ status: 'finished', devices, errorCode: null });
});

it('reports that Bluetooth is off', async () => {
    const { getScan } = await startScan({ isBluetoothOff: true });

    expect(getScan()).toMatchObject({ status: 'failed', errorCode: 'bluetoothOff' });
});

it('starts when Bluetooth is turned on', async () => {
    const { getScan, clock, simulator } = await startScan({ isBluetoothOff: true });

    simulator.setFaults({ isBluetoothOff: false });
    await clock.advanceTime(5000);

    expect(getScan()).toMatchObject({ status: 'scanning', errorCode: null });
    expect(getScan().devices).toHaveLength(6);
});

it('reports a blocked permission', async () => {
    const { manager, adapters } = await createPrinterFixture();
    adapters.permissions.setPermission('bluetooth', 'blocked');

    await manager.startScan();

    expect(manager.store.getState().scan).toMatchObject({ status: 'failed', errorCode: 'bluetoothDenied' });
});

it('does not start when it is stopped during the permission prompt', async () => {
    const { manager, clock } = await createPrinterFixture();

    manager.startScan();
    manager.stopScan();
    await clock.advanceTime(5000);

    expect(manager.store.getState().scan).toEqual({ status: 'idle', devices: [], errorCode: null });
});
