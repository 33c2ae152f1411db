import * as v from 'valibot';

import { archenemyStateSchema } from './archenemy';
import { planechaseStateSchema } from './planechase';
import { MIN_TREACHERY_PLAYER_COUNT, treacheryStateSchema } from './treachery';

const MIN_PLAYER_COUNT = 2;

const STATE_SCHEMAS = {
    archenemy: archenemyStateSchema,
    treachery: treacheryStateSchema,
    planechase: planechaseStateSchema
};

export function hasValidModeState({ mode, modeState }) {
    return mode === 'standard' || v.is(STATE_SCHEMAS[mode], modeState);
}

/** Returns null when `game` is not in `mode`. */
export function getModeState(game, mode) {
    return game.mode === mode ? game.modeState : null;
}

export function requiresCardData(mode) {
    return mode === 'archenemy' || mode === 'planechase';
}

export function getMinPlayerCount(mode) {
    return mode === 'treachery' ? MIN_TREACHERY_PLAYER_COUNT : MIN_PLAYER_COUNT;
}

/** Returns the mode-specific new-game options of `game`, with the defaults for those of other modes. */
export function getModeOptions(game) {
    return {
        archenemyIndex: getModeState(game, 'archenemy')?.archenemyIndex ?? 0,
        isRolesOnly: getModeState(game, 'treachery')?.identities[0].identityId === null
    };
}

/** Returns the new-game `options` with enough players for their mode, and the archenemy in an existing seat. */
export function clampGameOptions(options) {
    const playerCount = Math.max(options.playerCount, getMinPlayerCount(options.mode));
    return { ...options, playerCount, archenemyIndex: Math.min(options.archenemyIndex, playerCount - 1) };
}

/** Returns whether a change to `playerCount` would invalidate the dealt roles or remove the archenemy. */
export function requiresNewGame(game, playerCount) {
    if (game.mode === 'archenemy') return game.modeState.archenemyIndex >= playerCount;
    return game.mode === 'treachery' && playerCount !== game.playerCount;
}

/** Returns 'archenemy', an unveiled Treachery role, or null. */
export function getPublicRole({ mode, modeState }, seatIndex) {
    if (mode === 'archenemy' && seatIndex === modeState.archenemyIndex) return 'archenemy';
    const identity = mode === 'treachery' ? modeState.identities[seatIndex] : null;
    return identity?.isUnveiled ? identity.role : null;
}

/** Returns the plane, phenomenon or latest scheme that is face up, or null. */
export function getActiveCard({ mode, modeState }) {
    if (mode === 'archenemy') return modeState.currentScheme ?? modeState.ongoingSchemes.at(-1) ?? null;
    return mode === 'planechase' ? modeState.currentCard : null;
}
