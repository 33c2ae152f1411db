import { getNextJob, hasPrintingJob } from 'Domain/Printing/Queue/selectors';
import { completeFirstJob, failFirstJob, setTextFallback, startFirstJob } from 'Domain/Printing/Queue/transitions';

/**
 * Prints the jobs of `store` one at a time. `advanceQueue` starts whichever step is due, and is called again after
 * each step and each change of the queue. `updateProgress` applies and saves a transition.
 */
export function createJobRunner({ store, updateProgress, printer, prints, wakeLock, haptics }) {
    /** @type {{ jobId: string, isSettled: boolean, rasters: object[] | null } | null} The next job's render. */
    let preparation = null;
    let isTransmitting = false;
    let isActive = false;

    function setActive(shouldBeActive) {
        if (isActive === shouldBeActive) return;
        isActive = shouldBeActive;
        wakeLock.setWakeLock('printQueue', isActive);
        if (isActive) printer.prepareConnection();
        else printer.releaseConnection();
    }

    async function prepareJob(job) {
        const ownPreparation = { jobId: job.id, isSettled: false, rasters: null };
        preparation = ownPreparation;
        const result = await prints.renderContent(job.content).catch(() => null);
        if (preparation !== ownPreparation) return;

        preparation = { jobId: job.id, isSettled: true, rasters: result?.rasters ?? null };
        if (result) store.setState((queue) => setTextFallback(queue, job.id, result.isTextFallback));
        advanceQueue();
    }

    function failJob(errorCode) {
        updateProgress((queue) => failFirstJob(queue, errorCode));
        haptics.triggerHaptic('warning');
    }

    function endTransmission() {
        isTransmitting = false;
        advanceQueue();
    }

    async function printFirstJob(rasters) {
        isTransmitting = true;
        updateProgress(startFirstJob);
        await printer.printRasters(rasters, { onTransmitted: endTransmission }).then(
            () => updateProgress(completeFirstJob),
            (error) => failJob(error.code ?? 'unknown')
        );
        endTransmission();
    }

    function startPreparedJob() {
        const { rasters } = preparation;
        preparation = null;
        if (rasters) {
            printFirstJob(rasters);
        } else {
            failJob('renderFailed');
            advanceQueue();
        }
    }

    function advanceQueue() {
        const queue = store.getState();
        const nextJob = printer.store.getState().printer ? getNextJob(queue) : null;
        setActive(nextJob !== null || hasPrintingJob(queue));

        if (preparation?.jobId !== nextJob?.id) preparation = null;
        // Rendering blocks the JavaScript thread, and a gap between two writes leaves a line on the paper.
        if (nextJob === null || isTransmitting) return;

        if (preparation === null) prepareJob(nextJob);
        else if (preparation.isSettled && !hasPrintingJob(queue)) startPreparedJob();
    }

    /** Renders the next job again, after a change of the printer or the print settings. */
    function invalidatePreparation() {
        preparation = null;
        advanceQueue();
    }

    return { advanceQueue, invalidatePreparation };
}
