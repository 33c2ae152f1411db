/** See NO_FAULTS in dev/printerSimulator for the keys of `faults`. */
export function setPrinterFaults(app, faults) {
    return app.page.evaluate((changes) => window.preview.printerSimulator.setFaults(changes), faults);
}

/** Returns the simulated printers' pieces of paper, oldest first, without their dots. */
export function getPrintedPieces(app) {
    return app.page.evaluate(() =>
        window.preview.printerSimulator
            .getPieces()
            .map(({ profileId, lengthMm, isCut, strayText }) => ({ profileId, lengthMm, isCut, strayText }))
    );
}

export async function waitForPieces(app, pieceCount) {
    await app.page.waitForFunction((count) => window.preview.printerSimulator.getPieces().length >= count, pieceCount);
    return getPrintedPieces(app);
}

export function forgetPrinter(app) {
    return app.page.evaluate(() => window.preview.managers.printer.forgetPrinter());
}

/** Opens the Wi-Fi form from the PrinterSetup page, types `addressText` and connects. */
export async function submitPrinterAddress(app, addressText) {
    await tapSetupRow(app, 'Enter the printer’s address');
    await app.page.getByRole('textbox', { name: 'Printer address' }).fill(addressText);
    await app.tapButton('Connect');
}

/** Taps the row of the PrinterSetup page whose title is `title`. */
export function tapSetupRow(app, title) {
    return app.page.getByTestId('printer-setup').getByRole('button').getByText(title, { exact: true }).tap();
}
