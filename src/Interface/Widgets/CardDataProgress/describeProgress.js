import { formatMegabytes } from 'Interface/format/formatMegabytes';

/** The part of the bar that each phase fills, in proportion to its usual duration on a phone. */
const PHASE_RANGES = { connecting: [0, 0], downloading: [0, 0.3], importing: [0.3, 0.94], indexing: [0.94, 1] };
const SECONDS_STEP = 5;

function describeTimeLeft(secondsLeft, t) {
    if (secondsLeft === null) return '';
    const seconds = Math.max(SECONDS_STEP, Math.ceil(secondsLeft / SECONDS_STEP) * SECONDS_STEP);
    if (seconds < 60) return t('catalog.progress.secondsLeft', { seconds });
    return t('catalog.progress.minutesLeft', { count: Math.round(seconds / 60) });
}

/** @param {import('Managers/Catalog/createProgressReporter').UpdateProgress} update */
export function describeProgress({ phase, completedBytes, totalBytes, secondsLeft, retryCause }, t) {
    const [start, end] = PHASE_RANGES[phase];
    const sizes = { completed: formatMegabytes(completedBytes), total: formatMegabytes(totalBytes) };
    const retryKey = retryCause === 'rateLimited' ? 'catalog.progress.rateLimited' : 'catalog.progress.retrying';
    return {
        fraction: start + (totalBytes > 0 ? (end - start) * Math.min(1, completedBytes / totalBytes) : 0),
        status: retryCause ? t(retryKey) : t(`catalog.phases.${phase}.status`, sizes),
        timeLeft: describeTimeLeft(secondsLeft, t)
    };
}
