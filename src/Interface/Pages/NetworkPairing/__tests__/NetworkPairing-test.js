import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { NetworkPairing } from '../index';
import { createTestApp } from 'test/createTestApp';
import { renderInApp } from 'test/renderInApp';

const WAIT_OPTIONS = { timeout: 20000 };
const OLD_ADDRESS = '192.0.2.99:9100';

/** Submits `addressText` while a printer with `printerChanges` is paired at OLD_ADDRESS. */
async function submitAddress(addressText, printerChanges) {
    const app = await createTestApp();
    const { navigation, printer } = app.managers;
    const closePage = jest.fn();
    navigation.attachRouter({ closePage });
    await printer.updatePrinter({ address: OLD_ADDRESS, ...printerChanges });
    renderInApp(<NetworkPairing />, app);

    fireEvent.changeText(screen.getByLabelText('Printer address'), addressText);
    await act(async () => fireEvent.press(screen.getByText('Connect')));
    return {
        getPrinter: () => printer.store.getState().printer,
        waitUntilClosed: () => waitFor(() => expect(closePage).toHaveBeenCalledTimes(1), WAIT_OPTIONS)
    };
}

it.each([
    ['192.0.2', /four numbers/],
    ['192.0.2.30:9101', 'Can’t reach the printer']
])('keeps the typed address %s and says why it failed', async (addressText, expectedMessage) => {
    await submitAddress(addressText);

    await screen.findByText(expectedMessage, {}, WAIT_OPTIONS);

    expect(screen.getByLabelText('Printer address')).toHaveDisplayValue(addressText);
});

it('keeps the calibration when the same model is paired at a new address', async () => {
    const { getPrinter, waitUntilClosed } = await submitAddress('192.0.2.30', { cutterOffsetMm: 11 });

    await waitUntilClosed();

    expect(getPrinter()).toMatchObject({ address: '192.0.2.30:9100', cutterOffsetMm: 11 });
});

it('keeps the model of the paired Wi-Fi printer when only the address is typed', async () => {
    const { getPrinter, waitUntilClosed } = await submitAddress('192.0.2.80', { profileId: 'generic-80' });

    await waitUntilClosed();

    expect(getPrinter()).toMatchObject({ address: '192.0.2.80:9100', profileId: 'generic-80' });
});
