import { fireEvent, screen } from '@testing-library/react-native';

import { BoosterPack } from '../BoosterPack';
import { createTestApp } from 'test/createTestApp';
import { renderInApp } from 'test/renderInApp';

let app;

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const getJobs = () => app.managers.printQueue.store.getState().jobs;

beforeEach(async () => {
    app = await createTestApp();
    const { catalog, images, printer } = app.managers;
    jest.spyOn(images, 'prefetchImage').mockResolvedValue(null);
    await printer.forgetPrinter();
    await catalog.updateCardData();
    const [set] = await catalog.loadSets();
    renderInApp(<BoosterPack set={set} setCards={await catalog.loadSetCards(set.code)} />, app);
});

it('queues nothing while the pack is only shown', () => {
    expect(getJobs()).toEqual([]);
});

it('queues the pack behind voice requests', () => {
    pressButton('Print 15');

    expect(getJobs().map(({ priority }) => priority)).toEqual(Array(15).fill('batch'));
});

it('does not queue one pack twice', () => {
    pressButton('Print 15');

    pressButton('Queued');

    expect(getJobs()).toHaveLength(15);
});

it('queues other cards for a new pack', () => {
    pressButton('Print 15');

    pressButton('New pack');
    pressButton('Print 15');

    const titles = getJobs().map(({ title }) => title);
    expect(titles.slice(15)).not.toEqual(titles.slice(0, 15));
});
