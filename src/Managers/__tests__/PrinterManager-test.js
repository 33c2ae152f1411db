import { getSimulatedPrinter } from 'dev/printerSimulator';
import { PRINTER_PROFILES } from 'Domain/Printing/profiles';
import { createNoiseRaster, createPrinterFixture } from 'test/createPrinterFixture';

describe.each(Object.keys(PRINTER_PROFILES))('%s', (profileId) => {
    it('has the card on paper when the job resolves', async () => {
        const { printCard, countCleanPrints } = await createPrinterFixture({ profileId });

        expect(await printCard()).toBe('printed');
        expect(countCleanPrints()).toBe(1);
    });

    it('prints consecutive jobs without scrap between them', async () => {
        const { printCard, countCleanPrints, simulator } = await createPrinterFixture({ profileId });

        for (let count = 0; count < 3; count++) await printCard();

        expect(countCleanPrints()).toBe(3);
        expect(simulator.getPieces()).toHaveLength(3);
    });

    it('prints a raster that is several times the receive buffer', async () => {
        const { printCard, countCleanPrints } = await createPrinterFixture({ profileId, rowCount: 2500 });

        expect(await printCard()).toBe('printed');
        expect(countCleanPrints()).toBe(1);
    });

    it('waits for the estimated print time on a printer that never replies', async () => {
        const { printCard, countCleanPrints } = await createPrinterFixture({ profileId, faults: { isSilent: true } });

        expect(await printCard()).toBe('printed');
        expect(countCleanPrints()).toBe(1);
    });

    it.each([
        ['isPaperOut', 'paperOut'],
        ['isCoverOpen', 'coverOpen'],
        ['isPoweredOff', 'unreachable']
    ])('fails while %s with %s', async (faultName, expectedCode) => {
        const { printCard } = await createPrinterFixture({ profileId, faults: { [faultName]: true } });

        expect(await printCard()).toBe(expectedCode);
    });

    it.each(['isPaperOut', 'isCoverOpen'])('leaves no job in the printer after a failure while %s', async (name) => {
        const { printCard, simulator } = await createPrinterFixture({ profileId, faults: { [name]: true } });
        await printCard();
        simulator.setFaults({ [name]: false });

        await printCard();

        expect(simulator.getPieces()).toHaveLength(1);
    });

    it('fails when a printer that replied before a restart is silent', async () => {
        const { printCard, restartManager, simulator } = await createPrinterFixture({ profileId });
        await printCard();
        await restartManager();
        simulator.setFaults({ isSilent: true });

        expect(await printCard()).toBe('timeout');
    });

    it('reconnects after the link dropped between jobs', async () => {
        const { printCard, countCleanPrints, simulator } = await createPrinterFixture({ profileId });
        await printCard();
        simulator.dropConnections();

        expect(await printCard()).toBe('printed');
        expect(countCleanPrints()).toBe(2);
    });

    it('fails a job 10 s after the link stops carrying chunks', async () => {
        const { manager, raster, clock, simulator } = await createPrinterFixture({ profileId, rowCount: 5000 });
        const failure = manager.printRasters([raster]).catch((error) => error);
        await clock.advanceTime(1200);
        simulator.setFaults({ isStalled: true });

        expect(await clock.runUntilSettled(failure)).toMatchObject({ code: 'timeout' });
        expect(clock.getTime() / 1000).toBeCloseTo(11.2, 0);
    });

    describe('after the app goes to the background in mid-job', () => {
        async function interruptJob() {
            const fixture = await createPrinterFixture({ profileId, rowCount: 5000 });
            fixture.clock.setTimeout(() => fixture.adapters.appState.changeState('background'), 1200);
            return { ...fixture, result: await fixture.printCard() };
        }

        it('fails the job with connectionLost', async () => {
            expect((await interruptJob()).result).toBe('connectionLost');
        });

        it('prints the job cleanly once the app is active', async () => {
            const { adapters, printCard, countCleanPrints } = await interruptJob();
            adapters.appState.changeState('active');

            await printCard();

            expect(countCleanPrints()).toBe(1);
        });
    });
});

it.each(['epson-tm-m30', 'phomemo-203', 'phomemo-300'])(
    'prints every piece of a job on %s, whose buffer stays full while it feeds or cuts',
    async (profileId) => {
        const { printCard, raster, countCleanPrints } = await createPrinterFixture({ profileId });

        expect(await printCard([raster, raster, raster])).toBe('printed');
        expect(countCleanPrints()).toBe(3);
    }
);

describe('pairing', () => {
    it('fails with noPrinter after the printer is forgotten and the app restarts', async () => {
        const { manager, restartManager, printCard } = await createPrinterFixture();

        await manager.forgetPrinter();
        await restartManager();

        expect(await printCard()).toBe('noPrinter');
    });

    it('keeps changed settings across a restart', async () => {
        const fixture = await createPrinterFixture();

        await fixture.manager.updatePrinter({ cutSize: 'sleeve', cutterOffsetMm: 11 });
        await fixture.restartManager();

        expect(fixture.manager.store.getState().printer).toMatchObject({ cutSize: 'sleeve', cutterOffsetMm: 11 });
    });

    it('prints on the newly connected printer', async () => {
        const { manager, clock, printCard, simulator } = await createPrinterFixture();
        await printCard();

        await clock.runUntilSettled(manager.connectPrinter(getSimulatedPrinter('phomemo-300')));
        await printCard();

        expect(simulator.getPieces().map(({ profileId }) => profileId)).toEqual(['epson-tm-m30', 'phomemo-300']);
    });

    it('keeps the paired printer when the new one cannot be reached', async () => {
        const { manager, clock, printer, printCard } = await createPrinterFixture();

        const connection = manager.connectPrinter({ ...printer, address: '192.0.2.99:9100' });

        await expect(clock.runUntilSettled(connection)).rejects.toMatchObject({ code: 'unreachable' });
        expect(manager.store.getState()).toMatchObject({ printer, errorCode: null });
        expect(await printCard()).toBe('printed');
    });

    it('refuses a Bluetooth device without the service of the chosen profile', async () => {
        const { manager, clock } = await createPrinterFixture();

        const connection = manager.connectPrinter({ ...getSimulatedPrinter('phomemo-203'), profileId: 'generic-58' });

        await expect(clock.runUntilSettled(connection)).rejects.toMatchObject({ code: 'unsupportedDevice' });
    });

    it('pairs a printer that has no paper, and reports the fault', async () => {
        const { manager, clock } = await createPrinterFixture({ faults: { isPaperOut: true } });
        const printer = getSimulatedPrinter('generic-58');

        await clock.runUntilSettled(manager.connectPrinter(printer));

        expect(manager.store.getState()).toMatchObject({ printer, connectionStatus: 'failed', errorCode: 'paperOut' });
    });

    it('checks the paper of a printer that was too busy to reply in time while it was paired', async () => {
        const faults = { dropAfterByteCount: 20000 };
        const { manager, clock, printer, printCard, simulator } = await createPrinterFixture({
            profileId: 'phomemo-203',
            faults
        });
        await printCard();
        await clock.runUntilSettled(manager.connectPrinter(printer));
        await clock.advanceTime(20000);

        simulator.setFaults({ isPaperOut: true });

        expect(await printCard()).toBe('paperOut');
    });

    it('finishes the current card when the printer is forgotten', async () => {
        const { manager, clock, raster, countCleanPrints } = await createPrinterFixture();
        const job = manager.printRasters([raster]);
        await clock.advanceTime(100);

        manager.forgetPrinter();
        await clock.runUntilSettled(job);

        expect(countCleanPrints()).toBe(1);
    });

    it('applies a paper width that changes while the link is open', async () => {
        const { manager, printCard, simulator } = await createPrinterFixture({ profileId: 'generic-80' });
        const narrowRaster = createNoiseRaster(384, 1);
        await printCard();

        await manager.updatePrinter({ paperWidthMm: 58 });
        await printCard([narrowRaster]);

        const { bytes, marginRowCount } = simulator.getPieces()[1];
        expect(bytes.slice(marginRowCount * 72, marginRowCount * 72 + 48)).toEqual(narrowRaster.bytes);
    });
});

describe('connection', () => {
    it('is ready before the first job after prepareConnection', async () => {
        const { manager, clock, simulator } = await createPrinterFixture();

        await clock.runUntilSettled(manager.prepareConnection());

        expect(simulator.isConnected()).toBe(true);
        expect(manager.store.getState().connectionStatus).toBe('ready');
    });

    it('publishes a failed prepareConnection without rejecting or prompting', async () => {
        const { manager, clock, adapters } = await createPrinterFixture({ profileId: 'generic-58' });

        await clock.runUntilSettled(manager.prepareConnection());

        expect(manager.store.getState().errorCode).toBe('bluetoothDenied');
        expect(adapters.permissions.requestedNames).toEqual([]);
    });

    it.each(['epson-tm-m30', 'phomemo-203'])('closes an idle link to %s', async (profileId) => {
        const { printCard, clock, simulator } = await createPrinterFixture({ profileId });
        await printCard();

        await clock.advanceTime(60000);

        expect(simulator.isConnected()).toBe(false);
    });

    it('frees a Wi-Fi printer on releaseConnection', async () => {
        const { manager, printCard, simulator } = await createPrinterFixture();
        await printCard();

        await manager.releaseConnection();

        expect(simulator.isConnected()).toBe(false);
    });

    it('replaces a half-open link without failing the job', async () => {
        const { printCard, countCleanPrints, simulator } = await createPrinterFixture();
        await printCard();
        const otherClient = { onReply: jest.fn(), onBufferSpace: jest.fn(), onDisconnect: jest.fn() };
        simulator.printers[0].attachClient(otherClient);

        expect(await printCard()).toBe('printed');
        expect(countCleanPrints()).toBe(2);
    });

    it.each([
        ['generic-58', 'isBluetoothOff', 'bluetoothOff'],
        ['phomemo-203', 'isOverheated', 'overheated'],
        ['epson-tm-m30', 'isLocalNetworkDenied', 'localNetworkDenied']
    ])('fails on %s while %s with %s', async (profileId, faultName, expectedCode) => {
        const { printCard } = await createPrinterFixture({ profileId, faults: { [faultName]: true } });

        expect(await printCard()).toBe(expectedCode);
    });

    it('names Bluetooth as the cause when it is turned off during a job', async () => {
        const { printCard, clock, simulator } = await createPrinterFixture({ profileId: 'generic-58' });
        clock.setTimeout(() => simulator.setFaults({ isBluetoothOff: true }), 2000);

        expect(await printCard()).toBe('bluetoothOff');
    });

    it('fails with bluetoothDenied when the permission is blocked', async () => {
        const { printCard, adapters } = await createPrinterFixture({ profileId: 'phomemo-203' });
        adapters.permissions.setPermission('bluetooth', 'blocked');

        expect(await printCard()).toBe('bluetoothDenied');
    });

    it('prints once the player allows local network access at the prompt', async () => {
        const { printCard, clock, simulator } = await createPrinterFixture({ faults: { isLocalNetworkDenied: true } });
        clock.setTimeout(() => simulator.setFaults({ isLocalNetworkDenied: false }), 3000);

        expect(await printCard()).toBe('printed');
    });

    it('prints on a Bluetooth printer that accepts only writes with response', async () => {
        const faults = { isWriteResponseRequired: true };
        const { printCard, countCleanPrints, simulator } = await createPrinterFixture({
            profileId: 'generic-58',
            faults
        });
        const unacknowledgedWrite = jest.spyOn(simulator.bleManager, 'writeCharacteristicWithoutResponseForDevice');

        await printCard();

        expect(countCleanPrints()).toBe(1);
        expect(unacknowledgedWrite).not.toHaveBeenCalled();
    });
});
