import { setImmediate as flushPromises } from 'node:timers/promises';

import { MAX_DONE_JOB_COUNT } from 'Domain/Printing/Queue/transitions';
import { PAIRED_PRINTER, startScriptedQueue } from 'test/startScriptedQueue';

const PHOTO_PATH = 'user/copy.jpg';
const PHOTO_REQUEST = { title: 'Copy', content: { type: 'photo', path: PHOTO_PATH } };

async function startPrinting(titles, options) {
    const queue = await startScriptedQueue();
    const requestId = await queue.enqueueTitles(titles, options);
    return { ...queue, requestId };
}

const createTitles = (count) => Array.from({ length: count }, (_, index) => `Card ${index}`);
const getStatuses = (queue) => queue.getState().jobs.map(({ status }) => status);

describe('printing', () => {
    it('sends one job at a time', async () => {
        const queue = await startPrinting(['A', 'B']);

        await queue.endTransmission();

        expect(queue.getSentTitles()).toEqual(['A']);
        expect(getStatuses(queue)).toEqual(['printing', 'queued']);
    });

    it('marks a job done on the confirmation of the printer', async () => {
        const queue = await startPrinting(['A']);

        await queue.confirmPrints();

        expect(queue.getState()).toMatchObject({ jobs: [], doneJobs: [{ title: 'A', status: 'done' }] });
    });

    it('prints an immediate request before the rest of a batch', async () => {
        const queue = await startPrinting(['A', 'B'], { priority: 'batch' });
        await queue.endTransmission();

        await queue.enqueueTitles(['Treasure']);
        await queue.confirmPrints(2);

        expect(queue.getSentTitles()).toEqual(['A', 'Treasure', 'B']);
    });

    it('keeps jobs queued without a printer', async () => {
        const queue = await startScriptedQueue({ pairedPrinter: null });

        await queue.enqueueTitles(['A']);

        expect(queue.getState()).toMatchObject({ isPaused: false, jobs: [{ status: 'queued' }] });
    });

    it('starts when a printer is paired', async () => {
        const queue = await startScriptedQueue({ pairedPrinter: null });
        await queue.enqueueTitles(['A']);

        queue.printer.store.setState({ printer: PAIRED_PRINTER });
        await flushPromises();

        expect(queue.getSentTitles()).toEqual(['A']);
    });

    it('holds the wake lock until the last job is done', async () => {
        const queue = await startPrinting(['A', 'B']);

        await queue.confirmPrints();
        expect(queue.adapters.screen.isKeptAwake).toBe(true);

        await queue.confirmPrints();
        expect(queue.adapters.screen.isKeptAwake).toBe(false);
    });

    it('releases the connection once, after the last job', async () => {
        const queue = await startPrinting(['A', 'B', 'C']);

        await queue.confirmPrints(3);

        expect(queue.printer.releaseConnection).toHaveBeenCalledTimes(1);
    });

    it('cancels only the unprinted jobs of one request', async () => {
        const queue = await startPrinting(['A', 'B']);
        await queue.enqueueTitles(['C']);

        queue.cancelRequest(queue.requestId);
        await queue.confirmPrints(2);

        expect(queue.getSentTitles()).toEqual(['A', 'C']);
    });
});

describe('rendering', () => {
    it('renders nothing while a job is being transmitted', async () => {
        const queue = await startPrinting(['A', 'B']);

        expect(queue.getRenderedTitles()).toEqual(['A']);
    });

    it('renders the next job while the current one awaits its confirmation', async () => {
        const queue = await startPrinting(['A', 'B', 'C']);

        await queue.endTransmission();

        expect(queue.getRenderedTitles()).toEqual(['A', 'B']);
    });

    it('renders the next job again after a print setting changes', async () => {
        const queue = await startPrinting(['A', 'B']);
        await queue.endTransmission();

        queue.managers.settings.updateSettings({ ditherStrength: 'high' });

        expect(queue.getRenderedTitles()).toEqual(['A', 'B', 'B']);
    });

    it('does not wait for the render of a cancelled job', async () => {
        const queue = await startScriptedQueue();
        queue.prints.renderContent.mockReturnValueOnce(new Promise(() => {}));
        const requestId = await queue.enqueueTitles(['A']);
        await queue.enqueueTitles(['B']);

        queue.cancelRequest(requestId);
        await flushPromises();

        expect(queue.getSentTitles()).toEqual(['B']);
    });

    it('pauses when a job cannot be rendered', async () => {
        const queue = await startScriptedQueue();
        queue.prints.renderContent.mockRejectedValueOnce(new Error('Unknown card'));

        await queue.enqueueTitles(['A']);

        expect(queue.getState()).toMatchObject({ isPaused: true, errorCode: 'renderFailed' });
    });
});

describe('prefetching', () => {
    it('requests the image of each waiting job once', async () => {
        const queue = await startPrinting(['A', 'B', 'C']);

        await queue.endTransmission();
        await queue.confirmPrints();
        await queue.endTransmission();

        expect(queue.prints.prefetchContent.mock.calls.map(([{ title }]) => title)).toEqual(['B', 'C']);
    });

    it('marks a waiting job whose image is unavailable', async () => {
        const queue = await startScriptedQueue({ pairedPrinter: null });
        queue.prints.prefetchContent.mockResolvedValueOnce({ isTextFallback: true });

        await queue.enqueueTitles(['A', 'B']);

        expect(queue.getState().jobs.map(({ isTextFallback }) => isTextFallback)).toEqual([true, false]);
    });
});

describe('pausing', () => {
    it('completes the current job and starts no other', async () => {
        const queue = await startPrinting(['A', 'B']);
        await queue.endTransmission();

        queue.pauseQueue();
        await queue.confirmPrints();

        expect(queue.getState()).toMatchObject({ doneJobs: [{ title: 'A' }], jobs: [{ status: 'queued' }] });
    });

    it('pauses with the error code of a failure', async () => {
        const queue = await startPrinting(['A', 'B']);

        await queue.failPrint('paperOut');

        expect(queue.getState()).toMatchObject({ isPaused: true, errorCode: 'paperOut' });
        expect(getStatuses(queue)).toEqual(['failed', 'queued']);
    });

    it.each([
        ['paperOut', null],
        ['unconfirmed', 'unconfirmed']
    ])('stays paused after %s with errorCode %s once the printer is ready', async (code, expectedCode) => {
        const queue = await startPrinting(['A', 'B']);
        await queue.failPrint(code);

        queue.printer.store.setState({ connectionStatus: 'ready' });

        expect(queue.getState()).toMatchObject({ isPaused: true, errorCode: expectedCode });
    });

    it('retries the failed job on resume', async () => {
        const queue = await startPrinting(['A', 'B']);
        await queue.failPrint('paperOut');

        queue.resumeQueue();
        await queue.confirmPrints();

        expect(queue.getSentTitles()).toEqual(['A', 'A', 'B']);
    });
});

describe('after a restart', () => {
    it('is paused and sends nothing', async () => {
        const queue = await (await startPrinting(['A', 'B'])).restartScriptedQueue();
        await flushPromises();

        expect(queue.getState()).toMatchObject({ isPaused: true, isRestored: true });
        expect(queue.getSentTitles()).toEqual([]);
    });

    it('marks the interrupted job failed', async () => {
        const queue = await (await startPrinting(['A', 'B'])).restartScriptedQueue();

        expect(getStatuses(queue)).toEqual(['failed', 'queued']);
    });

    it('is not paused when every job was done', async () => {
        const queue = await startPrinting(['A']);
        await queue.confirmPrints();

        expect((await queue.restartScriptedQueue()).getState()).toMatchObject({
            isPaused: false,
            doneJobs: [{ title: 'A' }]
        });
    });

    it.each([1, 24, 25, 51, 180])('continues a batch of 360 after job %i', async (printedCount) => {
        const queue = await startPrinting(createTitles(360), { priority: 'batch' });
        await queue.confirmPrints(printedCount);

        const { jobs } = (await queue.restartScriptedQueue()).getState();

        expect(jobs.map(({ title }) => title)).toEqual(createTitles(360).slice(printedCount));
    });
});

describe('photo jobs', () => {
    async function enqueuePhotos(count, options) {
        const queue = await startScriptedQueue(options);
        await queue.adapters.files.writeText(PHOTO_PATH, 'photo');
        queue.enqueueJobs(Array(count).fill(PHOTO_REQUEST));
        return { ...queue, hasPhoto: () => flushPromises().then(() => queue.adapters.files.hasPath(PHOTO_PATH)) };
    }

    it.each([
        ['deletes the file when its only job is removed', 1, false],
        ['keeps the file while another job refers to it', 2, true]
    ])('%s', async (_, jobCount, isFileExpected) => {
        const queue = await enqueuePhotos(jobCount, { pairedPrinter: null });

        queue.removeJob(queue.getState().jobs[0].id);

        expect(await queue.hasPhoto()).toBe(isFileExpected);
    });

    it('deletes the file when its job leaves the done jobs', async () => {
        const queue = await enqueuePhotos(1);
        await queue.enqueueTitles(createTitles(MAX_DONE_JOB_COUNT));

        await queue.confirmPrints(MAX_DONE_JOB_COUNT);
        expect(await queue.hasPhoto()).toBe(true);

        await queue.confirmPrints();
        expect(await queue.hasPhoto()).toBe(false);
    });
});
