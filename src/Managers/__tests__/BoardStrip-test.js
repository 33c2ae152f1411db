import { rotateVector, toBoardPoint } from 'Domain/Gestures/geometry';
import { computeSeatContentLayout } from 'Domain/Gestures/Layout/seatContentLayout';
import { SLIDE_STEP_DP } from 'Domain/Gestures/Pointers/slide';
import { createTestBoard } from 'test/createTestBoard';
import { createCounterEvent, createDamageEvent } from 'test/gameEvents';

const TARGET_INDEX = 2;
const REST_DURATION_MS = 250;

let board;
let touch;

beforeEach(async () => {
    board = await createTestBoard();
    touch = board.touch;
    jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

function dragToTarget(offset) {
    touch.pressPoint(board.getSeatPoint(0));
    touch.moveTo(board.getSeatPoint(TARGET_INDEX, offset));
}

function lockTarget(offset) {
    dragToTarget(offset);
    jest.advanceTimersByTime(REST_DURATION_MS);
}

function slideSteps(stepCount, downwardTravel = 0) {
    const travel = { x: stepCount * SLIDE_STEP_DP, y: downwardTravel };
    touch.moveBy(rotateVector(travel, board.layout.seats[TARGET_INDEX].rotation));
}

function getCellPoint(laneIndex, cellIndex) {
    const { strip } = board.layout.seats[TARGET_INDEX];
    const lane = strip.lanes[laneIndex];
    const x = lane.x - lane.width / 2 + strip.labelWidth + (cellIndex + 0.5) * strip.cellWidth;
    return toBoardPoint(strip, { x, y: lane.y });
}

const getTargetDamage = () => board.getSeat(TARGET_INDEX).commanderDamage;

describe('damage drag', () => {
    it('deals the slid amount in one touch', () => {
        lockTarget();
        slideSteps(5);
        touch.releasePoint();

        expect(getTargetDamage()).toEqual([{ sourceIndex: 0, partner: 'A', amount: 5 }]);
        expect(board.getStrips()).toEqual([]);
    });

    it('follows the finger across a seat where it does not rest', () => {
        touch.pressPoint({ x: 150, y: 40 });
        touch.moveTo(board.getSeatPoint(1));
        jest.advanceTimersByTime(REST_DURATION_MS - 1);
        touch.moveTo(board.getSeatPoint(TARGET_INDEX));
        jest.advanceTimersByTime(REST_DURATION_MS);

        expect(board.getStrips()).toMatchObject([{ seatIndex: TARGET_INDEX }]);
    });

    it('accepts a path with a right angle', () => {
        touch.pressPoint({ x: 100, y: 100 });
        touch.moveBy({ y: 120 });
        touch.moveBy({ x: 140 });
        jest.advanceTimersByTime(REST_DURATION_MS);

        expect(board.getStrips()).toMatchObject([{ seatIndex: 1 }]);
    });

    it('does not target a seat that it enters by less than 24 dp', () => {
        const { x, y, height } = board.layout.seats[1];

        touch.pressPoint(board.getSeatPoint(0));
        touch.moveTo({ x: x - height / 2 + 23, y });
        touch.releasePoint();

        expect(board.getStrips()).toEqual([]);
    });

    it('opens nothing when it returns to its own seat', () => {
        dragToTarget();
        touch.moveTo(board.getSeatPoint(0));
        touch.releasePoint();

        expect(board.managers.board.store.getState()).toMatchObject({ strips: [], glyphHelpSeatIndex: null });
    });

    it('selects partner B in the second lane', () => {
        lockTarget();
        slideSteps(3, 55);
        touch.releasePoint();

        expect(getTargetDamage()).toEqual([{ sourceIndex: 0, partner: 'B', amount: 3 }]);
    });

    it('keeps partner A when the strip opens with the second lane under the finger', () => {
        lockTarget({ y: 55 });
        slideSteps(3);
        touch.releasePoint();

        expect(getTargetDamage()).toMatchObject([{ partner: 'A' }]);
    });

    it('keeps partner A when a slide over the second lane drifts downward', () => {
        lockTarget({ y: 40 });
        slideSteps(10, 30);
        touch.releasePoint();

        expect(getTargetDamage()).toMatchObject([{ partner: 'A' }]);
    });

    it('keeps partner A when a slide drifts to the edge of the second lane', () => {
        lockTarget();
        slideSteps(10, 26);
        touch.releasePoint();

        expect(getTargetDamage()).toMatchObject([{ partner: 'A' }]);
    });

    it('returns to partner A in the first lane', () => {
        lockTarget();
        slideSteps(3, 55);
        slideSteps(0, -70);
        touch.releasePoint();

        expect(getTargetDamage()).toMatchObject([{ partner: 'A' }]);
    });

    it('keeps the amount when the lifting finger jitters across a step boundary', () => {
        lockTarget();
        slideSteps(4.8);
        slideSteps(-0.4);
        touch.releasePoint();

        expect(getTargetDamage()).toMatchObject([{ amount: 5 }]);
    });

    it('counts from the reversal after a slide below zero', () => {
        lockTarget();
        slideSteps(-4);
        slideSteps(3);
        touch.releasePoint();

        expect(getTargetDamage()).toMatchObject([{ amount: 3 }]);
    });

    it('deals damage when the drag, lane change and slide form a triangle', () => {
        touch.pressPoint(board.getSeatPoint(1, { x: -60, y: 20 }));
        touch.moveTo(board.getSeatPoint(TARGET_INDEX, { x: 140, y: -30 }));
        jest.advanceTimersByTime(REST_DURATION_MS);
        slideSteps(0, 100);
        slideSteps(10, -50);
        touch.releasePoint();

        expect(getTargetDamage()).toEqual([{ sourceIndex: 1, partner: 'B', amount: 10 }]);
    });

    it('closes the strip when its seat is removed', () => {
        lockTarget();

        board.managers.game.setPlayerCount(2);
        slideSteps(3);

        expect(board.getStrips()).toEqual([]);
    });

    it('keeps counting while the finger waits at the edge of the board', () => {
        touch.pressPoint(board.getSeatPoint(0));
        touch.moveTo({ x: board.layout.seats[3].x, y: board.layout.height - 5 - 3 * SLIDE_STEP_DP });
        jest.advanceTimersByTime(REST_DURATION_MS);

        touch.moveBy({ y: 3 * SLIDE_STEP_DP });
        jest.advanceTimersByTime(1100);
        touch.releasePoint();

        expect(board.getSeat(3).commanderDamage).toMatchObject([{ amount: 6 }]);
    });

    it('closes the strip and changes nothing when it is cancelled', () => {
        lockTarget();
        slideSteps(5);
        touch.cancelPoint();

        expect(board.getStrips()).toEqual([]);
        expect(board.getEventCount()).toBe(0);
    });

    it('opens a strip for each of two concurrent drags', () => {
        lockTarget();

        touch.pressPoint(board.getSeatPoint(3), 1);
        touch.moveTo(board.getSeatPoint(1), 1);
        jest.advanceTimersByTime(REST_DURATION_MS);

        expect(board.getStrips()).toMatchObject([{ seatIndex: TARGET_INDEX }, { seatIndex: 1 }]);
    });

    it('does not replace a strip that another finger holds', () => {
        lockTarget();

        touch.pressPoint(board.getSeatPoint(1), 1);
        touch.moveTo(board.getSeatPoint(TARGET_INDEX), 1);
        touch.releasePoint(1);

        expect(board.getStrips()).toMatchObject([{ stat: { sourceIndex: 0 }, pointerId: 0 }]);
    });
});

describe('a strip that was released at zero', () => {
    beforeEach(() => {
        dragToTarget();
        touch.releasePoint();
    });

    it('commits a tapped amount', () => {
        touch.tapPoint(getCellPoint(0, 5));

        expect(getTargetDamage()).toEqual([{ sourceIndex: 0, partner: 'A', amount: 5 }]);
    });

    it('commits the tapped amount when the finger slips by 14 dp', () => {
        touch.pressPoint(getCellPoint(0, 5));
        slideSteps(14 / SLIDE_STEP_DP);
        touch.releasePoint();

        expect(getTargetDamage()).toMatchObject([{ amount: 5 }]);
    });

    it('commits a second slide for the partner of its lane', () => {
        touch.pressPoint(getCellPoint(1, 0));
        slideSteps(9);
        touch.releasePoint();

        expect(getTargetDamage()).toEqual([{ sourceIndex: 0, partner: 'B', amount: 9 }]);
    });

    it('only selects the partner on a tap in the other lane', () => {
        touch.tapPoint(getCellPoint(1, 3));

        expect(board.getStrips()).toMatchObject([{ stat: { partner: 'B' }, amount: 0 }]);
    });

    it('closes on a tap outside without changing life', () => {
        touch.tapPoint(board.getSeatPoint(0));

        expect(board.getStrips()).toEqual([]);
        expect(board.getEventCount()).toBe(0);
    });
});

describe('the strip of a chip', () => {
    function getChipPoint() {
        const seatLayout = board.layout.seats[TARGET_INDEX];
        return toBoardPoint(seatLayout, computeSeatContentLayout(seatLayout, board.getSeat(TARGET_INDEX)).chips[0]);
    }

    function openChipStrip(event) {
        board.managers.game.dispatchEvent(event);
        touch.tapPoint(getChipPoint());
    }

    function slideLane(stepCount) {
        touch.pressPoint(getCellPoint(0, 3));
        slideSteps(stepCount);
        touch.releasePoint();
    }

    it('corrects commander damage and life together', () => {
        openChipStrip(createDamageEvent({ seatIndex: TARGET_INDEX, sourceIndex: 0, amount: 7 }));

        slideLane(-2);

        expect(board.getSeat(TARGET_INDEX)).toMatchObject({ life: 35, commanderDamage: [{ amount: 5 }] });
    });

    it('does not replace a strip that a drag opened during the tap', () => {
        board.managers.game.dispatchEvent(createCounterEvent(TARGET_INDEX, 'poison'));
        touch.pressPoint(getChipPoint(), 1);
        lockTarget();

        touch.releasePoint(1);

        expect(board.getStrips()).toMatchObject([{ isAttack: true, pointerId: 0 }]);
    });

    it('changes commander tax in steps of 2', () => {
        openChipStrip(createCounterEvent(TARGET_INDEX, 'taxA', 2));

        slideLane(2);

        expect(board.getSeat(TARGET_INDEX).taxA).toBe(6);
    });

    it('sets the value of a tapped cell after the scale has scrolled', () => {
        openChipStrip(createCounterEvent(TARGET_INDEX, 'energy', 20));

        touch.tapPoint(getCellPoint(0, 4));

        expect(board.getSeat(TARGET_INDEX).energy).toBe(21);
    });

    it.each([
        ['poison', { poison: 0 }],
        ['monarch', { isMonarch: false }]
    ])('clears %s on a tap in the second lane', (name, expectedValues) => {
        openChipStrip(createCounterEvent(TARGET_INDEX, name, 4));

        touch.tapPoint(getCellPoint(1, 2));

        expect(board.getSeat(TARGET_INDEX)).toMatchObject(expectedValues);
    });
});
