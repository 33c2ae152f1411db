import { applyGameEvent } from '../events';
import { createGame } from '../game';
import { findDefeat } from '../stats';
import {
    createCounterEvent,
    createDamageEvent,
    createLifeEvent,
    createPlayerCountEvent,
    GAME_SETUP
} from 'test/gameEvents';

const applyEvents = (...events) => events.reduce(applyGameEvent, createGame(GAME_SETUP));
const createDamage = (amount, options) => createDamageEvent({ seatIndex: 0, sourceIndex: 1, amount, ...options });

describe('createGame', () => {
    it('overrides the starting life with seatLifeTotals', () => {
        const game = createGame({ ...GAME_SETUP, startingLife: 20, seatLifeTotals: [40] });

        expect(game.seats.map((seat) => seat.life)).toEqual([40, 20, 20, 20]);
    });
});

describe('commander damage', () => {
    it('subtracts the same amount of life', () => {
        expect(applyEvents(createDamage(5)).seats[0]).toMatchObject({
            life: 35,
            commanderDamage: [{ sourceIndex: 1, partner: 'A', amount: 5 }]
        });
    });

    it('keeps one sorted total per source and partner', () => {
        const game = applyEvents(
            createDamage(1, { sourceIndex: 2 }),
            createDamage(2, { partner: 'B' }),
            createDamage(3),
            createDamage(4)
        );

        expect(game.seats[0].commanderDamage).toEqual([
            { sourceIndex: 1, partner: 'A', amount: 7 },
            { sourceIndex: 1, partner: 'B', amount: 2 },
            { sourceIndex: 2, partner: 'A', amount: 1 }
        ]);
    });

    it('restores no more life than was dealt', () => {
        expect(applyEvents(createDamage(5), createDamage(-8)).seats[0]).toMatchObject({
            life: 40,
            commanderDamage: []
        });
    });
});

describe('counters and designations', () => {
    it('clamps a counter at zero', () => {
        const game = applyEvents(createCounterEvent(0, 'energy', 2), createCounterEvent(0, 'energy', -5));

        expect(game.seats[0].energy).toBe(0);
    });

    it('keeps only the latest monarch', () => {
        const game = applyEvents(createCounterEvent(0, 'monarch'), createCounterEvent(1, 'monarch'));

        expect(game.seats.map((seat) => seat.isMonarch)).toEqual([false, true, false, false]);
    });

    it("allows the city's blessing on several seats", () => {
        const game = applyEvents(createCounterEvent(0, 'blessing'), createCounterEvent(1, 'blessing'));

        expect(game.seats.map((seat) => seat.hasBlessing)).toEqual([true, true, false, false]);
    });
});

describe('setPlayerCount', () => {
    it('keeps the remaining seats and starts added seats at the starting life', () => {
        const game = applyEvents(
            createLifeEvent(1, -3),
            createLifeEvent(2, -9),
            createPlayerCountEvent(2),
            createPlayerCountEvent(3)
        );

        expect(game.seats.map((seat) => seat.life)).toEqual([40, 37, 40]);
    });

    it('clears a first player whose seat is removed', () => {
        const game = applyEvents({ kind: 'setFirstPlayer', payload: { seatIndex: 3 } }, createPlayerCountEvent(2));

        expect(game.firstPlayerIndex).toBeNull();
    });

    it('ignores a later event for a removed seat', () => {
        const game = applyEvents(createPlayerCountEvent(2));

        expect(applyGameEvent(game, createLifeEvent(3, 1))).toBe(game);
    });
});

describe('findDefeat', () => {
    it.each([
        ['20 commander damage', [createDamage(20)]],
        ['11 and 10 damage from two partners', [createDamage(11), createDamage(10, { partner: 'B' })]],
        ['11 and 10 damage from two seats', [createDamage(11), createDamage(10, { sourceIndex: 2 })]],
        ['9 poison', [createCounterEvent(0, 'poison', 9)]],
        ['1 life', [createLifeEvent(0, -39)]]
    ])('returns null for %s', (description, events) => {
        expect(findDefeat(applyEvents(...events).seats[0])).toBeNull();
    });

    it.each([
        ['commanderDamage', 21, createDamage(21)],
        ['poison', 10, createCounterEvent(0, 'poison', 10)],
        ['life', 0, createLifeEvent(0, -40)]
    ])('returns the cause %s at %d', (cause, value, event) => {
        expect(findDefeat(applyEvents(event).seats[0])).toEqual({ cause, value });
    });
});
