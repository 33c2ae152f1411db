import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { Board } from '../index';
import { OverlayHost } from 'Interface/Shell/OverlayHost';
import { createTestBoard } from 'test/createTestBoard';
import { createCounterEvent, createDamageEvent, createLifeEvent, createPlayerCountEvent } from 'test/gameEvents';
import { renderInApp } from 'test/renderInApp';

/** Holds 'board' after any render of the page, and a seat's id after any render inside that seat. */
const mockRenderedIds = new Set();

jest.mock('../Seat', () => {
    const { Seat } = jest.requireActual('../Seat');
    const React = require('react');
    return {
        Seat: ({ seatLayout }) => (
            <React.Profiler id={`seat-${seatLayout.seatIndex + 1}`} onRender={(id) => mockRenderedIds.add(id)}>
                <Seat seatLayout={seatLayout} />
            </React.Profiler>
        )
    };
});

let board;

const dispatchEvent = (event) => act(() => board.managers.game.dispatchEvent(event));
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function sendAccessibilityAction(label, actionName) {
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}

beforeEach(async () => {
    board = await createTestBoard();
    jest.useFakeTimers();
    renderInApp(
        <NavigationContainer>
            <Profiler id='board' onRender={(id) => mockRenderedIds.add(id)}>
                <Board />
            </Profiler>
            <OverlayHost />
        </NavigationContainer>,
        board
    );
    await act(async () =>
        fireEvent(screen.getByTestId('board-area'), 'layout', { nativeEvent: { layout: board.layout } })
    );
    mockRenderedIds.clear();
});

afterEach(() => jest.useRealTimers());

describe('render count', () => {
    it('renders only the tapped seat for a life tap', () => {
        act(() => board.touch.pressPoint(board.getSeatPoint(2, { y: 40 })));
        act(() => board.touch.releasePoint());
        advanceTime(5000);

        expect(screen.getByTestId('seat-3-life')).toHaveTextContent('39');
        expect(mockRenderedIds).toEqual(new Set(['board', 'seat-3']));
    });

    it('renders nothing while idle', () => {
        advanceTime(60000);

        expect(mockRenderedIds).toEqual(new Set());
    });
});

describe('screen reader', () => {
    it('reads and changes a life total', () => {
        sendAccessibilityAction('Seat 2 life', 'decrement');

        expect(screen.getByLabelText('Seat 2 life')).toHaveAccessibilityValue({ text: '39' });
    });

    it('reads and changes a chip', () => {
        dispatchEvent(createCounterEvent(0, 'poison', 3));

        sendAccessibilityAction('Seat 1, Poison', 'increment');

        expect(screen.getByLabelText('Seat 1, Poison')).toHaveAccessibilityValue({ text: '4' });
    });

    it('reads the cause of a defeat', () => {
        dispatchEvent(createCounterEvent(0, 'poison', 10));

        expect(screen.getByLabelText('Seat 1 is defeated: 10 poison')).toBeOnTheScreen();
    });

    it("deals damage from the seat's own commander in the seat detail", () => {
        sendAccessibilityAction('Seat 1 counters and damage', 'activate');

        pressButton('Increase Damage from seat 1, commander B');

        expect(board.getSeat(0).commanderDamage).toEqual([{ sourceIndex: 0, partner: 'B', amount: 1 }]);
    });

    it('undoes an event in the history', () => {
        dispatchEvent(createDamageEvent({ seatIndex: 2, sourceIndex: 0, amount: 5 }));
        sendAccessibilityAction('History, undo and redo', 'activate');

        pressButton('Undo');

        expect(screen.getByTestId('history-row')).toHaveTextContent(/5 commander damage.*Undone/);
    });
});

it('names an undone step on its seat', () => {
    dispatchEvent(createLifeEvent(1, -10));

    act(() => board.managers.game.undoEvent());

    expect(screen.getByTestId('seat-2-caption')).toHaveAccessibleName('Undone: Life −10');
});

it('closes the seat detail when its seat is removed', () => {
    sendAccessibilityAction('Seat 4 counters and damage', 'activate');

    dispatchEvent(createPlayerCountEvent(2));

    expect(board.getOpenScreenNames()).toEqual([]);
});

it('offers at most 6 players in the new-game overlay on a phone', () => {
    act(() => board.managers.board.performGesture({ type: 'threeFingerSwipe' }));

    expect(screen.getByRole('radio', { name: '6' })).toBeEnabled();
    expect(screen.queryByRole('radio', { name: /^[78]$/ })).not.toBeOnTheScreen();
});

it('keeps the screen on until the board is unmounted', () => {
    expect(board.adapters.screen.isKeptAwake).toBe(true);

    screen.unmount();

    expect(board.adapters.screen.isKeptAwake).toBe(false);
});
