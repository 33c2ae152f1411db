import fc from 'fast-check';

import { applyGameEvent } from 'Domain/Game/events';
import { COUNTERS, PARTNERS, PLAYER_COUNTS } from 'Domain/Game/game';
import { createTestApp } from 'test/createTestApp';
import { createFakeFileSystem } from 'test/fakes/createFakeFileSystem';
import { createCounterEvent, createDamageEvent, createLifeEvent, createPlayerCountEvent } from 'test/gameEvents';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

const seatIndexArbitrary = fc.nat(7);
const amountArbitrary = fc.integer({ min: -12, max: 25 });
const eventArbitrary = fc.oneof(
    fc.tuple(seatIndexArbitrary, amountArbitrary).map((values) => createLifeEvent(...values)),
    fc
        .tuple(seatIndexArbitrary, fc.constantFrom(...COUNTERS, 'monarch', 'blessing'), amountArbitrary)
        .map((values) => createCounterEvent(...values)),
    fc
        .record({
            seatIndex: seatIndexArbitrary,
            sourceIndex: seatIndexArbitrary,
            partner: fc.constantFrom(...PARTNERS),
            amount: amountArbitrary
        })
        .map(createDamageEvent),
    fc.constantFrom(...PLAYER_COUNTS).map(createPlayerCountEvent)
);

/** A step is a game event, 'undo', 'redo' or one of `extraSteps`. */
function createStepsArbitrary(...extraSteps) {
    return fc.array(fc.oneof(eventArbitrary, fc.constantFrom('undo', 'redo', ...extraSteps)), {
        maxLength: 60,
        size: 'max'
    });
}

const getHistory = (app) => app.managers.game.store.getState().history;
const flushLog = (app) => app.managers.userStorage.flushDocuments();

async function createAppWithGame() {
    const app = await createTestApp();
    app.managers.game.startGame({ playerCount: 6, startingLife: 40 });
    await flushLog(app);
    return app;
}

function restartApp({ fileSystem }) {
    return createTestApp({ fileSystem: createFakeFileSystem({ entries: new Map(fileSystem.entries) }) });
}

function runStep({ managers: { game } }, step) {
    if (step === 'undo') game.undoEvent();
    else if (step === 'redo') game.redoEvent();
    else if (step === 'newGame') game.startGame({ playerCount: 5, startingLife: 30 });
    else game.dispatchEvent(step);
}

/** The reference model: a plain event list and a cursor, replayed from the start at every step. */
function replaySteps(initialGame, steps) {
    let events = [];
    let cursor = 0;
    const replayEvents = () => events.slice(0, cursor).reduce(applyGameEvent, initialGame);
    for (const step of steps) {
        const game = replayEvents();
        if (step === 'undo') cursor = Math.max(0, cursor - 1);
        else if (step === 'redo') cursor = Math.min(events.length, cursor + 1);
        else if (applyGameEvent(game, step) !== game) events = [...events.slice(0, cursor++), step];
    }
    return { game: replayEvents(), cursor };
}

it('equals a replay of the applied events after any sequence of actions, undo, redo and reload', async () => {
    const property = fc.asyncProperty(createStepsArbitrary('reload'), async (steps) => {
        let app = await createAppWithGame();
        const expected = replaySteps(
            getHistory(app).game,
            steps.filter((step) => step !== 'reload')
        );

        for (const step of steps) {
            if (step === 'reload') {
                await flushLog(app);
                app = await restartApp(app);
            } else {
                runStep(app, step);
            }
        }

        const { game, cursor } = getHistory(app);
        expect({ game, cursor }).toEqual(expected);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
});

it('restores the state before or after the interrupted step when the process is killed in any write', async () => {
    const property = fc.asyncProperty(createStepsArbitrary('newGame'), fc.nat(25), async (steps, mutationCount) => {
        const app = await createAppWithGame();
        const { faults, getMutationCount } = app.fileSystem;
        faults.mutationLimit = getMutationCount() + mutationCount;

        let previousHistory = getHistory(app);
        for (const step of steps) {
            if (getMutationCount() > faults.mutationLimit) break;
            previousHistory = getHistory(app);
            runStep(app, step);
            await flushLog(app);
        }

        expect([previousHistory, getHistory(app)]).toContainEqual(getHistory(await restartApp(app)));
    });
    await fc.assert(property, PROPERTY_OPTIONS);
});

it('loses no action when the disk is full during any steps and has space afterwards', async () => {
    const property = fc.asyncProperty(createStepsArbitrary('newGame', 'toggleDiskFull'), async (steps) => {
        const app = await createAppWithGame();
        const { faults } = app.fileSystem;

        for (const step of steps) {
            if (step === 'toggleDiskFull') faults.isDiskFull = !faults.isDiskFull;
            else runStep(app, step);
            await flushLog(app);
        }
        faults.isDiskFull = false;
        await flushLog(app);

        expect(getHistory(await restartApp(app))).toEqual(getHistory(app));
    });
    await fc.assert(property, PROPERTY_OPTIONS);
});
