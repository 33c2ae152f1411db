import { act, fireEvent, screen } from '@testing-library/react-native';

import { Queue } from '../index';
import { OverlayHost } from 'Interface/Shell/OverlayHost';
import { createTestApp } from 'test/createTestApp';
import { createPrintFace } from 'test/printFixtures';
import { renderInApp } from 'test/renderInApp';

const createRequest = (title) => ({ title, content: { type: 'header', title, subtitle: '' } });

/** Renders the page with the queue paused. Returns a function that reads the titles of the unprinted jobs. */
async function renderQueue(jobRequests = ['Alpha', 'Beta', 'Gamma', 'Delta'].map(createRequest)) {
    const app = await createTestApp();
    const { printQueue } = app.managers;
    printQueue.pauseQueue();
    printQueue.enqueueJobs(jobRequests);
    renderInApp(
        <>
            <Queue />
            <OverlayHost />
        </>,
        app
    );
    return () => printQueue.store.getState().jobs.map(({ title }) => title);
}

const pressButton = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

it.each([
    ['moveFirst', ['Gamma', 'Alpha', 'Beta', 'Delta']],
    ['moveUp', ['Alpha', 'Gamma', 'Beta', 'Delta']],
    ['moveDown', ['Alpha', 'Beta', 'Delta', 'Gamma']],
    ['remove', ['Alpha', 'Beta', 'Delta']]
])('performs the accessibility action %s', async (actionName, expectedTitles) => {
    const getTitles = await renderQueue();

    fireEvent(screen.getByText('Gamma'), 'accessibilityAction', { nativeEvent: { actionName } });

    expect(getTitles()).toEqual(expectedTitles);
});

it('moves a tapped job to the front without a drag', async () => {
    const getTitles = await renderQueue();

    fireEvent.press(screen.getByText('Delta'));
    await pressButton('Print next');

    expect(getTitles()[0]).toBe('Delta');
});

it('removes a job with its button', async () => {
    const getTitles = await renderQueue();

    await pressButton('Remove Beta');

    expect(getTitles()).toEqual(['Alpha', 'Gamma', 'Delta']);
});

it.each([
    ['Clear', 0],
    ['Cancel', 4]
])('answering the clear confirmation with %s leaves %i jobs', async (answer, expectedCount) => {
    const getTitles = await renderQueue();

    await pressButton('Clear queue');
    await pressButton(answer);

    expect(getTitles()).toHaveLength(expectedCount);
});

it('renders only the first rows of 3,600 jobs', async () => {
    await renderQueue(Array(3600).fill(createRequest('Card')));

    expect(screen.getByTestId('remaining-count')).toHaveTextContent('3600');
    expect(screen.getAllByTestId('job-row').length).toBeLessThan(30);
});

it('shows only the title of a secret job', async () => {
    const content = { type: 'identity', face: createPrintFace({ name: 'Traitor' }), flapLabel: 'Seat 2' };

    await renderQueue([{ title: 'Secret role, seat 2', thumbnail: 'traitor.png', content, isSecret: true }]);

    expect(screen.getByTestId('job-row')).toHaveTextContent('Secret role, seat 2Queued');
    expect(screen.queryByTestId('card-image', { includeHiddenElements: true })).toBeNull();
});
