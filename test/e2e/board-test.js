import { expectHidden, expectText, expectVisible, openApp, waitForAssertion } from './driver';
import * as board from './driver/board';
import { createLifeEvent } from 'test/gameEvents';

/** Longer than the delay before a hold repeats. */
const HOLD_TIMEOUT_MS = 900;

let app;

beforeEach(async () => {
    app = await openApp();
});

const findSeatPart = (seatNumber, partName) => board.findSeatPart(app, seatNumber, partName);
const listTopHalfPoints = () =>
    Promise.all([1, 2, 3, 4].map((seatNumber) => board.getSeatPoint(app, seatNumber, 'top')));

function expectLifeTotals(expectedTotals) {
    return waitForAssertion(async () => expect(await board.readLifeTotals(app)).toEqual(expectedTotals.map(String)));
}

function expectChipValue(seatNumber, chipName, expectedValue) {
    return expectText(findSeatPart(seatNumber, chipName).getByText(/^\d+$/).last(), String(expectedValue));
}

it('acceptance 1: a drag from seat 1 to seat 3 deals 5 commander damage in one touch', async () => {
    await board.dealDamage(app, { sourceNumber: 1, targetNumber: 3, amount: 5 });

    await expectLifeTotals([40, 40, 35, 40]);
    await expectChipValue(3, 'damage-1A', 5);
});

it('acceptance 2: 21 damage from partner B flags a defeat and leaves partner A unchanged', async () => {
    await board.dealDamage(app, { sourceNumber: 2, targetNumber: 4, amount: 3 });

    // A longer slide ends at the board's edge, where the amount keeps counting until the release.
    for (const amount of [7, 7, 7]) {
        await board.dealDamage(app, { sourceNumber: 2, targetNumber: 4, amount, partner: 'B' });
    }

    await expectText(findSeatPart(4, 'defeat'), '21 commander damage');
    await expectChipValue(4, 'damage-2B', 21);
    await expectChipValue(4, 'damage-2A', 3);
});

it('acceptance 3: the monarch glyph moves the monarch from seat 1 to seat 2', async () => {
    await board.drawGlyph(app, 1, 'monarch');
    await expectVisible(findSeatPart(1, 'monarch'));

    await board.drawGlyph(app, 2, 'monarch');

    await expectVisible(findSeatPart(2, 'monarch'));
    await expectHidden(findSeatPart(1, 'monarch'));
});

it('acceptance 4: the dial undoes two changes in 120° and redoes one in 60°', async () => {
    for (const seatNumber of [1, 2, 3]) await board.tapSeat(app, seatNumber, 'bottom');
    await expectLifeTotals([39, 39, 39, 40]);

    await board.turnDial(app, -120);
    await expectLifeTotals([39, 40, 40, 40]);

    await board.turnDial(app, 60);
    await expectLifeTotals([39, 39, 40, 40]);
});

it('makes four changes and opens nothing on four simultaneous taps', async () => {
    await app.touch.tapPoints(await listTopHalfPoints());
    await app.page.waitForTimeout(HOLD_TIMEOUT_MS);

    await expectLifeTotals([41, 41, 41, 41]);
    await expectVisible(app.page.getByRole('button', { name: 'Guide', exact: true }));
});

it('counts one player’s tap during another player’s drag', async () => {
    const tapPoint = await board.getSeatPoint(app, 2, 'bottom');
    await board.selectDamage(app, { sourceNumber: 1, targetNumber: 3, amount: 4 });

    await Promise.all([app.touch.pressPoints([tapPoint], 1), app.touch.releasePoints([1])]);
    await expectLifeTotals([40, 39, 40, 40]);
    await app.touch.releasePoints();

    await expectLifeTotals([40, 39, 36, 40]);
});

it('changes nothing when a touch is cancelled', async () => {
    await board.selectDamage(app, { sourceNumber: 1, targetNumber: 3, amount: 4 });
    await expectText(app.page.getByTestId('strip-life'), '36');

    await app.touch.cancelPoints();

    await expectHidden(app.page.getByTestId('strip'));
    await expectLifeTotals([40, 40, 40, 40]);
});

it('flags no defeat at 20 commander damage', async () => {
    await board.dealDamage(app, { sourceNumber: 1, targetNumber: 3, amount: 20 });

    await expectChipValue(3, 'damage-1A', 20);
    await expectHidden(findSeatPart(3, 'defeat'));
});

it('flags no defeat at 11 and 10 damage from two partners', async () => {
    await board.dealDamage(app, { sourceNumber: 1, targetNumber: 3, amount: 11 });
    await board.dealDamage(app, { sourceNumber: 1, targetNumber: 3, amount: 10, partner: 'B' });

    await expectLifeTotals([40, 40, 19, 40]);
    await expectHidden(findSeatPart(3, 'defeat'));
});

it('reverts commander damage and life in one undo step', async () => {
    await board.dealDamage(app, { sourceNumber: 1, targetNumber: 3, amount: 5 });
    await expectLifeTotals([40, 40, 35, 40]);

    await board.turnDial(app, -60);

    await expectLifeTotals([40, 40, 40, 40]);
    await expectHidden(findSeatPart(3, 'damage-1A'));
});

it('ends a hold when the app goes to the background', async () => {
    await app.touch.pressPoints([await board.getSeatPoint(app, 1, 'top')]);
    await expectVisible(findSeatPart(1, 'delta'));

    const backgroundLife = await app.page.evaluate(() => {
        window.preview.adapters.appState.changeState('background');
        return window.preview.managers.game.store.getState().game.seats[0].life;
    });
    await app.page.waitForTimeout(HOLD_TIMEOUT_MS);
    await app.touch.releasePoints();

    await expectLifeTotals([backgroundLife, 40, 40, 40]);
});

it('counts dial steps in both directions across the ±180° seam', async () => {
    await board.dispatchGameEvents(app, Array(8).fill(createLifeEvent(0, -1)));

    await board.turnDial(app, -180, -100);
    await expectLifeTotals([35, 40, 40, 40]);

    await board.turnDial(app, 60, 150);
    await expectLifeTotals([34, 40, 40, 40]);
});

it('restores the board and its undo position after a restart', async () => {
    await board.dispatchGameEvents(app, [createLifeEvent(0, -3), createLifeEvent(1, -4)]);
    await board.turnDial(app, -60);
    await board.waitForSavedGame(app);

    await app.restartApp();
    await expectLifeTotals([37, 40, 40, 40]);
    await board.turnDial(app, 60);

    await expectLifeTotals([37, 36, 40, 40]);
});

it('starts a new game from a three-finger swipe', async () => {
    await board.swipeBoard(app, 3);
    await app.page.getByRole('radio', { name: '3', exact: true }).tap();
    await app.page.getByRole('radio', { name: '20', exact: true }).tap();

    await app.tapButton('New game');

    await expectLifeTotals([20, 20, 20]);
});

it('edits a counter in the seat detail', async () => {
    await board.tapTestId(app, 'seat-2-number');

    await app.tapButton('Increase Commander tax');
    await app.tapButton('Done');

    await expectChipValue(2, 'taxA', 2);
});

it('opens Settings on a two-finger swipe, and takes touches again afterwards', async () => {
    await board.swipeBoard(app, 2);
    await expectVisible(app.page.getByRole('heading', { name: 'Settings' }));

    await app.tapButton('Back');
    await board.tapSeat(app, 1, 'top');

    await expectLifeTotals([41, 40, 40, 40]);
});

it('opens the token index on a four-finger hold', async () => {
    const points = await listTopHalfPoints();

    await board.sendSimultaneousTouches(app, () => app.touch.pressPoints(points));

    await expectVisible(app.page.getByRole('heading', { name: /^Token/ }));
});
