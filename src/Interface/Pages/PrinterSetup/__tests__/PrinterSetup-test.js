import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { PrinterSetup } from '../index';
import { OverlayHost } from 'Interface/Shell/OverlayHost';
import { createTestApp } from 'test/createTestApp';
import { renderInApp } from 'test/renderInApp';

const WAIT_OPTIONS = { timeout: 20000 };

const findText = (text) => screen.findByText(text, {}, WAIT_OPTIONS);

async function pressText(text) {
    const element = await findText(text);
    await act(async () => fireEvent.press(element));
}

async function renderSetup({ printerChanges, faults = {} } = {}) {
    const app = await createTestApp();
    const { printer } = app.managers;
    await (printerChanges ? printer.updatePrinter(printerChanges) : printer.forgetPrinter());
    app.printerSimulator.setFaults(faults);
    renderInApp(
        <>
            <PrinterSetup />
            <OverlayHost />
        </>,
        app
    );
    if (printerChanges) await findText(/^(Ready|Not ready) ·/);
    return { ...app, getPrinter: () => printer.store.getState().printer };
}

it('asks for no permission until the player searches', async () => {
    const { adapters } = await renderSetup();

    await findText('Search for printers');

    expect(adapters.permissions.requestedNames).toEqual([]);
});

it('asks for the model of a printer whose name does not give it', async () => {
    const { getPrinter } = await renderSetup();
    await pressText('Search for printers');
    await pressText('BlueTooth Printer');

    const dialog = within(screen.getByLabelText('Which model is it?'));
    fireEvent.press(dialog.getByText('80 mm receipt printer'));
    fireEvent.press(dialog.getByText('Connect'));

    await findText('Ready · Bluetooth · 80 mm');
    expect(getPrinter()).toMatchObject({ profileId: 'generic-80', transport: 'ble' });
});

it('links to system settings when Bluetooth is off', async () => {
    const { adapters } = await renderSetup({ faults: { isBluetoothOff: true } });
    await pressText('Search for printers');
    await findText('Bluetooth is off');

    await pressText('Open system settings');

    expect(adapters.permissions.settingsOpenCount).toBe(1);
});

it('raises the cutter offset by the measured excess length', async () => {
    const { getPrinter } = await renderSetup({ printerChanges: { cutterOffsetMm: 9 } });
    await pressText('Calibrate the cut');

    fireEvent.press(screen.getByLabelText('Increase Measured length (mm)'));
    await findText('88.5');
    await pressText('Save');

    expect(getPrinter().cutterOffsetMm).toBe(9.5);
});
