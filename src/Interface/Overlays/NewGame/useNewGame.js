import { useState } from 'react';

import { useManagers, useManagerState } from 'App/AppContext';
import { getMaxPlayerCount } from 'Domain/Game/game';

export function useNewGame(initialSetup) {
    const { game, navigation, settings } = useManagers();
    const maxPlayerCount = useManagerState('navigation', (state) => getMaxPlayerCount(state.isTablet));
    const [setup, setSetup] = useState(() => ({
        playerCount: Math.min(game.store.getState().game.playerCount, maxPlayerCount),
        startingLife: settings.store.getState().startingLife,
        ...initialSetup
    }));

    function updateSetup(changes) {
        setSetup({ ...setup, ...changes });
    }

    function startGame() {
        if (!game.startGame(setup)) return;
        settings.updateSettings({ startingLife: setup.startingLife });
        navigation.returnToBoard();
    }

    return { setup, maxPlayerCount, updateSetup, startGame };
}
