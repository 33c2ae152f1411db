const REPORT_INTERVAL_MS = 250;
const MIN_SAMPLE_SPAN_MS = 1000;
/** Older samples are dropped, so that time in the background does not distort the estimate. */
const MAX_SAMPLE_AGE_MS = 10000;

/**
 * @typedef {object} UpdateProgress
 * @property {'connecting' | 'downloading' | 'importing' | 'indexing'} phase
 * @property {number} completedBytes
 * @property {number} totalBytes 0 in a phase without a size.
 * @property {number | null} secondsLeft Of this phase.
 * @property {string | null} retryCause The error code of the request that is about to be repeated.
 */

function estimateSecondsLeft(samples, totalBytes) {
    const first = samples[0];
    const last = samples[samples.length - 1];
    const spanMs = last.time - first.time;
    if (spanMs < MIN_SAMPLE_SPAN_MS || last.completedBytes <= first.completedBytes) return null;
    const bytesPerSecond = (1000 * (last.completedBytes - first.completedBytes)) / spanMs;
    return Math.max(0, Math.ceil((totalBytes - last.completedBytes) / bytesPerSecond));
}

/** Returns a function that adds the time left to raw progress, and passes it to `onReport` a few times a second. */
export function createProgressReporter(clock, onReport) {
    let samples = [];

    return function reportProgress({ phase, completedBytes = 0, totalBytes = 0, retryCause = null }) {
        const time = clock.getTime();
        const previous = samples[samples.length - 1];
        if (previous?.phase === phase && !retryCause && time - previous.time < REPORT_INTERVAL_MS) return;

        samples = samples.filter((sample) => sample.phase === phase && time - sample.time <= MAX_SAMPLE_AGE_MS);
        samples.push({ phase, time, completedBytes });
        const secondsLeft = estimateSecondsLeft(samples, totalBytes);
        onReport({ phase, completedBytes, totalBytes, secondsLeft, retryCause });
    };
}
