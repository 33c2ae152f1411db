import * as v from 'valibot';

import { COUNTERS, createSeat, integerSchema, PARTNERS, playerCountSchema, seatIndexSchema } from './game';
import { createDamageStat, getStatValue, isSameCommander } from './stats';
import { MODE_EVENT_KINDS } from 'Domain/Modes/modeEvents';

/** @typedef {{ kind: keyof EVENT_KINDS, payload: object, time: number }} GameEvent */

/** Returns `game` itself when `changes` equal the seat's values. Other seats keep their references. */
function updateSeat(game, seatIndex, changes) {
    const changedSeat = game.seats[seatIndex];
    if (Object.keys(changes).every((field) => changes[field] === changedSeat[field])) return game;
    return { ...game, seats: game.seats.map((seat, index) => (index === seatIndex ? { ...seat, ...changes } : seat)) };
}

function changeLife(game, { seatIndex, amount }) {
    return updateSeat(game, seatIndex, { life: game.seats[seatIndex].life + amount });
}

function changeCounter(game, { seatIndex, counter, amount }) {
    return updateSeat(game, seatIndex, { [counter]: Math.max(0, game.seats[seatIndex][counter] + amount) });
}

function changeCommanderDamage(game, { seatIndex, sourceIndex, partner, amount }) {
    const seat = game.seats[seatIndex];
    const stat = createDamageStat(sourceIndex, partner);
    const previousTotal = getStatValue(seat, stat);
    const total = Math.max(0, previousTotal + amount);
    if (total === previousTotal) return game;

    const commanderDamage = seat.commanderDamage
        .filter((damage) => !isSameCommander(damage, stat))
        .concat(total > 0 ? [{ sourceIndex, partner, amount: total }] : [])
        .sort((first, second) => first.sourceIndex - second.sourceIndex || (first.partner === 'A' ? -1 : 1));
    return updateSeat(game, seatIndex, { commanderDamage, life: seat.life - (total - previousTotal) });
}

function setMonarch(game, { seatIndex, isActive }) {
    const monarchIndex = game.seats.findIndex((seat) => seat.isMonarch);
    const isTransfer = isActive && monarchIndex !== -1 && monarchIndex !== seatIndex;
    const clearedGame = isTransfer ? updateSeat(game, monarchIndex, { isMonarch: false }) : game;
    return updateSeat(clearedGame, seatIndex, { isMonarch: isActive });
}

function setBlessing(game, { seatIndex, isActive }) {
    return updateSeat(game, seatIndex, { hasBlessing: isActive });
}

function setFirstPlayer(game, { seatIndex }) {
    return { ...game, firstPlayerIndex: seatIndex };
}

function setPlayerCount(game, { playerCount }) {
    if (playerCount === game.playerCount) return game;
    const seats = Array.from({ length: playerCount }, (_, index) => game.seats[index] ?? createSeat(game.startingLife));
    const firstPlayerIndex = game.firstPlayerIndex < playerCount ? game.firstPlayerIndex : null;
    return { ...game, playerCount, seats, firstPlayerIndex };
}

const AMOUNT_FIELDS = { seatIndex: seatIndexSchema, amount: integerSchema };
const DESIGNATION_FIELDS = { seatIndex: seatIndexSchema, isActive: v.boolean() };

/** Each kind's payload schema and reducer. A reducer is deterministic, so random results belong in the payload. */
const EVENT_KINDS = {
    changeLife: { payloadFields: AMOUNT_FIELDS, reduceGame: changeLife },
    changeCounter: { payloadFields: { ...AMOUNT_FIELDS, counter: v.picklist(COUNTERS) }, reduceGame: changeCounter },
    changeCommanderDamage: {
        payloadFields: { ...AMOUNT_FIELDS, sourceIndex: seatIndexSchema, partner: v.picklist(PARTNERS) },
        reduceGame: changeCommanderDamage
    },
    setMonarch: { payloadFields: DESIGNATION_FIELDS, reduceGame: setMonarch },
    setBlessing: { payloadFields: DESIGNATION_FIELDS, reduceGame: setBlessing },
    setFirstPlayer: { payloadFields: { seatIndex: seatIndexSchema }, reduceGame: setFirstPlayer },
    setPlayerCount: { payloadFields: { playerCount: playerCountSchema }, reduceGame: setPlayerCount },
    ...MODE_EVENT_KINDS
};

export const gameEventSchema = v.variant(
    'kind',
    Object.entries(EVENT_KINDS).map(([kind, { payloadFields }]) =>
        v.object({ kind: v.literal(kind), payload: v.object(payloadFields), time: v.number() })
    )
);

/** Returns `game` itself when the event changes nothing or `payload.seatIndex` is not in the game. */
export function applyGameEvent(game, { kind, payload }) {
    if (payload.seatIndex >= game.playerCount) return game;
    return EVENT_KINDS[kind].reduceGame(game, payload);
}
