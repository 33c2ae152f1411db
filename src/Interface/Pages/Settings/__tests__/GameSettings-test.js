import { fireEvent, screen } from '@testing-library/react-native';

import { GameSettings } from '../GameSettings';
import { createTestApp } from 'test/createTestApp';
import { renderInApp } from 'test/renderInApp';

async function renderSettings({ isTablet = false } = {}) {
    const app = await createTestApp();
    app.managers.navigation.setTabletLayout(isTablet);
    renderInApp(<GameSettings />, app);
    return app.managers;
}

it('offers no more than six players on a phone', async () => {
    await renderSettings();

    expect(screen.getByLabelText('Players')).toHaveTextContent('23456');
});

it('seats eight players on a tablet', async () => {
    const { game } = await renderSettings({ isTablet: true });

    fireEvent.press(screen.getByRole('radio', { name: '8' }));

    expect(game.store.getState().game.playerCount).toBe(8);
});

it('sets the starting life without changing the current game', async () => {
    const { game, settings } = await renderSettings();

    fireEvent.press(screen.getByRole('radio', { name: '20' }));

    expect(settings.store.getState().startingLife).toBe(20);
    expect(game.store.getState().game.seats[0].life).toBe(40);
});

it('turns spoken results off', async () => {
    const { settings } = await renderSettings();

    fireEvent.press(screen.getByRole('switch'));

    expect(settings.store.getState().isVoiceFeedbackEnabled).toBe(false);
});
