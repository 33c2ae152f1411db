import * as v from 'valibot';

import { MAX_DONE_JOB_COUNT, restoreQueue } from 'Domain/Printing/Queue/transitions';

// The job list is rewritten well before a done job that it still lists leaves `doneJobs`.
const MAX_STALE_JOB_COUNT = MAX_DONE_JOB_COUNT / 2;

const contentSchema = v.looseObject({ type: v.string() });

const jobSchema = v.object({
    id: v.string(),
    requestId: v.string(),
    priority: v.picklist(['immediate', 'batch']),
    status: v.picklist(['queued', 'printing', 'failed', 'done']),
    title: v.string(),
    thumbnail: v.nullable(v.string()),
    content: contentSchema,
    isSecret: v.boolean(),
    isTextFallback: v.boolean(),
    createdAt: v.number()
});

const progressSchema = v.object({
    startedJobId: v.nullable(v.string()),
    doneJobs: v.array(v.object({ ...jobSchema.entries, content: v.nullable(contentSchema) })),
    requestTotals: v.record(v.string(), v.object({ printedCount: v.number(), hasTextFallback: v.boolean() })),
    printedCount: v.number()
});

const INITIAL_PROGRESS = { startedJobId: null, doneJobs: [], requestTotals: {}, printedCount: 0 };

/**
 * Stores the queue in two files, so that printing one job does not rewrite thousands: the job list, and a small
 * progress file that names the listed jobs which are already done.
 */
export function openQueueStorage(userStorage) {
    const jobsDocument = userStorage.openJsonFile('print-jobs.json', v.array(jobSchema));
    const progressDocument = userStorage.openJsonFile('print-progress.json', progressSchema);
    let storedJobCount = 0;

    async function loadQueue() {
        const [jobs, progress] = await Promise.all([jobsDocument.loadData(), progressDocument.loadData()]);
        storedJobCount = jobs?.length ?? 0;
        return restoreQueue(jobs ?? [], progress ?? INITIAL_PROGRESS);
    }

    function writeProgress({ jobs, doneJobs, requestTotals, printedCount }) {
        const startedJobId = jobs.find((job) => job.status !== 'queued')?.id ?? null;
        return progressDocument.saveData({ startedJobId, doneJobs, requestTotals, printedCount });
    }

    /** Saves `queue` after jobs were added, moved or removed. Resolves false on failure. */
    async function saveQueue(queue) {
        storedJobCount = queue.jobs.length;
        const jobs = queue.jobs.filter((job) => !job.isCancelled);
        const results = await Promise.all([jobsDocument.saveData(jobs), writeProgress(queue)]);
        return results.every(Boolean);
    }

    /** Saves `queue` after a job started, failed or completed. Resolves false on failure. */
    function saveProgress(queue) {
        const staleJobCount = storedJobCount - queue.jobs.length;
        const isJobListDue = queue.jobs.length === 0 || staleJobCount >= MAX_STALE_JOB_COUNT;
        return isJobListDue ? saveQueue(queue) : writeProgress(queue);
    }

    return { loadQueue, saveQueue, saveProgress };
}
