import { expectVisible, openApp } from './driver';
import { submitPrinterAddress, tapSetupRow, waitForPieces } from './driver/printer';

it('pairs a scanned Bluetooth printer and sends it a test print', async () => {
    const app = await openApp();
    await app.openPage('Settings');
    await app.page.getByTestId('printer-row').tap();

    await app.tapButton('Search for printers');
    await tapSetupRow(app, 'PT-210_DF5B');
    await expectVisible(app.findText('Ready · Bluetooth · 58 mm'));
    await app.tapButton('Back');
    await app.tapButton('Test print');

    expect(await waitForPieces(app, 1)).toMatchObject([{ profileId: 'generic-58', strayText: '' }]);
});

it('keeps a printer forgotten across a restart, and pairs it again by a typed address', async () => {
    const app = await openApp();
    await app.openPage('PrinterSetup');
    await app.tapButton('Forget printer');
    await app.tapButton('Forget');
    await app.page.evaluate(() => window.preview.managers.userStorage.flushDocuments());

    await app.restartApp();
    await app.openPage('Settings');
    await app.findText('Pair a printer').tap();
    await submitPrinterAddress(app, ' http://192.000.002.030/ ');

    await expectVisible(app.findText('Epson TM-m30 at 192.0.2.30:9100'));
});
