import { act, fireEvent, screen } from '@testing-library/react-native';

import { PrintProgress } from '../index';
import { renderInApp } from 'test/renderInApp';
import { startScriptedQueue } from 'test/startScriptedQueue';

function renderProgress(queue, requestId) {
    const managers = { ...queue.managers, printer: queue.printer, printQueue: queue };
    renderInApp(<PrintProgress requestId={requestId} />, { adapters: queue.adapters, managers });
}

async function renderRequest(options) {
    const queue = await startScriptedQueue(options);
    renderProgress(queue, await queue.enqueueTitles(['A', 'B', 'C']));
    return queue;
}

it.each([
    [1, 'Printing 2 of 3'],
    [3, 'All 3 printed']
])('after %i printed jobs shows "%s"', async (printedCount, expectedText) => {
    const queue = await renderRequest();

    await act(() => queue.confirmPrints(printedCount));

    expect(screen.getByText(expectedText)).toBeVisible();
});

it('names the cause of a failure', async () => {
    const queue = await renderRequest();

    await act(() => queue.failPrint('paperOut'));

    expect(screen.getByText('The printer is out of paper')).toBeVisible();
});

it('links to Settings without a printer', async () => {
    const queue = await renderRequest({ pairedPrinter: null });
    const router = { openPage: jest.fn() };
    queue.managers.navigation.attachRouter(router);

    fireEvent.press(screen.getByText('Open Settings'));

    expect(router.openPage).toHaveBeenCalledWith('Settings', undefined);
});

it('says when a job prints as text', async () => {
    const queue = await startScriptedQueue();
    queue.prints.renderContent.mockResolvedValueOnce({ rasters: [], isTextFallback: true });

    renderProgress(queue, await queue.enqueueTitles(['A']));

    expect(screen.getByText('Text only: the art is not downloaded')).toBeVisible();
});
