import { createImagePrefetcher } from './createImagePrefetcher';
import { RENDER_ERROR_CODES } from 'Domain/Printing/Queue/renderErrors';
import { getNextJob, hasPrintingJob } from 'Domain/Printing/Queue/selectors';
import { completeFirstJob, failFirstJob, startFirstJob } from 'Domain/Printing/Queue/transitions';

function describeRenderError({ code }) {
    return { errorCode: RENDER_ERROR_CODES.includes(code) ? code : 'renderFailed' };
}

/**
 * Prints the jobs of `store` one at a time. `advanceQueue` starts whichever step is due, and is called again after
 * each step and each change of the queue. `updateProgress` applies and saves a transition.
 */
export function createJobRunner({ store, updateProgress, printer, prints, wakeLock, haptics }) {
    const prefetchImages = createImagePrefetcher({ store, prints });
    /** The next job's render, as `{ jobId, result }`. `result` is null until the render settles. */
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
        const jobPreparation = { jobId: job.id, result: null };
        preparation = jobPreparation;
        jobPreparation.result = await prints.renderContent(job.content).catch(describeRenderError);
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

    async function printFirstJob({ rasters, isTextFallback }) {
        isTransmitting = true;
        updateProgress((queue) => startFirstJob(queue, isTextFallback));
        await printer.printRasters(rasters, { onTransmitted: endTransmission }).then(
            () => updateProgress(completeFirstJob),
            (error) => failJob(error.code ?? 'unknown')
        );
        endTransmission();
    }

    function startPreparedJob() {
        const { result } = preparation;
        preparation = null;
        if (result.errorCode) {
            failJob(result.errorCode);
            advanceQueue();
        } else {
            printFirstJob(result);
        }
    }

    function advanceQueue() {
        const queue = store.getState();
        const nextJob = printer.store.getState().printer ? getNextJob(queue) : null;
        const isPrinting = hasPrintingJob(queue);
        setActive(nextJob !== null || isPrinting);
        // A job that the printer is waiting for does not share the network with later ones.
        if (nextJob === null || isPrinting) prefetchImages();

        if (preparation?.jobId !== nextJob?.id) preparation = null;
        // Rendering blocks the JavaScript thread, and a gap between two writes leaves a line on the paper.
        if (nextJob === null || isTransmitting) return;

        if (preparation === null) prepareJob(nextJob);
        else if (preparation.result && !isPrinting) startPreparedJob();
    }

    /** Renders the next job again, after a change of the printer or the print settings. */
    function invalidatePreparation() {
        preparation = null;
        advanceQueue();
    }

    return { advanceQueue, invalidatePreparation };
}
