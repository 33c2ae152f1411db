import { createPrinterManager } from '../PrinterManager';
import { createUserStorage } from 'Data/createUserStorage';
import { NO_FAULTS } from 'dev/printerSimulator';
import { createFileAdapter } from 'Platform/createFileAdapter';
import { createPrinterFixture, isCleanPrint } from 'test/createPrinterFixture';
import { createFakeFileSystem } from 'test/fakes/createFakeFileSystem';
import { createSeededRandom } from 'test/fakes/createSeededRandom';
import { startStandaloneQueue } from 'test/startStandaloneQueue';
import { pickIndex, pickItem } from 'Utils/random';

const MAX_REQUEST_SIZE = 80;
const ROW_COUNT = 30;
const JOB_NUMBER_LENGTH = 4;
const MIN_EVENTS_PER_JOB = 0.01;
const SESSION_TIMEOUT_MS = 180000;

/** Writes `jobNumber` as ASCII digits into the first dots of `raster`. */
function createJobRaster(raster, jobNumber) {
    const bytes = raster.bytes.slice();
    bytes.set(Buffer.from(String(jobNumber).padStart(JOB_NUMBER_LENGTH, '0')));
    return { ...raster, bytes };
}

function readJobNumber(piece) {
    const offset = (piece.marginRowCount * piece.width) / 8;
    return Number(String.fromCharCode(...piece.bytes.subarray(offset, offset + JOB_NUMBER_LENGTH)));
}

/** Starts the real queue and printer managers. After `killProcess` they can reach no storage, timer or printer. */
async function startProcess({ adapters: deviceAdapters, simulator, raster, files, random, onQueueChange }) {
    let isKilled = false;

    function guardAdapter(adapter) {
        const guardMethod =
            (method) =>
            (...parameters) =>
                isKilled ? new Promise(() => {}) : method(...parameters);
        return new Proxy(adapter, { get: (target, name) => guardMethod(target[name]) });
    }

    const adapters = {
        ...deviceAdapters,
        files: guardAdapter(files),
        clock: guardAdapter(deviceAdapters.clock),
        keyValueStorage: guardAdapter(deviceAdapters.keyValueStorage),
        printerTransports: guardAdapter(deviceAdapters.printerTransports)
    };
    const printer = createPrinterManager({ adapters, userStorage: createUserStorage(adapters, () => {}) });
    await printer.loadState();
    const renderRasters = ({ title }) => [createJobRaster(raster, title)];
    const { printQueue } = await startStandaloneQueue({ ...adapters, random, printer, renderRasters });
    const unsubscribe = printQueue.store.subscribe(onQueueChange);

    function killProcess() {
        isKilled = true;
        unsubscribe();
        simulator.dropConnections();
    }

    return { ...printQueue, killProcess };
}

/** Prints `jobCount` numbered jobs while random faults, pauses, moves and restarts occur. */
async function runRandomSession({ profileId, jobCount, seed, maxStepMs }) {
    const fixture = await createPrinterFixture({ profileId, rowCount: ROW_COUNT });
    const { clock, simulator, raster } = fixture;
    const random = createSeededRandom(seed);
    const fileSystem = createFakeFileSystem();
    const files = createFileAdapter(fileSystem);
    const doneJobNumbers = new Set();
    const counts = { enqueued: 0, failures: 0, pauses: 0, restarts: 0 };

    function onQueueChange(queue, previousQueue) {
        if (queue.doneJobs[0] !== previousQueue.doneJobs[0]) doneJobNumbers.add(Number(queue.doneJobs[0].title));
        if (queue.errorCode && !previousQueue.errorCode) counts.failures++;
    }

    const device = { ...fixture, files, random, onQueueChange };
    let app = await startProcess(device);
    const getJobs = () => app.store.getState().jobs;
    const advanceRandomTime = () => clock.advanceTime(pickIndex(maxStepMs, random));

    function enqueueRequest() {
        const length = Math.min(1 + pickIndex(MAX_REQUEST_SIZE, random), jobCount - counts.enqueued);
        const titles = Array.from({ length }, () => String(counts.enqueued++));
        const jobRequests = titles.map((title) => ({ title, content: { type: 'header', title } }));
        app.enqueueJobs(jobRequests, { priority: pickItem(['immediate', 'batch'], random) });
    }

    /** Kills the process within its next few file operations, one of which is torn. */
    async function restartApp() {
        counts.restarts++;
        fileSystem.faults.mutationLimit = fileSystem.getMutationCount() + pickIndex(12, random);
        await advanceRandomTime();
        app.killProcess();
        fileSystem.faults.mutationLimit = Infinity;
        app = await startProcess(device);
    }

    function pauseQueue() {
        counts.pauses++;
        app.pauseQueue();
    }

    const events = [
        restartApp,
        pauseQueue,
        () => app.moveJob(pickItem(getJobs(), random)?.id, pickIndex(3, random)),
        () => simulator.setFaults({ dropAfterByteCount: 1 + pickIndex(raster.bytes.length, random) }),
        () => simulator.setFaults({ paperOutAfterRowCount: 1 + pickIndex(ROW_COUNT, random) }),
        () => simulator.setFaults({ [pickItem(['isCoverOpen', 'isPoweredOff', 'isStalled'], random)]: true }),
        simulator.dropConnections
    ];

    while (counts.enqueued < jobCount || getJobs().length > 0) {
        if (getJobs().length < MAX_REQUEST_SIZE) enqueueRequest();
        app.resumeQueue();
        await advanceRandomTime();
        await pickItem(events, random)();
        await advanceRandomTime();
        // A player clears a fault only after the queue has reported it.
        const { isPaperOut, isCoverOpen, isPoweredOff, isStalled } = simulator.faults;
        if (isPaperOut || isCoverOpen || isPoweredOff || isStalled) await clock.advanceTime(60000);
        simulator.setFaults(NO_FAULTS);
    }

    const isJobPrint = (piece) => isCleanPrint(piece, createJobRaster(raster, readJobNumber(piece)));
    const printedJobNumbers = new Set(simulator.getPieces().filter(isJobPrint).map(readJobNumber));
    return { doneJobNumbers, printedJobNumbers, counts };
}

describe.each([
    { profileId: 'epson-tm-m30', jobCount: 1000, seed: 1, maxStepMs: 1500 },
    { profileId: 'generic-58', jobCount: 200, seed: 2, maxStepMs: 8000 },
    { profileId: 'phomemo-203', jobCount: 200, seed: 3, maxStepMs: 12000 }
])('$jobCount jobs with random faults, pauses and restarts on $profileId', (options) => {
    let session;

    beforeAll(async () => {
        session = await runRandomSession(options);
    }, SESSION_TIMEOUT_MS);

    it.each(['failures', 'pauses', 'restarts'])('includes %s', (eventName) => {
        expect(session.counts[eventName]).toBeGreaterThan(options.jobCount * MIN_EVENTS_PER_JOB);
    });

    it('loses no job', () => {
        expect(session.doneJobNumbers.size).toBe(options.jobCount);
    });

    it('marks no job done that did not print', () => {
        expect([...session.doneJobNumbers].filter((number) => !session.printedJobNumbers.has(number))).toEqual([]);
    });
});
