import { act, fireEvent, screen } from '@testing-library/react-native';

import { CrashBoundary } from '../CrashBoundary';
import { OverlayHost } from '../OverlayHost';
import { useManagerState } from 'App/AppContext';
import { Text } from 'Interface/Components';
import { createTestApp } from 'test/createTestApp';
import { renderInApp } from 'test/renderInApp';

function PlayerCount() {
    return <Text>{useManagerState('game', ({ game }) => game.playerCount)} players</Text>;
}

/** Starts a three-player game, then opens an overlay without its required props, which throws while rendering. */
async function renderCrashedApp() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await createTestApp();
    app.managers.game.setPlayerCount(3);
    renderInApp(
        <CrashBoundary>
            <PlayerCount />
            <OverlayHost />
        </CrashBoundary>,
        app
    );
    act(() => {
        app.managers.navigation.openOverlay('DiceResult');
    });
}

afterEach(() => jest.restoreAllMocks());

it('explains a render error', async () => {
    await renderCrashedApp();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('continues with the same game', async () => {
    await renderCrashedApp();

    fireEvent.press(screen.getByRole('button', { name: 'Back to the game' }));

    expect(screen.getByText('3 players')).toBeOnTheScreen();
});
