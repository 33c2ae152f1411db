import { createTestApp } from './createTestApp';
import { createLinePath } from './touchPaths';
import { toBoardPoint } from 'Domain/Gestures/geometry';
import { computeBoardLayout } from 'Domain/Gestures/Layout/boardLayout';

const BOARD_SIZE = { width: 378, height: 751 };

/** Starts a four-seat game on a phone-sized board, and returns functions that send touches to the board manager. */
export async function createTestBoard() {
    const app = await createTestApp();
    const { board, game, navigation } = app.managers;
    const layout = computeBoardLayout(BOARD_SIZE, 4);
    const pointsById = new Map();
    const pageNames = [];
    board.setLayout(layout);
    navigation.attachRouter({ openPage: (name) => pageNames.push(name) });

    function sendTouch(type, id, point = pointsById.get(id)) {
        pointsById.set(id, point);
        board.handleTouches(type, [{ id, x: point.x, y: point.y }], Date.now());
    }

    const touch = {
        pressPoint: (point, id = 0) => sendTouch('down', id, point),
        movePoint: (point, id = 0) => sendTouch('move', id, point),
        releasePoint: (id = 0) => sendTouch('up', id),
        cancelPoint: (id = 0) => sendTouch('cancel', id),
        moveTo: (point, id = 0) =>
            createLinePath(pointsById.get(id), point).forEach((next) => sendTouch('move', id, next)),
        moveBy: ({ x = 0, y = 0 }, id = 0) =>
            touch.moveTo({ x: pointsById.get(id).x + x, y: pointsById.get(id).y + y }, id),
        tapPoint(point, id = 0) {
            touch.pressPoint(point, id);
            touch.releasePoint(id);
        },
        drawPath([startPoint, ...nextPoints]) {
            touch.pressPoint(startPoint);
            nextPoints.forEach((point) => touch.movePoint(point));
            touch.releasePoint();
        }
    };

    /** The offset is from the seat's center, as its player sees it. */
    function getSeatPoint(seatIndex, { x = 0, y = 0 } = {}) {
        const frame = layout.seats[seatIndex];
        return toBoardPoint(frame, { x: frame.width / 2 + x, y: frame.height / 2 + y });
    }

    return {
        ...app,
        layout,
        touch,
        getSeatPoint,
        getSeat: (seatIndex) => game.store.getState().game.seats[seatIndex],
        getLifeTotals: () => game.store.getState().game.seats.map((seat) => seat.life),
        getEventCount: () => game.store.getState().history.cursor,
        getStrips: () => board.store.getState().strips,
        getOpenScreenNames: () => [...pageNames, ...navigation.store.getState().overlays.map(({ name }) => name)]
    };
}
