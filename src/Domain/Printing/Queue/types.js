/**
 * @typedef {object} JobRequest What a caller asks to print.
 * @property {string} title Shown in the queue. A secret job's title must not reveal its content.
 * @property {import('Domain/Cards/types').ImageSource | null} thumbnail
 * @property {import('Domain/Printing/types').PrintContent} content
 * @property {boolean} [isSecret]
 *
 * @typedef {object} PrintJob
 * @property {string} id
 * @property {string} requestId Shared by the jobs that were enqueued together.
 * @property {'immediate' | 'batch'} priority
 * @property {'queued' | 'printing' | 'failed' | 'done'} status A cancelled job is removed.
 * @property {string} title
 * @property {import('Domain/Cards/types').ImageSource | null} thumbnail
 * @property {import('Domain/Printing/types').PrintContent | null} content Null once a secret job is done.
 * @property {boolean} [isCancelled] Set on a job that is removed while it prints. It is not stored or retried.
 * @property {boolean} isSecret
 * @property {boolean} isTextFallback True when the image was unavailable at the last attempt to get it.
 * @property {number} createdAt Milliseconds since the Unix epoch.
 *
 * @typedef {object} RequestTotals
 * @property {number} printedCount
 * @property {boolean} hasTextFallback
 *
 * @typedef {object} Queue
 * @property {PrintJob[]} jobs The unprinted jobs in print order. Only the first can have the status 'printing'.
 * @property {PrintJob[]} doneJobs Newest first; at most MAX_DONE_JOB_COUNT.
 * @property {Record<string, RequestTotals>} requestTotals By request id. Outlives the request's oldest done jobs.
 * @property {number} printedCount The jobs printed since the queue was last empty.
 * @property {boolean} isPaused
 * @property {boolean} isRestored True while the queue is paused because the app restarted.
 * @property {string | null} errorCode The failure that paused the queue.
 */
export {};
