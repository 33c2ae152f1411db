import { createTimeSlicer, mapInSteps, sortInSteps } from '../timeSlicing';
import { createSeededRandom } from 'test/fakes/createSeededRandom';

function createSlicer(signal) {
    const clock = { time: 0, getTime: () => clock.time };
    const yieldTimes = [];
    const eventLoop = { yieldToEvents: async () => yieldTimes.push(clock.time) };
    const createSteps = (stepCount) => mapInSteps(new Array(stepCount), () => clock.time++, 1);
    return { yieldTimes, createSteps, ...createTimeSlicer({ clock, eventLoop }, signal) };
}

it('yields to events after every 8 ms of steps', async () => {
    const { runSteps, createSteps, yieldTimes } = createSlicer();

    await runSteps(createSteps(40));

    expect(yieldTimes).toEqual([8, 16, 24, 32, 40]);
});

it('stops at the next yield once the signal is aborted', async () => {
    const { runSteps, createSteps } = createSlicer(AbortSignal.abort());

    await expect(runSteps(createSteps(40))).rejects.toMatchObject({ code: 'cancelled' });
});

it('sorts as the stable Array.prototype.sort does', async () => {
    const random = createSeededRandom();
    const items = Array.from({ length: 3001 }, (_, index) => ({ index, key: Math.floor(50 * random()) }));
    const compareItems = (first, second) => first.key - second.key;

    expect(await createSlicer().runSteps(sortInSteps(items, compareItems))).toEqual([...items].sort(compareItems));
});
