import { useState } from 'react';

import { useManagers, useManagerState } from 'App/AppContext';
import { MODE_PAGE_NAMES } from 'Constants/modes';
import { getMaxPlayerCount } from 'Domain/Game/game';
import { clampGameOptions, getMinPlayerCount, getModeOptions, requiresCardData } from 'Domain/Modes/modeState';

export function useNewGame(initialSetup) {
    const { game, modes, navigation, settings } = useManagers();
    const maxPlayerCount = useManagerState('navigation', (state) => getMaxPlayerCount(state.isTablet));
    const catalogStatus = useManagerState('catalog', (state) => state.status);
    const [setup, setSetup] = useState(createInitialSetup);

    /** Keeps the current mode unless the preselected player count is too low for it. */
    function createInitialSetup() {
        const currentGame = game.store.getState().game;
        const playerCount = initialSetup?.playerCount ?? Math.min(currentGame.playerCount, maxPlayerCount);
        return clampGameOptions({
            playerCount,
            startingLife: settings.store.getState().startingLife,
            mode: playerCount < getMinPlayerCount(currentGame.mode) ? 'standard' : currentGame.mode,
            ...getModeOptions(currentGame),
            ...initialSetup
        });
    }

    function updateSetup(changes) {
        setSetup(clampGameOptions({ ...setup, ...changes }));
    }

    async function startGame() {
        if (!(await modes.startGame(setup))) return;
        settings.updateSettings({ startingLife: setup.startingLife });
        navigation.returnToBoard();
        if (setup.mode !== 'standard') navigation.openPage(MODE_PAGE_NAMES[setup.mode]);
    }

    const isCardDataMissing = requiresCardData(setup.mode) && catalogStatus === 'missing';
    return { setup, maxPlayerCount, isCardDataMissing, updateSetup, startGame };
}
