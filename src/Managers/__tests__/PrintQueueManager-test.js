import { setImmediate as flushPromises } from 'node:timers/promises';

import { createStore } from 'zustand/vanilla';

import { createPrintQueueManager } from '../PrintQueueManager';
import { MAX_DONE_JOB_COUNT } from 'Domain/Printing/Queue/transitions';
import { createTestApp } from 'test/createTestApp';

const PAIRED_PRINTER = { name: 'Scripted printer' };
const PHOTO_PATH = 'user/copy.jpg';
const PHOTO_REQUEST = { title: 'Copy', content: { type: 'photo', path: PHOTO_PATH } };

/** A printer manager whose `attempts` stay pending until the test settles them. */
function createScriptedPrinter(pairedPrinter) {
    const attempts = [];
    return {
        attempts,
        store: createStore(() => ({ printer: pairedPrinter })),
        prepareConnection: jest.fn(),
        releaseConnection: jest.fn(),
        printRasters: ([title], { onTransmitted }) =>
            new Promise((resolve, reject) => attempts.push({ title, onTransmitted, resolve, reject }))
    };
}

async function startQueue({ pairedPrinter = PAIRED_PRINTER, fileSystem } = {}) {
    const app = await createTestApp({ fileSystem });
    const printer = createScriptedPrinter(pairedPrinter);
    const prints = {
        renderContent: jest.fn(async ({ title }) => ({ rasters: [title], isTextFallback: false })),
        prefetchContent: jest.fn(async () => ({ isTextFallback: false }))
    };
    const queue = createPrintQueueManager({ ...app.managers, adapters: app.adapters, printer, prints });
    await queue.loadState();

    return {
        ...app,
        ...queue,
        printer,
        prints,
        getState: queue.store.getState,
        getSentTitles: () => printer.attempts.map(({ title }) => title),
        getRenderedTitles: () => prints.renderContent.mock.calls.map(([{ title }]) => title),
        restartQueue: () => flushPromises().then(() => startQueue({ fileSystem: app.fileSystem })),
        async enqueueTitles(titles, options) {
            const requests = titles.map((title) => ({ title, content: { type: 'header', title } }));
            return flushPromises(queue.enqueueJobs(requests, options));
        },
        async endTransmission() {
            await flushPromises(printer.attempts.at(-1).onTransmitted());
        },
        async confirmPrints(count = 1) {
            await flushPromises();
            for (let index = 0; index < count; index++) await flushPromises(printer.attempts.at(-1).resolve());
        },
        async failPrint(code) {
            await flushPromises(printer.attempts.at(-1).reject(Object.assign(new Error(code), { code })));
        }
    };
}

async function startPrinting(titles, options) {
    const queue = await startQueue();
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
        const queue = await startQueue({ pairedPrinter: null });

        await queue.enqueueTitles(['A']);

        expect(queue.getState()).toMatchObject({ isPaused: false, jobs: [{ status: 'queued' }] });
    });

    it('starts when a printer is paired', async () => {
        const queue = await startQueue({ pairedPrinter: null });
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
        const queue = await startQueue();
        queue.prints.renderContent.mockReturnValueOnce(new Promise(() => {}));
        const requestId = await queue.enqueueTitles(['A']);
        await queue.enqueueTitles(['B']);

        queue.cancelRequest(requestId);
        await flushPromises();

        expect(queue.getSentTitles()).toEqual(['B']);
    });

    it('pauses when a job cannot be rendered', async () => {
        const queue = await startQueue();
        queue.prints.renderContent.mockRejectedValueOnce(new Error('Unknown card'));

        await queue.enqueueTitles(['A']);

        expect(queue.getState()).toMatchObject({ isPaused: true, errorCode: 'renderFailed' });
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
        const queue = await (await startPrinting(['A', 'B'])).restartQueue();
        await flushPromises();

        expect(queue.getState()).toMatchObject({ isPaused: true, isRestored: true });
        expect(queue.getSentTitles()).toEqual([]);
    });

    it('marks the interrupted job failed', async () => {
        const queue = await (await startPrinting(['A', 'B'])).restartQueue();

        expect(getStatuses(queue)).toEqual(['failed', 'queued']);
    });

    it('is not paused when every job was done', async () => {
        const queue = await startPrinting(['A']);
        await queue.confirmPrints();

        expect((await queue.restartQueue()).getState()).toMatchObject({ isPaused: false, doneJobs: [{ title: 'A' }] });
    });

    it.each([1, 24, 25, 51, 180])('continues a batch of 360 after job %i', async (printedCount) => {
        const queue = await startPrinting(createTitles(360), { priority: 'batch' });
        await queue.confirmPrints(printedCount);

        const { jobs } = (await queue.restartQueue()).getState();

        expect(jobs.map(({ title }) => title)).toEqual(createTitles(360).slice(printedCount));
    });
});

describe('photo jobs', () => {
    async function enqueuePhotos(count, options) {
        const queue = await startQueue(options);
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
