import { getCenterPoint } from './createTouchScreen';
import { rotateVector, toBoardPoint } from 'Domain/Gestures/geometry';
import { GLYPH_PATHS } from 'Domain/Gestures/Glyphs/glyphPaths';
import { computeBoardLayout } from 'Domain/Gestures/Layout/boardLayout';
import { SLIDE_STEP_DP } from 'Domain/Gestures/Pointers/slide';
import { createArcPath, createLinePath } from 'test/touchPaths';

const GLYPH_SIZE_DP = 100;

export function findSeatPart(app, seatNumber, partName) {
    return app.page.getByTestId(`seat-${seatNumber}-${partName}`);
}

export function readLifeTotals(app) {
    return app.page.getByTestId(/^seat-\d-life$/).allTextContents();
}

/** Returns the Frame of a seat, in page coordinates. */
async function getSeatFrame(app, seatNumber) {
    const boardBox = await app.page.getByTestId('board').boundingBox();
    const playerCount = await app.page.getByTestId(/^seat-\d$/).count();
    const frame = computeBoardLayout(boardBox, playerCount).seats[seatNumber - 1];
    return { ...frame, x: frame.x + boardBox.x, y: frame.y + boardBox.y };
}

/** `half` is 'top' or 'bottom' as the seat's player sees it, or 'center'. */
export async function getSeatPoint(app, seatNumber, half = 'center') {
    const frame = await getSeatFrame(app, seatNumber);
    const heightFraction = { top: 0.35, center: 0.5, bottom: 0.7 }[half];
    return toBoardPoint(frame, { x: frame.width / 2, y: frame.height * heightFraction });
}

export async function tapSeat(app, seatNumber, half) {
    await app.touch.tapPoints([await getSeatPoint(app, seatNumber, half)]);
}

export async function tapTestId(app, testId) {
    await app.touch.tapPoints([await getCenterPoint(app.page.getByTestId(testId))]);
}

/** Sends the moves without a round trip between them, so that a slow machine does not turn a drag into a rest. */
function moveAlongPath(app, points) {
    return Promise.all(points.map((point) => app.touch.movePoints([point])));
}

/** Leaves the finger down at the end of the path. Each point arrives as a separate event. */
export async function pressPath(app, [startPoint, secondPoint, ...nextPoints]) {
    await Promise.all([app.touch.pressPoints([startPoint]), app.touch.movePoints([secondPoint])]);
    for (const point of nextPoints) await app.touch.movePoints([point]);
}

/** Drags from one seat to another and leaves the finger down. Resolves with the finger's position. */
export async function pressDrag(app, sourceNumber, targetNumber) {
    const [startPoint, ...path] = createLinePath(
        await getSeatPoint(app, sourceNumber),
        await getSeatPoint(app, targetNumber)
    );
    await Promise.all([app.touch.pressPoints([startPoint]), moveAlongPath(app, path)]);
    return path[path.length - 1];
}

/** Drags, waits for the strip and slides to `amount` in the partner's lane, all in one touch that stays down. */
export async function selectDamage(app, { sourceNumber, targetNumber, amount, partner = 'A' }) {
    const { rotation } = await getSeatFrame(app, targetNumber);
    const restPoint = await pressDrag(app, sourceNumber, targetNumber);
    await app.page.getByTestId('strip').waitFor();
    const travel = rotateVector({ x: amount * SLIDE_STEP_DP, y: partner === 'B' ? 55 : 0 }, rotation);
    await moveAlongPath(app, createLinePath(restPoint, { x: restPoint.x + travel.x, y: restPoint.y + travel.y }));
}

export async function dealDamage(app, damage) {
    await selectDamage(app, damage);
    await app.touch.releasePoints();
}

export async function createGlyphPath(app, seatNumber, glyph) {
    const frame = await getSeatFrame(app, seatNumber);
    const glyphFrame = { ...frame, width: GLYPH_SIZE_DP, height: GLYPH_SIZE_DP };
    return GLYPH_PATHS[glyph].map((point) => toBoardPoint(glyphFrame, point));
}

export async function drawGlyph(app, seatNumber, glyph) {
    await pressPath(app, await createGlyphPath(app, seatNumber, glyph));
    await app.touch.releasePoints();
}

/** Angles are in degrees, clockwise from the x axis. */
export async function createDialPath(app, startDegrees, sweepDegrees) {
    const dial = app.page.getByTestId('dial');
    const radius = (await dial.boundingBox()).width * 0.4;
    return createArcPath({ ...(await getCenterPoint(dial)), radius }, startDegrees, sweepDegrees);
}

export async function turnDial(app, sweepDegrees, startDegrees = -90) {
    await app.touch.drawPath(await createDialPath(app, startDegrees, sweepDegrees));
}

export async function tapDial(app) {
    const [ringPoint] = await createDialPath(app, -90, 10);
    await app.touch.tapPoints([ringPoint]);
}

/**
 * Gives the touches of `sendTouches` one timestamp, as a phone's UI thread does. The browser renders between
 * the fingers of one touch event, which on a busy machine spreads them past the multi-finger window.
 */
export async function sendSimultaneousTouches({ page }, sendTouches) {
    const readSystemTime = await page.evaluateHandle(() => {
        const { now } = Date;
        const frozenTime = now();
        Date.now = () => frozenTime;
        return now;
    });
    await sendTouches();
    await readSystemTime.evaluate((now) => {
        Date.now = now;
    });
}

export async function swipeBoard(app, fingerCount) {
    const { x, y } = await app.page.getByTestId('board').boundingBox();
    const points = Array.from({ length: fingerCount }, (_, index) => ({ x: x + 70, y: y + 80 + index * 50 }));
    const shiftPoints = (offset) => points.map((point) => ({ ...point, x: point.x + offset }));
    await sendSimultaneousTouches(app, async () => {
        await app.touch.pressPoints(points);
        for (const offset of [40, 160]) await app.touch.movePoints(shiftPoints(offset));
    });
    await app.touch.preventFling();
    await app.touch.releasePoints();
}

/** Sets up a game state directly, without touches. */
export function dispatchGameEvents(app, events) {
    return app.page.evaluate((values) => values.forEach(window.preview.managers.game.dispatchEvent), events);
}

export function waitForSavedGame(app) {
    return app.page.evaluate(() => window.preview.managers.userStorage.flushDocuments());
}
