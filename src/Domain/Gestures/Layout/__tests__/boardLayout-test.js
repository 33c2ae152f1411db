import { getAngleDifference, getDirection, intersectsCircle, rotateSize } from '../../geometry';
import { computeBoardLayout, SEAT_GAP_DP } from '../boardLayout';
import { computeSeatContentLayout } from '../seatContentLayout';
import previewDevices from 'dev/public/devices.json';
import { applyGameEvent } from 'Domain/Game/events';
import { createGame, createSeat, getMaxPlayerCount, PLAYER_COUNTS } from 'Domain/Game/game';
import { listActiveStats } from 'Domain/Game/stats';
import { createDamageEvent, GAME_SETUP, listEveryStatEvent } from 'test/gameEvents';

const ROUNDING_TOLERANCE_DP = 0.01;
const FIRST_RUN_BAR_HEIGHT_DP = 48;
const devices = {
    ...previewDevices,
    smallPhoneOnFirstRun: { ...previewDevices.smallPhone, insetBottom: FIRST_RUN_BAR_HEIGHT_DP }
};
const LIFE_TOTALS = [40, -12, 1000];
const LAYOUT_CASES = Object.keys(devices).flatMap((device) =>
    PLAYER_COUNTS.filter((count) => count <= getMaxPlayerCount(device.startsWith('tablet'))).map((count) => [
        device,
        count
    ])
);

function computeDeviceLayout(device, playerCount) {
    const { width, height, insetTop, insetBottom } = devices[device];
    const size = { width: width - 2 * SEAT_GAP_DP, height: height - insetTop - insetBottom - 2 * SEAT_GAP_DP };
    return computeBoardLayout(size, playerCount);
}

function hasOverlap(first, second) {
    return (
        Math.abs(first.x - second.x) < (first.width + second.width) / 2 - ROUNDING_TOLERANCE_DP &&
        Math.abs(first.y - second.y) < (first.height + second.height) / 2 - ROUNDING_TOLERANCE_DP
    );
}

function isClipped(box, { width, height }) {
    return (
        Math.abs(box.x - width / 2) > (width - box.width) / 2 + ROUNDING_TOLERANCE_DP ||
        Math.abs(box.y - height / 2) > (height - box.height) / 2 + ROUNDING_TOLERANCE_DP
    );
}

function createSeatAfter(events) {
    return events.reduce(applyGameEvent, createGame(GAME_SETUP)).seats[0];
}

/** Returns a seat for every chip count and each of LIFE_TOTALS. */
function listSeatStates(playerCount) {
    const events = listEveryStatEvent(0, playerCount);
    const seats = Array.from({ length: events.length + 1 }, (_, count) => createSeatAfter(events.slice(0, count)));
    return seats.flatMap((seat) => LIFE_TOTALS.map((life) => ({ ...seat, life })));
}

function listCollisions(seatLayout, seat) {
    const { seatNumber, life, delta, plusSign, caption, overflow, chips } = computeSeatContentLayout(seatLayout, seat);
    const namedBoxes = Object.entries({ seatNumber, life, delta, plusSign, caption, overflow, ...chips }).filter(
        ([, box]) => box
    );
    const isReplaced = (name, otherName) => name === 'delta' && otherName === 'plusSign' && delta.isAboveLife;
    return namedBoxes.flatMap(([name, box], index) =>
        [
            ...namedBoxes
                .slice(index + 1)
                .map(([otherName, otherBox]) => hasOverlap(box, otherBox) && !isReplaced(name, otherName) && otherName),
            intersectsCircle(box, seatLayout.dial) && 'dial',
            isClipped(box, seatLayout) && 'edge'
        ]
            .filter(Boolean)
            .map(
                (otherName) =>
                    `seat ${seatLayout.seatIndex}, life ${seat.life}, ${chips.length} chips: ${name} and ${otherName}`
            )
    );
}

describe.each(LAYOUT_CASES)('%s with %d seats', (device, playerCount) => {
    const layout = computeDeviceLayout(device, playerCount);

    it('numbers the seats clockwise', () => {
        const directions = layout.seats.map((seat) => getDirection(layout.dial, seat));
        const angles = directions.map((direction) => (getAngleDifference(directions[0], direction) + 360) % 360);

        expect(angles).toEqual([...new Set(angles)].sort((first, second) => first - second));
    });

    it('keeps every strip on the board', () => {
        const stripBoxes = layout.seats.map(({ strip }) => ({ ...strip, ...rotateSize(strip, strip.rotation) }));

        expect(stripBoxes.filter((box) => isClipped(box, layout))).toEqual([]);
    });

    it('has no overlapping or clipped seat content at any chip count', () => {
        const seats = listSeatStates(playerCount);

        expect(layout.seats.flatMap((seatLayout) => seats.flatMap((seat) => listCollisions(seatLayout, seat)))).toEqual(
            []
        );
    });
});

it.each(Object.keys(devices))("sizes four players' digits to half of the seat's short side on %s", (device) => {
    const [seatLayout] = computeDeviceLayout(device, 4).seats;

    const { life } = computeSeatContentLayout(seatLayout, createSeat(40));

    expect(life.height).toBeGreaterThanOrEqual(Math.min(seatLayout.width, seatLayout.height) / 2);
});

describe('a seat with more stats than chips', () => {
    const seatLayout = computeDeviceLayout('smallPhone', 6).seats[1];
    const seat = createSeatAfter([
        ...listEveryStatEvent(0, 6),
        createDamageEvent({ seatIndex: 0, sourceIndex: 5, partner: 'B', amount: 14 })
    ]);
    const { chips, overflow } = computeSeatContentLayout(seatLayout, seat);

    it('counts the hidden stats', () => {
        expect(chips.length + overflow.hiddenCount).toBe(listActiveStats(seat).length);
    });

    it('keeps the stat that is nearest to lethal visible', () => {
        expect(chips.map((chip) => chip.value)).toContain(20);
    });
});
