import { RENDER_ERROR_CODES } from './renderErrors';

export const MAX_DONE_JOB_COUNT = 50;

const RUNNING_STATE = { isPaused: false, isRestored: false, errorCode: null };

/** @type {import('./types').Queue} */
export const EMPTY_QUEUE = { jobs: [], doneJobs: [], requestTotals: {}, printedCount: 0, ...RUNNING_STATE };

function updateJob(queue, jobId, changes) {
    return { ...queue, jobs: queue.jobs.map((job) => (job.id === jobId ? { ...job, ...changes } : job)) };
}

/** Drops the totals of each request that has neither an unprinted job nor a done job left. */
function pruneRequestTotals(queue) {
    const hasJob = (requestId, jobs) => jobs.some((job) => job.requestId === requestId);
    const entries = Object.entries(queue.requestTotals).filter(
        ([requestId]) => hasJob(requestId, queue.doneJobs) || hasJob(requestId, queue.jobs)
    );
    return { ...queue, requestTotals: Object.fromEntries(entries) };
}

function getInsertionIndex(jobs, priority) {
    if (priority === 'batch') return jobs.length;
    const batchIndex = jobs.findIndex((job) => job.priority === 'batch' && job.status === 'queued');
    return batchIndex === -1 ? jobs.length : batchIndex;
}

/** Adds the jobs of one request. Batch jobs go last, and immediate jobs go before the first queued batch job. */
export function insertJobs(queue, newJobs) {
    if (newJobs.length === 0) return queue;
    const { jobs, printedCount } = queue;
    const index = getInsertionIndex(jobs, newJobs[0].priority);
    return {
        ...queue,
        jobs: jobs.slice(0, index).concat(newJobs, jobs.slice(index)),
        printedCount: jobs.length === 0 ? 0 : printedCount
    };
}

/** Moves a job to `targetIndex`, clamped so that a printing job stays first. */
export function moveJob(queue, jobId, targetIndex) {
    const movedJob = queue.jobs.find((job) => job.id === jobId);
    if (!movedJob || movedJob.status === 'printing') return queue;
    const jobs = queue.jobs.filter((job) => job !== movedJob);
    const minIndex = jobs[0]?.status === 'printing' ? 1 : 0;
    jobs.splice(Math.max(minIndex, targetIndex), 0, movedJob);
    return { ...queue, jobs };
}

/** A printing job cannot be stopped, so a matching one stays, marked as cancelled. */
function cancelJobs(jobs, isMatch) {
    return jobs
        .filter((job) => job.status === 'printing' || !isMatch(job))
        .map((job) => (isMatch(job) ? { ...job, isCancelled: true } : job));
}

/**
 * Removes the unprinted jobs that satisfy `isMatch`, except a printing job. A pause caused by a failure or a
 * restart ends with the last job; the player's own pause does not.
 */
export function removeJobs(queue, isMatch) {
    const jobs = cancelJobs(queue.jobs, isMatch);
    const hasFailed = queue.errorCode !== null || queue.jobs.some((job) => job.status === 'failed');
    const isPauseObsolete = jobs.length === 0 && (queue.isRestored || hasFailed);
    return pruneRequestTotals({ ...queue, ...(isPauseObsolete && RUNNING_STATE), jobs });
}

export function removeDoneJobs(queue, isMatch) {
    return pruneRequestTotals({ ...queue, doneJobs: queue.doneJobs.filter((job) => !isMatch(job)) });
}

/** Removes every job but a printing one, and ends any pause. */
export function clearQueue(queue) {
    return { ...EMPTY_QUEUE, jobs: cancelJobs(queue.jobs, () => true) };
}

export function pauseQueue(queue) {
    return { ...queue, isPaused: true };
}

export function resumeQueue(queue) {
    const jobs = queue.jobs.map((job) => (job.status === 'failed' ? { ...job, status: 'queued' } : job));
    return { ...queue, ...RUNNING_STATE, jobs };
}

/** Records whether a queued job is expected to print as text. `startFirstJob` records the final value. */
export function setTextFallback(queue, jobId, isTextFallback) {
    const job = queue.jobs.find(({ id }) => id === jobId);
    if (job?.status !== 'queued' || job.isTextFallback === isTextFallback) return queue;
    return updateJob(queue, jobId, { isTextFallback });
}

export function startFirstJob(queue, isTextFallback = false) {
    return updateJob(queue, queue.jobs[0].id, { status: 'printing', isTextFallback });
}

export function failFirstJob(queue, errorCode) {
    const failedQueue = { ...updateJob(queue, queue.jobs[0].id, { status: 'failed' }), isPaused: true, errorCode };
    return removeJobs(failedQueue, (job) => job.isCancelled);
}

/** Drops an error that a ready printer has made obsolete. The queue stays paused. */
export function clearPrinterError(queue) {
    const isJobError = queue.errorCode === 'unconfirmed' || RENDER_ERROR_CODES.includes(queue.errorCode);
    return queue.errorCode === null || isJobError ? queue : { ...queue, errorCode: null };
}

export function completeFirstJob(queue) {
    const job = queue.jobs[0];
    const doneJob = { ...job, status: 'done', content: job.isSecret ? null : job.content };
    const { printedCount = 0, hasTextFallback = false } = queue.requestTotals[job.requestId] ?? {};
    const totals = { printedCount: printedCount + 1, hasTextFallback: hasTextFallback || job.isTextFallback };
    return pruneRequestTotals({
        ...queue,
        jobs: queue.jobs.slice(1),
        doneJobs: [doneJob, ...queue.doneJobs].slice(0, MAX_DONE_JOB_COUNT),
        requestTotals: { ...queue.requestTotals, [job.requestId]: totals },
        printedCount: queue.printedCount + 1
    });
}

/**
 * Rebuilds the queue after a restart, paused if any job is left. `storedJobs` may be older than `progress` and
 * still list done jobs. The job with `startedJobId` was printing or had failed, so it is restored as failed.
 */
export function restoreQueue(storedJobs, { startedJobId, ...progress }) {
    const doneJobIds = new Set(progress.doneJobs.map((job) => job.id));
    const jobs = storedJobs
        .filter((job) => !doneJobIds.has(job.id))
        .map((job) => ({ ...job, status: job.id === startedJobId ? 'failed' : 'queued' }));
    return { ...EMPTY_QUEUE, ...progress, jobs, isPaused: jobs.length > 0, isRestored: jobs.length > 0 };
}
