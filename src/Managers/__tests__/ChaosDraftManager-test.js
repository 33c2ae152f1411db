import { countPrintedPacks, countRemovedJobs, isDraftInQueue } from 'Domain/Modes/chaosDraft';
import { createBulkFile, SAMPLE_RECORDS } from 'test/cardServer/sampleCards';
import { createModeFixture } from 'test/createModeFixture';
import { createNoiseRaster } from 'test/createPrinterFixture';
import { waitForQueue } from 'test/waitForQueue';

/** Replaces every rendered card, because these tests print hundreds. */
const SHORT_RASTER = createNoiseRaster(576, 10);

const listIds = (jobs) => jobs.map(({ id }) => id);

async function planDraft(options = { playerCount: 2, roundCount: 1 }) {
    const fixture = await createModeFixture();
    jest.spyOn(fixture.prints, 'renderContent').mockResolvedValue({ rasters: [SHORT_RASTER], isTextFallback: false });
    fixture.printQueue.pauseQueue();
    await fixture.chaosDraft.planDraft(options);
    return fixture;
}

async function queueDraft(options) {
    const fixture = await planDraft(options);
    await fixture.chaosDraft.printDraft();
    return fixture;
}

/** Resumes the queue and pauses it during the job that brings the printed total to `printedCount`. */
async function printJobs(fixture, printedCount) {
    fixture.printQueue.resumeQueue();
    await waitForQueue(
        fixture,
        (queue) => queue.printedCount === printedCount - 1 && queue.jobs[0].status === 'printing'
    );
    fixture.printQueue.pauseQueue();
    return waitForQueue(fixture);
}

it('queues each pack behind a header that names its player and set, round by round', async () => {
    const { getDraft, getJobs } = await queueDraft({ playerCount: 2, roundCount: 2 });
    const setNames = getDraft().sets.map(({ name }) => name);

    expect([0, 16, 32, 48].map((jobIndex) => getJobs()[jobIndex].content)).toEqual([
        { type: 'header', title: 'Player 1', subtitle: `Pack 1 · ${setNames[0]}` },
        { type: 'header', title: 'Player 2', subtitle: `Pack 1 · ${setNames[1]}` },
        { type: 'header', title: 'Player 1', subtitle: `Pack 2 · ${setNames[2]}` },
        { type: 'header', title: 'Player 2', subtitle: `Pack 2 · ${setNames[3]}` }
    ]);
});

it('fills a pack from its redrawn set', async () => {
    const { catalog, chaosDraft, getDraft, getJobs } = await planDraft();
    await chaosDraft.redrawSet(1);

    await chaosDraft.printDraft();

    const printingIds = (await catalog.loadSetCards(getDraft().sets[1].code)).map(({ printingId }) => printingId);
    const packJobs = getJobs().slice(17);
    expect(packJobs.filter(({ content }) => printingIds.includes(content.printingId))).toHaveLength(15);
});

it('queues the packs once after a double tap', async () => {
    const { chaosDraft, getJobs } = await planDraft();

    await Promise.all([chaosDraft.printDraft(), chaosDraft.printDraft()]);

    expect(getJobs()).toHaveLength(32);
});

it('restores the second half of an eight-player draft after a restart', async () => {
    const fixture = await queueDraft({ playerCount: 8, roundCount: 3 });
    const jobs = fixture.getJobs();
    await printJobs(fixture, 192);

    const { getJobs } = await fixture.restartApp();

    expect(getJobs()).toEqual(jobs.slice(192));
});

it('restores the number of printed packs after a restart', async () => {
    const fixture = await queueDraft();
    await printJobs(fixture, 17);

    const { getDraft, getJobs } = await fixture.restartApp();

    expect(countPrintedPacks(getDraft(), getJobs())).toBe(1);
});

it('prints a spoken "treasure" directly after the current card of a draft', async () => {
    const fixture = await queueDraft({ playerCount: 8, roundCount: 3 });
    await printJobs(fixture, 2);
    fixture.printerSimulator.setFaults({ isStalled: true });
    fixture.printQueue.resumeQueue();
    const { jobs } = await waitForQueue(fixture, (queue) => queue.jobs[0].status === 'printing');

    await fixture.voice.submitText('treasure');
    fixture.printerSimulator.setFaults({ isStalled: false });

    const { doneJobs } = await printJobs(fixture, 5);
    expect(doneJobs.slice(0, 3).map(({ title }) => title)).toEqual([jobs[1].title, 'Treasure', jobs[0].title]);
});

it('prints every card once and in order across a paper change', async () => {
    const fixture = await queueDraft();
    const jobIds = listIds(fixture.getJobs());
    fixture.printerSimulator.setFaults({ paperOutAfterRowCount: 3.5 * SHORT_RASTER.height });
    fixture.printQueue.resumeQueue();
    expect((await waitForQueue(fixture)).errorCode).toBe('paperOut');

    fixture.printerSimulator.setFaults({ isPaperOut: false });
    fixture.printQueue.resumeQueue();

    expect(listIds((await waitForQueue(fixture)).doneJobs).reverse()).toEqual(jobIds);
});

it('no longer counts a draft as queued after the queue is cleared during a card', async () => {
    const fixture = await queueDraft();
    fixture.printQueue.resumeQueue();
    await waitForQueue(fixture, (queue) => queue.jobs[0].status === 'printing');

    fixture.printQueue.clearQueue();

    expect(isDraftInQueue(fixture.getDraft(), await waitForQueue(fixture))).toBe(false);
});

it('counts a job that a player removed, but not the printed ones, as removed', async () => {
    const fixture = await queueDraft();
    const { jobs } = await printJobs(fixture, 2);

    fixture.printQueue.removeJob(jobs[5].id);

    expect(countRemovedJobs(fixture.getDraft(), fixture.printQueue.store.getState())).toBe(1);
});

it('removes only the draft’s jobs when the draft ends', async () => {
    const { chaosDraft, voice, getJobs } = await queueDraft();
    await voice.submitText('treasure');

    await chaosDraft.resetDraft();

    expect(getJobs()).toMatchObject([{ title: 'Treasure' }]);
});

it('queues nothing and shows the cause when an update has removed a drawn set', async () => {
    const { catalog, chaosDraft, network, notices, getJobs } = await planDraft();
    network.publishBulkFile(createBulkFile(SAMPLE_RECORDS.filter(({ set }) => set !== 'tid')));
    await catalog.updateCardData();

    await chaosDraft.printDraft();

    expect(getJobs()).toEqual([]);
    expect(notices.store.getState().notice.message).toContain('A set is missing');
});

it('prints the cards that a player picked on screen before a restart', async () => {
    const fixture = await planDraft();
    await fixture.chaosDraft.startScreenDraft();
    [13, 4].forEach(fixture.chaosDraft.pickCard);
    const { chaosDraft, printQueue, getJobs } = await fixture.restartApp();
    printQueue.pauseQueue();

    chaosDraft.printPool(1);

    const pickedCard = fixture.getDraft().packs[1][4];
    expect(getJobs().map(({ title }) => title)).toEqual(['Player 2 · Chaos draft picks', pickedCard.name]);
});
