import { expectText, expectVisible, openApp, waitForAssertion } from './driver';
import { findSeatPart, tapSeat } from './driver/board';
import { downloadCardData } from './driver/catalog';
import {
    forgetPrinter,
    getPrintedPieces,
    setPrinterFaults,
    submitPrinterAddress,
    waitForPieces
} from './driver/printer';
import {
    callPrintQueue,
    dragJob,
    enqueueTokens,
    getDoneJobStatuses,
    getJobTitles,
    waitForJobStart
} from './driver/queue';
import { getSimulatedPrinter } from 'dev/printerSimulator';

async function openAppWithCards() {
    const app = await openApp();
    await downloadCardData(app);
    return app;
}

const openQueue = (app) => app.page.getByTestId('queue-pill').tap();
const expectQueueStatus = (app, status) => expectText(app.page.getByTestId('queue-status'), status);

function expectDoneJobs(app, jobCount) {
    return waitForAssertion(async () =>
        expect(await getDoneJobStatuses(app)).toEqual(Array(jobCount).fill(expect.stringMatching(/^Done/)))
    );
}

/** Clicks Pause from inside the page as job `jobNumber` starts, since a card prints faster than a slow machine taps. */
function pauseDuringJob(app, jobNumber) {
    return app.page.evaluate((number) => {
        const unsubscribe = window.preview.managers.printQueue.store.subscribe(({ printedCount, jobs }) => {
            if (printedCount !== number - 1 || jobs[0].status !== 'printing') return;
            unsubscribe();
            queueMicrotask(() => document.querySelector('[aria-label="Pause"]').click());
        });
    }, jobNumber);
}

it('acceptance 7: pausing ten tokens after three leaves seven, and resuming prints them all', async () => {
    const app = await openAppWithCards();
    await openQueue(app);
    await pauseDuringJob(app, 3);

    await enqueueTokens(app, ['Clue'], 10);

    await expectQueueStatus(app, 'Paused');
    await expectText(app.page.getByTestId('remaining-count'), '7');
    await expectText(app.page.getByTestId('queue-pill'), '7 left');
    expect(await getPrintedPieces(app)).toHaveLength(3);

    await app.tapButton('Resume');

    await expectDoneJobs(app, 10);
    expect(await getPrintedPieces(app)).toHaveLength(10);
});

it('holds a job without a printer, and prints it once the banner has led to pairing', async () => {
    const app = await openAppWithCards();
    await forgetPrinter(app);
    await enqueueTokens(app, ['Clue']);
    await openQueue(app);
    await expectText(app.page.getByTestId('job-status'), 'Queued');

    await app.tapButton('Open Settings');
    await app.page.getByTestId('printer-row').tap();
    await submitPrinterAddress(app, getSimulatedPrinter().address);

    expect(await waitForPieces(app, 1)).toHaveLength(1);
});

it('stops when the paper is out, and prints the failed job on resume', async () => {
    const app = await openAppWithCards();
    await setPrinterFaults(app, { isPaperOut: true });
    await enqueueTokens(app, ['Clue']);
    await openQueue(app);
    await expectVisible(app.findText('The printer is out of paper'));
    await expectText(app.page.getByTestId('job-status'), 'Failed · prints again on resume');

    await setPrinterFaults(app, { isPaperOut: false });
    await app.tapButton('Resume');

    await expectDoneJobs(app, 1);
    expect(await getPrintedPieces(app)).toMatchObject([{ lengthMm: 88, strayText: '' }]);
});

it('bug report 10: life taps work during a slow Bluetooth job', async () => {
    const app = await openAppWithCards();
    const printer = getSimulatedPrinter('phomemo-203');
    await app.page.evaluate((value) => window.preview.managers.printer.connectPrinter(value), printer);
    await enqueueTokens(app, ['Clue']);
    await waitForJobStart(app);

    await tapSeat(app, 1, 'top');

    await expectText(findSeatPart(app, 1, 'life'), '41');
    expect(await app.page.getByTestId('queue-pill').getAttribute('aria-label')).toBe('Print queue: Printing, 1 left');
});

it('reorders jobs by consecutive drags of their handles', async () => {
    const app = await openAppWithCards();
    await callPrintQueue(app, 'pauseQueue');
    await enqueueTokens(app, ['Clue', 'Food', 'Bird']);
    await openQueue(app);

    await dragJob(app, 2, 0);
    await app.touch.releasePoints();

    await waitForAssertion(async () => expect(await getJobTitles(app)).toEqual(['Bird', 'Clue', 'Food']));

    await dragJob(app, 0, 1);
    await app.touch.releasePoints();

    await waitForAssertion(async () => expect(await getJobTitles(app)).toEqual(['Clue', 'Bird', 'Food']));
});
