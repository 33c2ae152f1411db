import { getMaxPlayerCount, PLAYER_COUNTS } from 'Domain/Game/game';
import * as board from 'test/e2e/driver/board';
import { getCenterPoint } from 'test/e2e/driver/createTouchScreen';
import { skipOnboarding } from 'test/e2e/driver/onboarding';
import {
    createCounterEvent,
    createDamageEvent,
    createLifeEvent,
    createPlayerCountEvent,
    listEveryStatEvent
} from 'test/gameEvents';

const MID_GAME_EVENTS = [
    createCounterEvent(0, 'monarch'),
    createCounterEvent(0, 'energy', 4),
    createDamageEvent({ seatIndex: 0, sourceIndex: 1, amount: 6 }),
    createDamageEvent({ seatIndex: 1, sourceIndex: 0, amount: 7 }),
    createCounterEvent(1, 'poison', 3),
    createDamageEvent({ seatIndex: 3, sourceIndex: 1, amount: 7 }),
    createDamageEvent({ seatIndex: 3, sourceIndex: 1, partner: 'B', amount: 21 })
];
const CROWDED_LIFE_TOTALS = [1000, 27, -12, 9, 108, 33, 66, 18];

/** Applies `events` and waits until their running deltas and captions have expired. */
async function prepareGame(app, events) {
    await board.dispatchGameEvents(app, events);
    await app.page
        .getByTestId(/-(caption|delta)$/)
        .first()
        .waitFor({ state: 'detached' });
}

function listPlayerCounts({ device }) {
    return PLAYER_COUNTS.filter((playerCount) => playerCount <= getMaxPlayerCount(device.startsWith('tablet')));
}

/** Every third seat gets only three chips. */
function listCrowdedSeatEvents(seatIndex, playerCount) {
    const events = listEveryStatEvent(seatIndex, playerCount).slice(0, seatIndex % 3 === 2 ? 3 : undefined);
    const damageEvents = events.filter(({ kind }) => kind === 'changeCommanderDamage');
    const life = damageEvents.reduce((total, { payload }) => total - payload.amount, 40);
    return [...events, createLifeEvent(seatIndex, CROWDED_LIFE_TOTALS[seatIndex] - life)];
}

export default {
    async empty(app, captureScreenshot) {
        for (const playerCount of listPlayerCounts(app)) {
            await board.dispatchGameEvents(app, [createPlayerCountEvent(playerCount)]);
            await captureScreenshot(`${playerCount}-seats`);
        }
    },

    async crowded(app, captureScreenshot) {
        await skipOnboarding(app);
        for (const playerCount of listPlayerCounts(app)) {
            const setup = { playerCount, startingLife: 40 };
            await app.page.evaluate((options) => window.preview.managers.game.startGame(options), setup);
            const seatEvents = Array.from({ length: playerCount }, (_, index) =>
                listCrowdedSeatEvents(index, playerCount)
            );
            await prepareGame(app, seatEvents.flat());
            await board.dispatchGameEvents(app, [createLifeEvent(1, -10)]);
            await captureScreenshot(`${playerCount}-seats`);
        }
    },

    async play(app, captureScreenshot) {
        await skipOnboarding(app);
        await prepareGame(app, MID_GAME_EVENTS);
        await board.dispatchGameEvents(app, [createLifeEvent(1, -3)]);
        await captureScreenshot('chips');

        await board.selectDamage(app, { sourceNumber: 1, targetNumber: 3, amount: 5 });
        await captureScreenshot('damage-strip');
        await app.touch.releasePoints();

        await board.tapTestId(app, 'seat-2-poison');
        await captureScreenshot('counter-strip');
        await board.tapTestId(app, 'strip-amount-4');

        await board.pressPath(app, await board.createDialPath(app, -90, -120));
        await captureScreenshot('undo');
        await app.touch.releasePoints();

        await app.page.evaluate(() => window.preview.adapters.permissions.setPermission('microphone', 'granted'));
        await app.touch.pressPoints([await getCenterPoint(app.page.getByTestId('microphone'))]);
        await captureScreenshot('listening');
    },

    async strokes(app, captureScreenshot) {
        await board.pressPath(app, await board.createGlyphPath(app, 3, 'energy'));
        await captureScreenshot('glyph-trail');
        await app.touch.releasePoints();

        const { x, y } = await board.getSeatPoint(app, 1);
        await board.pressPath(app, [
            { x, y: y - 50 },
            { x, y: y + 50 }
        ]);
        await app.touch.releasePoints();
        await captureScreenshot('glyph-help');

        // The finger ends over the center bar, where a drag has no target to lock.
        const targetPoint = await board.pressDrag(app, 1, 2);
        await app.touch.movePoints([{ ...targetPoint, y: (await getCenterPoint(app.page.getByTestId('dial'))).y }]);
        await captureScreenshot('damage-arrow');
        await app.touch.cancelPoints();

        await board.dispatchGameEvents(app, [createPlayerCountEvent(6)]);
        await board.selectDamage(app, { sourceNumber: 1, targetNumber: 3, amount: 3, partner: 'B' });
        await captureScreenshot('small-seat-strip');
        await app.touch.releasePoints();

        await board.dispatchGameEvents(app, [createPlayerCountEvent(5), ...MID_GAME_EVENTS]);
        await board.selectDamage(app, { sourceNumber: 3, targetNumber: 1, amount: 3 });
        await captureScreenshot('strip-over-bar');
    },

    async overlays(app, captureScreenshot) {
        await board.tapDial(app);
        await captureScreenshot('history-empty');

        await board.dispatchGameEvents(app, MID_GAME_EVENTS);
        await app.tapButton('Undo');
        await captureScreenshot('history');
        await app.tapButton('Close');

        await board.tapTestId(app, 'seat-1-number');
        await captureScreenshot('seat-detail');
        await app.tapButton('Done');

        await board.swipeBoard(app, 3);
        await captureScreenshot('new-game');
        await app.tapButton('New game');
        await captureScreenshot('first-player');
    }
};
