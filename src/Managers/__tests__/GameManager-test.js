import { listHistoryEntries } from 'Domain/Game/history';
import { createTestApp } from 'test/createTestApp';
import { createCounterEvent, createLifeEvent } from 'test/gameEvents';

let app;
let game;

const getState = () => game.store.getState();

beforeEach(async () => {
    app = await createTestApp();
    game = app.managers.game;
    jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

it('starts a fresh install with four seats at 40 life', () => {
    expect(getState().game.seats.map((seat) => seat.life)).toEqual([40, 40, 40, 40]);
});

it('throws on an event with an invalid payload', () => {
    expect(() => game.dispatchEvent(createLifeEvent(0, NaN))).toThrow('Expected number');
});

describe('history', () => {
    it('returns false from undoEvent and redoEvent when it is empty', () => {
        expect([game.undoEvent(), game.redoEvent()]).toEqual([false, false]);
    });

    it('discards the undone events when a new event is applied', () => {
        game.dispatchEvent(createLifeEvent(0, -1));
        game.undoEvent();
        game.dispatchEvent(createLifeEvent(1, -1));

        expect(game.redoEvent()).toBe(false);
    });

    it('does not record an event that changes nothing', () => {
        game.dispatchEvent(createCounterEvent(0, 'monarch'));
        game.dispatchEvent(createCounterEvent(0, 'monarch'));

        expect(getState().history.cursor).toBe(1);
    });

    it('lists each event with its resulting state, newest first', () => {
        [-1, -2, -3, -4].forEach((amount) => game.dispatchEvent(createLifeEvent(0, amount)));
        game.undoEvent();
        game.undoEvent();

        const entries = listHistoryEntries(getState().history);

        expect(entries.map((entry) => [entry.cursor, entry.game.seats[0].life, entry.isUndone])).toEqual([
            [4, 30, true],
            [3, 34, true],
            [2, 37, false],
            [1, 39, false]
        ]);
    });
});

describe('setPlayerCount', () => {
    it.each([7, 8])('refuses %d seats on a phone with a shown and spoken message', (playerCount) => {
        expect(game.setPlayerCount(playerCount)).toBe(false);

        expect(getState().game.playerCount).toBe(4);
        expect(app.managers.notices.store.getState().notice.message).toBe('7 and 8 seats need a tablet.');
        expect(app.adapters.speechSynthesizer.spokenTexts).toEqual(['7 and 8 seats need a tablet.']);
    });

    it.each([1, 9, 2.5])('refuses %d seats and states the range', (playerCount) => {
        expect(game.setPlayerCount(playerCount)).toBe(false);

        expect(app.managers.notices.store.getState().notice.message).toBe('A game has 2 to 8 players.');
    });

    it('accepts 8 seats on a tablet', () => {
        app.managers.navigation.setTabletLayout(true);

        game.setPlayerCount(8);

        expect(getState().game.seats).toHaveLength(8);
    });

    it('restores a removed seat on undo', () => {
        game.dispatchEvent(createLifeEvent(3, -7));
        game.setPlayerCount(2);

        game.undoEvent();

        expect(getState().game.seats[3].life).toBe(33);
    });
});

describe('startGame', () => {
    it('replaces the seats and the history', () => {
        game.dispatchEvent(createLifeEvent(0, -1));

        game.startGame({ playerCount: 2, startingLife: 20 });

        expect(getState().game.seats.map((seat) => seat.life)).toEqual([20, 20]);
        expect(game.undoEvent()).toBe(false);
    });

    it('highlights and announces the first player', () => {
        game.startGame({ playerCount: 4, startingLife: 40, firstPlayerIndex: 2 });

        expect(getState().captions[2].event.kind).toBe('setFirstPlayer');
        expect(app.adapters.speechSynthesizer.spokenTexts).toEqual(['Seat 3 goes first.']);
    });
});

describe('pickFirstPlayer', () => {
    it('can pick every seat', () => {
        expect(new Set(Array.from({ length: 50 }, game.pickFirstPlayer))).toEqual(new Set([0, 1, 2, 3]));
    });

    it('highlights only the latest pick', () => {
        const seatIndex = Array.from({ length: 10 }, game.pickFirstPlayer).pop();

        expect(Object.keys(getState().captions)).toEqual([String(seatIndex)]);
    });
});

describe('seat feedback', () => {
    it('sums consecutive life changes into one delta', () => {
        game.dispatchEvent(createLifeEvent(0, -1));
        jest.advanceTimersByTime(2000);
        game.dispatchEvent(createLifeEvent(0, -10));
        jest.advanceTimersByTime(2000);

        expect(getState().lifeDeltas[0]).toBe(-11);
    });

    it('clears the delta after a pause', () => {
        game.dispatchEvent(createLifeEvent(0, -1));

        jest.advanceTimersByTime(3000);

        expect(getState().lifeDeltas[0]).toBeUndefined();
    });

    it('names an undone player count on every seat', () => {
        game.setPlayerCount(2);

        game.undoEvent();

        expect(Object.keys(getState().captions)).toEqual(['0', '1', '2', '3']);
    });

    it('names an undone event on its seat', () => {
        game.dispatchEvent(createCounterEvent(2, 'poison'));

        game.undoEvent();

        expect(getState().captions[2]).toMatchObject({ actionType: 'undo', event: createCounterEvent(2, 'poison') });
    });
});
