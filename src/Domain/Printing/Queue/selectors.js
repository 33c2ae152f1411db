/** @typedef {'idle' | 'printing' | 'pausing' | 'paused' | 'failed' | 'noPrinter'} QueueStatus */

/** @returns {QueueStatus} */
export function getQueueStatus({ jobs, isPaused, errorCode }, hasPrinter) {
    if (!hasPrinter) return 'noPrinter';
    if (errorCode !== null) return 'failed';
    if (isPaused) return jobs[0]?.status === 'printing' ? 'pausing' : 'paused';
    return jobs.length > 0 ? 'printing' : 'idle';
}

export function hasPrintingJob({ jobs }) {
    return jobs[0]?.status === 'printing';
}

/** Returns the job that starts once the printer is free, or null when the queue is paused or has no such job. */
export function getNextJob(queue) {
    if (queue.isPaused) return null;
    return queue.jobs[hasPrintingJob(queue) ? 1 : 0] ?? null;
}

/**
 * `jobsAheadCount` is the number of jobs before the request's next one. `totalCount` is 0 for a request that was
 * cancelled before any of its jobs printed.
 */
export function getRequestProgress({ jobs, requestTotals }, requestId) {
    const { printedCount = 0, hasTextFallback = false } = requestTotals[requestId] ?? {};
    const remainingJobs = jobs.filter((job) => job.requestId === requestId);
    return {
        printedCount,
        totalCount: printedCount + remainingJobs.length,
        jobsAheadCount: Math.max(0, jobs.indexOf(remainingJobs[0])),
        hasTextFallback: hasTextFallback || remainingJobs.some((job) => job.isTextFallback)
    };
}

/** Returns the set of photo files that the unprinted and done jobs refer to. */
export function getPhotoPaths({ jobs, doneJobs }) {
    const photoJobs = jobs.concat(doneJobs).filter((job) => job.content?.type === 'photo');
    return new Set(photoJobs.map((job) => job.content.path));
}
