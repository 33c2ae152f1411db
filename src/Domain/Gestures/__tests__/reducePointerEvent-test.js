import fc from 'fast-check';

import { toBoardPoint } from '../geometry';
import { computeBoardLayout } from '../Layout/boardLayout';
import { computeSeatContentLayout } from '../Layout/seatContentLayout';
import { INITIAL_POINTER_STATE, reducePointerEvent } from '../reducePointerEvent';
import { applyGameEvent } from 'Domain/Game/events';
import { createGame } from 'Domain/Game/game';
import { createCounterEvent, GAME_SETUP } from 'test/gameEvents';

const layout = computeBoardLayout({ width: 378, height: 751 }, GAME_SETUP.playerCount);
const game = applyGameEvent(createGame(GAME_SETUP), createCounterEvent(0, 'poison'));
const [chip] = computeSeatContentLayout(layout.seats[0], game.seats[0]).chips;

const controlPoints = [toBoardPoint(layout.seats[0], chip), layout.seats[0], layout.seats[1], layout.dial];
const coordinateArbitrary = fc.integer({ min: -50, max: 800 });
const inputArbitrary = fc.record({
    type: fc.constantFrom('down', 'move', 'up', 'cancel', 'tick'),
    pointerId: fc.nat(2),
    point: fc.oneof(
        { arbitrary: fc.constantFrom(...controlPoints.map(({ x, y }) => ({ x, y }))), weight: 4 },
        fc.record({ x: coordinateArbitrary, y: coordinateArbitrary })
    ),
    delayMs: fc.constantFrom(0, 300)
});

it('pairs each held strip with one sliding pointer after any input sequence', () => {
    const property = fc.property(fc.array(inputArbitrary, { maxLength: 200, size: 'max' }), (inputs) => {
        let state = INITIAL_POINTER_STATE;
        let time = 0;
        return inputs.every((input) => {
            time += input.delayMs;
            state = reducePointerEvent(state, { ...input, time }, { layout, game, glyphHelpSeatIndex: null });
            const holderIds = state.strips.map(({ pointerId }) => pointerId).filter((id) => id !== null);
            const sliderIds = state.pointers.filter(({ phase }) => phase === 'slide').map(({ id }) => id);
            return holderIds.sort().join() === sliderIds.sort().join();
        });
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
});
