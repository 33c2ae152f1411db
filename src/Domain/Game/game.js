import * as v from 'valibot';

import { hasValidModeState } from 'Domain/Modes/modeState';

/**
 * @typedef {{ sourceIndex: number, partner: 'A' | 'B', amount: number }} CommanderDamage
 *
 * @typedef {object} Seat
 * @property {number} life
 * @property {number} poison
 * @property {number} energy
 * @property {number} experience
 * @property {number} rads
 * @property {number} taxA Commander tax of partner A, in mana.
 * @property {number} taxB
 * @property {boolean} isMonarch
 * @property {boolean} hasBlessing
 * @property {CommanderDamage[]} commanderDamage Received damage above zero, sorted by source and partner.
 *
 * @typedef {object} Game
 * @property {string} id
 * @property {number} startedAt Milliseconds since the Unix epoch.
 * @property {string} mode One of GAME_MODES.
 * @property {unknown} modeState JSON data that belongs to the mode, or null.
 * @property {number} startingLife
 * @property {number} playerCount
 * @property {number | null} firstPlayerIndex
 * @property {Seat[]} seats One per player, clockwise.
 */

const MAX_PHONE_PLAYER_COUNT = 6;
export const MAX_PLAYER_COUNT = 8;
export const PLAYER_COUNTS = [2, 3, 4, 5, 6, 7, 8];
export const GAME_MODES = ['standard', 'archenemy', 'treachery', 'planechase'];
export const PARTNERS = ['A', 'B'];
export const COUNTERS = ['poison', 'energy', 'experience', 'rads', 'taxA', 'taxB'];

export const integerSchema = v.pipe(v.number(), v.safeInteger());
export const seatIndexSchema = v.pipe(integerSchema, v.minValue(0), v.maxValue(MAX_PLAYER_COUNT - 1));
export const playerCountSchema = v.picklist(PLAYER_COUNTS);

export const gameSetupSchema = v.pipe(
    v.object({
        id: v.string(),
        startedAt: v.number(),
        playerCount: playerCountSchema,
        startingLife: integerSchema,
        mode: v.optional(v.picklist(GAME_MODES), 'standard'),
        modeState: v.optional(v.unknown(), null),
        firstPlayerIndex: v.nullish(seatIndexSchema, null),
        seatLifeTotals: v.optional(v.array(integerSchema))
    }),
    v.check(hasValidModeState, 'modeState does not match mode')
);

/** @returns {Seat} */
export function createSeat(life) {
    const counters = Object.fromEntries(COUNTERS.map((counter) => [counter, 0]));
    return { life, ...counters, isMonarch: false, hasBlessing: false, commanderDamage: [] };
}

/**
 * Returns the state before any event. `seatLifeTotals` overrides `startingLife` by seat index.
 *
 * @returns {Game}
 */
export function createGame({ seatLifeTotals = [], ...setup }) {
    const seats = Array.from({ length: setup.playerCount }, (_, seatIndex) =>
        createSeat(seatLifeTotals[seatIndex] ?? setup.startingLife)
    );
    return { ...setup, seats };
}

export function getMaxPlayerCount(isTablet) {
    return isTablet ? MAX_PLAYER_COUNT : MAX_PHONE_PLAYER_COUNT;
}
