import { createJobs } from '../createJobs';
import { getNextJob, getQueueStatus, getRequestProgress } from '../selectors';
import {
    clearQueue,
    completeFirstJob,
    EMPTY_QUEUE,
    failFirstJob,
    insertJobs,
    MAX_DONE_JOB_COUNT,
    moveJob,
    pauseQueue,
    removeJobs,
    resumeQueue,
    setTextFallback,
    startFirstJob
} from '../transitions';

/** Adds the jobs `<requestId>-0`, `<requestId>-1` and so on. */
function addRequest(queue, requestId, { count = 1, priority = 'immediate', isSecret } = {}) {
    const jobRequest = { title: requestId, thumbnail: 'thumbnail.jpg', content: { type: 'test' }, isSecret };
    return insertJobs(queue, createJobs(Array(count).fill(jobRequest), { requestId, priority, createdAt: 0 }));
}

function printJobs(queue, count) {
    return Array.from({ length: count }).reduce((state) => completeFirstJob(startFirstJob(state)), queue);
}

const getJobIds = (queue) => queue.jobs.map((job) => job.id);
const boosterQueue = addRequest(EMPTY_QUEUE, 'booster', { count: 3, priority: 'batch' });
const printingQueue = startFirstJob(boosterQueue);
const failedQueue = failFirstJob(printingQueue, 'paperOut');

describe('insertJobs', () => {
    it('puts an immediate job between the printing job and the queued batch', () => {
        const queue = addRequest(printingQueue, 'voice');

        expect(getJobIds(queue)).toEqual(['booster-0', 'voice-0', 'booster-1', 'booster-2']);
    });

    it('keeps immediate requests in arrival order', () => {
        const queue = addRequest(addRequest(boosterQueue, 'first'), 'second');

        expect(getJobIds(queue).slice(0, 3)).toEqual(['first-0', 'second-0', 'booster-0']);
    });

    it('keeps a failed job first', () => {
        expect(getJobIds(addRequest(failedQueue, 'voice')).slice(0, 2)).toEqual(['booster-0', 'voice-0']);
    });

    it('appends a batch', () => {
        expect(getJobIds(addRequest(boosterQueue, 'draft', { priority: 'batch' })).at(-1)).toBe('draft-0');
    });

    it('restarts printedCount when the queue was empty', () => {
        expect(addRequest(printJobs(boosterQueue, 3), 'voice').printedCount).toBe(0);
    });

    it('continues printedCount when the queue has jobs', () => {
        expect(addRequest(printJobs(boosterQueue, 2), 'voice').printedCount).toBe(2);
    });
});

describe('moveJob', () => {
    it.each([
        ['booster-0', 2, ['booster-1', 'booster-2', 'booster-0']],
        ['booster-2', 0, ['booster-2', 'booster-0', 'booster-1']],
        ['booster-1', -1, ['booster-1', 'booster-0', 'booster-2']],
        ['booster-1', 99, ['booster-0', 'booster-2', 'booster-1']]
    ])('moves %s to index %i', (jobId, targetIndex, expectedIds) => {
        expect(getJobIds(moveJob(boosterQueue, jobId, targetIndex))).toEqual(expectedIds);
    });

    it('does not move a job before the printing job', () => {
        expect(getJobIds(moveJob(printingQueue, 'booster-2', 0))).toEqual(['booster-0', 'booster-2', 'booster-1']);
    });

    it('does not move the printing job', () => {
        expect(moveJob(printingQueue, 'booster-0', 2)).toBe(printingQueue);
    });

    it('ignores a job that is no longer queued', () => {
        expect(moveJob(boosterQueue, 'removed-0', 0)).toBe(boosterQueue);
    });
});

describe('removeJobs', () => {
    it('keeps the printing job', () => {
        expect(getJobIds(removeJobs(printingQueue, () => true))).toEqual(['booster-0']);
    });

    it('drops a removed printing job when it then fails', () => {
        const queue = removeJobs(printingQueue, (job) => job.id === 'booster-0');

        expect(getJobIds(failFirstJob(queue, 'paperOut'))).toEqual(['booster-1', 'booster-2']);
    });

    it('ends the pause of a failure with the last job', () => {
        expect(removeJobs(failedQueue, () => true)).toMatchObject({ isPaused: false, errorCode: null });
    });

    it('stays paused after a failure while jobs remain', () => {
        expect(removeJobs(failedQueue, (job) => job.status === 'failed').isPaused).toBe(true);
    });

    it('keeps the pause of the player after the last job', () => {
        expect(removeJobs(pauseQueue(boosterQueue), () => true).isPaused).toBe(true);
    });
});

describe('clearQueue', () => {
    it('resets a failed queue with done jobs', () => {
        expect(clearQueue(failFirstJob(printJobs(boosterQueue, 1), 'paperOut'))).toEqual(EMPTY_QUEUE);
    });

    it('keeps the printing job', () => {
        expect(getJobIds(clearQueue(printingQueue))).toEqual(['booster-0']);
    });
});

describe('resumeQueue', () => {
    it('makes the failed job the next job', () => {
        expect(getNextJob(resumeQueue(failedQueue))).toMatchObject({ id: 'booster-0', status: 'queued' });
    });
});

describe('setTextFallback', () => {
    it('does not change a job that has started', () => {
        expect(setTextFallback(printingQueue, 'booster-0', true)).toBe(printingQueue);
    });
});

describe('completeFirstJob', () => {
    const longQueue = addRequest(addRequest(EMPTY_QUEUE, 'voice'), 'draft', { count: 360, priority: 'batch' });

    it('lists done jobs newest first', () => {
        expect(printJobs(boosterQueue, 2).doneJobs.map((job) => job.id)).toEqual(['booster-1', 'booster-0']);
    });

    it('bounds the done jobs', () => {
        expect(printJobs(longQueue, 200).doneJobs).toHaveLength(MAX_DONE_JOB_COUNT);
    });

    it('counts the jobs of a request that have left the done jobs', () => {
        const progress = getRequestProgress(printJobs(longQueue, 201), 'draft');

        expect(progress).toMatchObject({ printedCount: 200, totalCount: 360 });
    });

    it('drops the totals of a request with its last done job', () => {
        expect(Object.keys(printJobs(longQueue, 200).requestTotals)).toEqual(['draft']);
    });

    it('keeps neither the content nor the thumbnail of a secret job', () => {
        const queue = printJobs(addRequest(EMPTY_QUEUE, 'role', { isSecret: true }), 1);

        expect(queue.doneJobs[0]).toMatchObject({ content: null, thumbnail: null });
    });
});

describe('getRequestProgress', () => {
    it('counts the jobs ahead of the request', () => {
        const queue = addRequest(boosterQueue, 'draft', { priority: 'batch' });

        expect(getRequestProgress(queue, 'draft').jobsAheadCount).toBe(3);
    });

    it('reports the text fallback of an earlier job', () => {
        const queue = printJobs(completeFirstJob(startFirstJob(boosterQueue, true)), 2);

        expect(getRequestProgress(queue, 'booster').hasTextFallback).toBe(true);
    });
});

describe('getQueueStatus', () => {
    it.each([
        ['idle', EMPTY_QUEUE, true],
        ['printing', boosterQueue, true],
        ['pausing', pauseQueue(printingQueue), true],
        ['paused', pauseQueue(boosterQueue), true],
        ['failed', failedQueue, true],
        ['noPrinter', boosterQueue, false]
    ])('returns %s', (expectedStatus, queue, hasPrinter) => {
        expect(getQueueStatus(queue, hasPrinter)).toBe(expectedStatus);
    });
});
