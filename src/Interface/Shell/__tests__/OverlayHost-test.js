import { act, fireEvent, screen } from '@testing-library/react-native';

import { OverlayHost } from '../OverlayHost';
import { createTestApp } from 'test/createTestApp';
import { renderInApp } from 'test/renderInApp';

async function openConfirmation() {
    const app = await createTestApp();
    const confirmation = app.managers.navigation.requestConfirmation({ title: 'Delete it?', confirmLabel: 'Delete' });
    renderInApp(<OverlayHost />, app);
    return { app, confirmation };
}

it('resolves a confirmation with true when its confirm button is pressed', async () => {
    const { confirmation } = await openConfirmation();

    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

    expect(await confirmation).toBe(true);
});

it('dismisses the top overlay on the Android back button', async () => {
    const { app, confirmation } = await openConfirmation();

    act(() => {
        app.adapters.backHandler.pressBackButton();
    });

    expect(await confirmation).toBe(false);
});
