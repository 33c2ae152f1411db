import {
    forgetPrinter,
    setPrinterFaults,
    submitPrinterAddress,
    tapSetupRow,
    waitForPieces
} from 'test/e2e/driver/printer';

const KEYBOARD_HEIGHT = 260;

async function openUnpairedSetup(app, faults = {}) {
    await forgetPrinter(app);
    await setPrinterFaults(app, faults);
    await app.openPage('PrinterSetup');
}

async function scanUntilText(app, expectedText, faults) {
    await openUnpairedSetup(app, faults);
    await app.tapButton('Search for printers');
    await app.findText(expectedText).waitFor();
}

async function connectUntilText(app, addressText, expectedText, faults) {
    await openUnpairedSetup(app, faults);
    await submitPrinterAddress(app, addressText);
    await app.findText(expectedText).waitFor();
}

export default {
    async settingsPanel(app, captureScreenshot) {
        await app.openPage('Settings');
        await app.page.getByTestId('print-preview').getByRole('img').first().waitFor();
        await app.findText('Ready').waitFor();
        await captureScreenshot();
    },

    async paired(app, captureScreenshot) {
        await app.openPage('PrinterSetup');
        await app.findText('Ready').waitFor();
        await captureScreenshot();
    },

    async paperOut(app, captureScreenshot) {
        await setPrinterFaults(app, { isPaperOut: true });
        await app.openPage('PrinterSetup');
        await app.findText('out of paper').waitFor();
        await captureScreenshot();
    },

    async unpaired(app, captureScreenshot) {
        await openUnpairedSetup(app);
        await captureScreenshot();
    },

    async scanning(app, captureScreenshot) {
        await scanUntilText(app, 'Show 1 other device');
        await captureScreenshot();
    },

    async nothingFound(app, captureScreenshot) {
        await scanUntilText(app, 'No printers found', { isPoweredOff: true });
        await captureScreenshot();
    },

    async modelChoice(app, captureScreenshot) {
        await scanUntilText(app, 'BlueTooth Printer');
        await tapSetupRow(app, 'BlueTooth Printer');
        await app.page.getByRole('dialog').getByText('80 mm receipt printer').tap();
        await captureScreenshot();
    },

    async bluetoothOff(app, captureScreenshot) {
        await scanUntilText(app, 'Bluetooth is off', { isBluetoothOff: true });
        await captureScreenshot();
    },

    async bluetoothDenied(app, captureScreenshot) {
        await app.page.evaluate(() => window.preview.adapters.permissions.setPermission('bluetooth', 'blocked'));
        await scanUntilText(app, 'can’t use Bluetooth');
        await captureScreenshot();
    },

    async networkPairing(app, captureScreenshot) {
        await app.openPage('NetworkPairing');
        await captureScreenshot();
    },

    async invalidAddress(app, captureScreenshot) {
        await connectUntilText(app, '192.168.1', 'four numbers');
        await captureScreenshot();
        const { width, height } = app.page.viewportSize();
        await app.page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
        await captureScreenshot('aboveKeyboard');
    },

    async localNetworkDenied(app, captureScreenshot) {
        await connectUntilText(app, '192.0.2.30', 'Local network access is off', { isLocalNetworkDenied: true });
        await captureScreenshot();
    },

    async calibration(app, captureScreenshot) {
        await app.openPage('PrinterSetup');
        await tapSetupRow(app, 'Calibrate the cut');
        await app.tapButton('Print test piece');
        await waitForPieces(app, 1);
        await app.tapButton('Increase Measured length (mm)');
        await captureScreenshot();
    }
};
