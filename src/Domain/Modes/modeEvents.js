import * as v from 'valibot';

import { abandonScheme, drawScheme } from './archenemy';
import { changePlane, PLANAR_DIE_FACES, resetPlanarDie, rollPlanarDie } from './planechase';
import { deliverIdentity, unveilIdentity } from './treachery';
import { seatIndexSchema } from 'Domain/Game/game';

/** Returns an event kind that applies `reduceModeState` in a game of `mode`, and changes no other game. */
function createEventKind(mode, reduceModeState, payloadFields = {}) {
    function reduceGame(game, payload) {
        if (game.mode !== mode) return game;
        const modeState = reduceModeState(game.modeState, payload);
        return modeState === game.modeState ? game : { ...game, modeState };
    }

    return { mode, payloadFields, reduceGame };
}

const SEAT_FIELDS = { seatIndex: seatIndexSchema };
const CARD_FIELDS = { name: v.string() };

/**
 * Decks are shuffled once, in the game's setup, so a draw that is undone and repeated gives the same card. The `name`
 * of a payload labels the event in the history. No payload holds a role, because undone events stay in the history.
 */
export const MODE_EVENT_KINDS = {
    drawScheme: createEventKind('archenemy', drawScheme, { ...SEAT_FIELDS, ...CARD_FIELDS }),
    abandonScheme: createEventKind('archenemy', abandonScheme, { ...SEAT_FIELDS, ...CARD_FIELDS, key: v.number() }),
    deliverIdentity: createEventKind('treachery', deliverIdentity, SEAT_FIELDS),
    unveilIdentity: createEventKind('treachery', unveilIdentity, SEAT_FIELDS),
    changePlane: createEventKind('planechase', changePlane, CARD_FIELDS),
    rollPlanarDie: createEventKind('planechase', rollPlanarDie, { dieFace: v.picklist(PLANAR_DIE_FACES) }),
    resetPlanarDie: createEventKind('planechase', resetPlanarDie)
};

/** Returns the mode that `event` belongs to, or null for an event of every game. */
export function getEventMode({ kind }) {
    return MODE_EVENT_KINDS[kind]?.mode ?? null;
}
