import { useManagerState } from 'App/AppContext';
import { getModeState } from 'Domain/Modes/modeState';

/** Returns null unless the current game is in `mode`. */
export function useModeState(mode) {
    return useManagerState('game', (state) => getModeState(state.game, mode));
}
