import { toBoardPoint } from 'Domain/Gestures/geometry';
import { GLYPH_PATHS } from 'Domain/Gestures/Glyphs/glyphPaths';
import { computeSeatContentLayout } from 'Domain/Gestures/Layout/seatContentLayout';
import { createTestBoard } from 'test/createTestBoard';
import { createLinePath } from 'test/touchPaths';

const TOP_HALF = { y: -40 };
const BOTTOM_HALF = { y: 40 };

let board;
let touch;

beforeEach(async () => {
    board = await createTestBoard();
    touch = board.touch;
    jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

describe('tap', () => {
    it('adds 1 life on the half that is farther from the player', () => {
        const [leftSeat, rightSeat] = board.layout.seats;

        touch.tapPoint({ x: leftSeat.x + 40, y: leftSeat.y });
        touch.tapPoint({ x: rightSeat.x - 40, y: rightSeat.y });

        expect(board.getLifeTotals()).toEqual([41, 41, 40, 40]);
    });

    it('subtracts 1 life on the bottom half', () => {
        touch.tapPoint(board.getSeatPoint(2, BOTTOM_HALF));

        expect(board.getLifeTotals()).toEqual([40, 40, 39, 40]);
    });

    it('triggers a haptic', () => {
        touch.tapPoint(board.getSeatPoint(0, TOP_HALF));

        expect(board.adapters.haptics.triggeredKinds).toEqual(['tick']);
    });

    it('counts when the finger slips by 15 dp', () => {
        touch.pressPoint(board.getSeatPoint(0, TOP_HALF));
        touch.moveBy({ y: 15 });
        touch.releasePoint();

        expect(board.getSeat(0).life).toBe(41);
    });

    it('changes nothing when it is cancelled', () => {
        touch.pressPoint(board.getSeatPoint(0, TOP_HALF));
        touch.cancelPoint();
        jest.advanceTimersByTime(2000);

        expect(board.getEventCount()).toBe(0);
    });

    it('stays a tap when a blocked thread runs the hold timer before the release', () => {
        touch.pressPoint(board.getSeatPoint(0, TOP_HALF));
        jest.setSystemTime(Date.now() + 300);
        jest.advanceTimersByTime(500);
        touch.releasePoint();

        expect(board.getSeat(0).life).toBe(41);
    });

    it('opens the seat detail on the seat number', () => {
        const seatLayout = board.layout.seats[1];

        touch.tapPoint(toBoardPoint(seatLayout, computeSeatContentLayout(seatLayout, board.getSeat(1)).seatNumber));

        expect(board.managers.navigation.store.getState().overlays).toMatchObject([
            { name: 'SeatDetail', props: { seatIndex: 1 } }
        ]);
    });
});

describe('hold', () => {
    beforeEach(() => touch.pressPoint(board.getSeatPoint(0, BOTTOM_HALF)));

    it('repeats in steps of 10, with no tap on release', () => {
        jest.advanceTimersByTime(1200);
        touch.releasePoint();

        expect(board.getSeat(0).life).toBe(20);
    });

    it('does not start under a palm with two contacts', () => {
        jest.advanceTimersByTime(200);
        touch.pressPoint(board.getSeatPoint(0, { x: 40, y: 60 }), 1);
        jest.advanceTimersByTime(3000);
        touch.releasePoint(0);
        touch.releasePoint(1);

        expect(board.getEventCount()).toBe(0);
    });

    it('does not start after 11 dp of movement', () => {
        touch.moveBy({ y: 11 });
        jest.advanceTimersByTime(2000);
        touch.releasePoint();

        expect(board.getEventCount()).toBe(0);
    });

    it.each([
        ['the finger moves', () => touch.moveBy({ y: 11 })],
        ['the touch is cancelled', () => touch.cancelPoint()],
        ['the layout changes', () => board.managers.board.setLayout({ ...board.layout })]
    ])('stops repeating when %s', (description, interruptHold) => {
        jest.advanceTimersByTime(500);

        interruptHold();
        jest.advanceTimersByTime(3000);

        expect(board.getSeat(0).life).toBe(30);
    });
});

describe('glyph', () => {
    const getGlyphHelpSeatIndex = () => board.managers.board.store.getState().glyphHelpSeatIndex;
    const drawLine = () =>
        touch.drawPath(createLinePath(board.getSeatPoint(0, { x: -50 }), board.getSeatPoint(0, { x: 50 })));

    it.each([
        ['monarch', { isMonarch: true }],
        ['poison', { poison: 1 }],
        ['energy', { energy: 1 }],
        ['experience', { experience: 1 }],
        ['rads', { rads: 1 }],
        ['blessing', { hasBlessing: true }]
    ])('applies %s to its seat', (glyph, expectedValues) => {
        touch.drawPath(GLYPH_PATHS[glyph].map(({ x, y }) => board.getSeatPoint(1, { x: x - 50, y: y - 50 })));

        expect(board.getSeat(1)).toMatchObject({ life: 40, ...expectedValues });
    });

    it('belongs to its first seat when a straight leg strays into a neighbor', () => {
        touch.pressPoint({ x: 110, y: 200 });
        touch.moveTo({ x: 240, y: 200 });
        touch.moveTo({ x: 175, y: 90 });
        touch.moveTo({ x: 110, y: 200 });
        touch.releasePoint();

        expect(board.getSeat(0).hasBlessing).toBe(true);
    });

    it('is recognized after a pause at a corner inside a neighbor', () => {
        touch.pressPoint({ x: 70, y: 220 });
        touch.moveTo({ x: 240, y: 220 });
        jest.advanceTimersByTime(400);
        touch.moveTo({ x: 155, y: 80 });
        touch.moveTo({ x: 70, y: 220 });
        touch.releasePoint();

        expect(board.getSeat(0).hasBlessing).toBe(true);
    });

    it('is recognized when it ends inside a neighbor without returning', () => {
        touch.pressPoint({ x: 110, y: 100 });
        touch.moveTo({ x: 220, y: 130 });
        touch.moveTo({ x: 188, y: 65 });
        touch.moveTo({ x: 260, y: 90 });
        touch.releasePoint();

        expect(board.getSeat(0).energy).toBe(1);
    });

    it('shows the help and changes nothing on a weak match', () => {
        drawLine();

        expect(getGlyphHelpSeatIndex()).toBe(0);
        expect(board.getEventCount()).toBe(0);
    });

    it('closes the help on a tap without changing life', () => {
        drawLine();

        touch.tapPoint(board.getSeatPoint(0, TOP_HALF));

        expect(getGlyphHelpSeatIndex()).toBeNull();
        expect(board.getEventCount()).toBe(0);
    });

    it('closes the help after a timeout', () => {
        drawLine();

        jest.advanceTimersByTime(5000);

        expect(getGlyphHelpSeatIndex()).toBeNull();
    });
});
