import { createTestBoard } from 'test/createTestBoard';
import { createLifeEvent } from 'test/gameEvents';
import { createArcPath } from 'test/touchPaths';

let board;
let touch;

beforeEach(async () => {
    board = await createTestBoard();
    touch = board.touch;
    jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

/** Each point's index is its pointer id. */
function pressPoints(points) {
    points.forEach((point, pointerId) => touch.pressPoint(point, pointerId));
}

function releasePoints(points) {
    points.forEach((point, pointerId) => touch.releasePoint(pointerId));
}

function swipeRight(points, travel) {
    for (let offset = 0; offset < travel; offset += 5) {
        points.forEach((point, pointerId) => touch.moveBy({ x: 5 }, pointerId));
    }
    releasePoints(points);
}

const createFingerPoints = (count) => Array.from({ length: count }, (_, index) => ({ x: 100, y: 90 + 50 * index }));
const listSeatCenters = () => [0, 1, 2, 3].map((seatIndex) => board.getSeatPoint(seatIndex, { y: -10 }));

describe('swipe', () => {
    it.each([
        [2, ['Settings']],
        [3, ['NewGame']],
        [4, []]
    ])('of %d fingers opens %j and cancels their seat actions', (fingerCount, expectedNames) => {
        const points = createFingerPoints(fingerCount);

        pressPoints(points);
        swipeRight(points, 180);

        expect(board.getOpenScreenNames()).toEqual(expectedNames);
        expect(board.getEventCount()).toBe(0);
        expect(board.getStrips()).toEqual([]);
    });

    it('is recognized after the fingers wait longer than the hold delay', () => {
        const points = createFingerPoints(2);

        pressPoints(points);
        jest.advanceTimersByTime(700);
        swipeRight(points, 80);

        expect(board.getOpenScreenNames()).toEqual(['Settings']);
    });

    it('needs 60 dp of travel', () => {
        const points = createFingerPoints(2);

        pressPoints(points);
        swipeRight(points, 55);

        expect(board.getOpenScreenNames()).toEqual([]);
    });

    it('needs the fingers to land within 150 ms', () => {
        const points = createFingerPoints(2);

        touch.pressPoint(points[0], 0);
        jest.advanceTimersByTime(151);
        touch.pressPoint(points[1], 1);
        swipeRight(points, 80);

        expect(board.getOpenScreenNames()).toEqual([]);
    });

    it('needs parallel travel', () => {
        pressPoints(createFingerPoints(2));

        touch.moveBy({ x: 80 }, 0);
        touch.moveBy({ y: 80 }, 1);

        expect(board.getOpenScreenNames()).toEqual([]);
    });
});

describe('four fingers', () => {
    it('open the token index on a hold, without changing life', () => {
        pressPoints(listSeatCenters());
        jest.advanceTimersByTime(2000);
        releasePoints(listSeatCenters());

        expect(board.getOpenScreenNames()).toEqual(['TokenIndex']);
        expect(board.getEventCount()).toBe(0);
    });

    it('hold their own seats when they land separately', () => {
        listSeatCenters().forEach((point, pointerId) => {
            touch.pressPoint(point, pointerId);
            jest.advanceTimersByTime(100);
        });
        jest.advanceTimersByTime(400);

        expect(board.getLifeTotals()).toEqual([50, 50, 50, 50]);
    });
});

describe('dial', () => {
    const createDialPath = (startDegrees, sweepDegrees) =>
        createArcPath({ ...board.layout.dial, radius: 50 }, startDegrees, sweepDegrees);

    beforeEach(() => {
        for (let eventIndex = 0; eventIndex < 10; eventIndex++)
            board.managers.game.dispatchEvent(createLifeEvent(0, -1));
    });

    it.each([
        [50, 0],
        [60, 1],
        [110, 1],
        [120, 2],
        [480, 8]
    ])('turned counter-clockwise by %d° undoes %d events', (degrees, expectedUndoCount) => {
        touch.drawPath(createDialPath(0, -degrees));

        expect(board.getEventCount()).toBe(10 - expectedUndoCount);
    });

    it('redoes an event when the same touch turns back by 60°', () => {
        touch.drawPath([...createDialPath(0, -120), ...createDialPath(-120, 60)]);

        expect(board.getEventCount()).toBe(9);
    });

    it('ignores jitter at a step boundary', () => {
        touch.drawPath([...createDialPath(0, -62), ...createDialPath(-62, 10)]);

        expect(board.getEventCount()).toBe(9);
    });

    it('does not turn when the finger crosses its center', () => {
        touch.pressPoint(createDialPath(180, 10)[0]);
        touch.moveBy({ x: 100 });

        expect(board.getEventCount()).toBe(10);
    });

    it('does not turn under one finger of a swipe', () => {
        const points = [createDialPath(150, 10)[0], board.getSeatPoint(3)];

        pressPoints(points);
        swipeRight(points, 100);

        expect(board.getEventCount()).toBe(10);
    });

    it('triggers no haptic when there is nothing to redo', () => {
        touch.drawPath(createDialPath(0, 120));

        expect(board.adapters.haptics.triggeredKinds).toEqual([]);
    });

    it('opens the history on a tap up to 44 dp from the microphone', () => {
        const { x, y, microphoneRadius } = board.layout.dial;

        touch.tapPoint({ x: x + microphoneRadius + 44, y });

        expect(board.getOpenScreenNames()).toEqual(['GameHistory']);
    });
});

describe('microphone', () => {
    let voiceCalls;

    beforeEach(() => {
        voiceCalls = [];
        for (const name of ['startListening', 'stopListening', 'cancelListening', 'openTypedCommand']) {
            jest.spyOn(board.managers.voice, name).mockImplementation(() => voiceCalls.push(name));
        }
        touch.pressPoint(board.layout.dial);
    });

    it('starts listening at touch-down', () => {
        expect(voiceCalls).toEqual(['startListening']);
    });

    it('stops listening when a hold is released, even outside the button', () => {
        jest.advanceTimersByTime(800);
        touch.moveBy({ y: 120 });
        touch.releasePoint();

        expect(voiceCalls).toEqual(['startListening', 'stopListening']);
    });

    it('opens the typed command on a short tap', () => {
        touch.releasePoint();

        expect(voiceCalls).toEqual(['startListening', 'cancelListening', 'openTypedCommand']);
    });

    it('cancels listening when the touch is cancelled', () => {
        touch.cancelPoint();

        expect(voiceCalls).toEqual(['startListening', 'cancelListening']);
    });

    it('ignores a second finger', () => {
        touch.tapPoint(board.layout.dial, 1);

        expect(voiceCalls).toEqual(['startListening']);
    });
});
