import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PrintPreview } from '../index';
import { createTestApp } from 'test/createTestApp';
import { createGrayImage } from 'test/printFixtures';
import { renderInApp } from 'test/renderInApp';

const WAIT_OPTIONS = { timeout: 30000 };

const findPreview = () => screen.findByLabelText('Print preview', {}, WAIT_OPTIONS);

it('shows a preview without a printer or card data', async () => {
    const app = await createTestApp();
    await app.managers.printer.forgetPrinter();

    renderInApp(<PrintPreview content={{ type: 'test' }} width={240} />, app);

    expect((await findPreview()).props.source.uri).toMatch(/^data:image\/png;base64,iVBOR/);
});

it('follows the dither strength', async () => {
    const app = await createTestApp();
    renderInApp(<PrintPreview content={{ type: 'sample' }} width={240} />, app);
    const { uri } = (await findPreview()).props.source;

    await act(() => app.managers.settings.updateSettings({ ditherStrength: 'high' }));

    await waitFor(() => expect(screen.getByLabelText('Print preview').props.source.uri).not.toBe(uri), WAIT_OPTIONS);
});

it('renders again when the player retries a failed preview', async () => {
    const app = await createTestApp();
    const content = { type: 'photo', path: 'user/copy.png', crop: { x: 0, y: 0, width: 1, height: 1 } };
    renderInApp(<PrintPreview content={content} width={240} />, app);
    const retryButton = await screen.findByLabelText('Try again', {}, WAIT_OPTIONS);
    await app.adapters.files.writeBase64(content.path, await createGrayImage(63, 88, () => 0));

    fireEvent.press(retryButton);

    expect(await findPreview()).toBeOnTheScreen();
});
