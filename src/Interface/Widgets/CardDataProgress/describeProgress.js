import { formatMegabytes } from 'Interface/format/formatMegabytes';

const SECONDS_STEP = 5;

function describeTimeLeft(secondsLeft, t) {
    if (secondsLeft === null) return '';
    const seconds = Math.max(SECONDS_STEP, Math.ceil(secondsLeft / SECONDS_STEP) * SECONDS_STEP);
    if (seconds < 60) return t('catalog.progress.secondsLeft', { seconds });
    return t('catalog.progress.minutesLeft', { count: Math.round(seconds / 60) });
}

/** @param {import('Managers/Catalog/createProgressReporter').UpdateProgress} update */
export function describeProgress({ phase, completedBytes, totalBytes, secondsLeft, retryCause }, t) {
    const fraction = totalBytes > 0 ? Math.min(1, completedBytes / totalBytes) : 0;
    const sizes = { completed: formatMegabytes(completedBytes), total: formatMegabytes(totalBytes) };
    const retryKey = retryCause === 'rateLimited' ? 'catalog.progress.rateLimited' : 'catalog.progress.retrying';
    return {
        downloadFraction: { connecting: 0, downloading: fraction }[phase] ?? 1,
        importFraction: { importing: fraction, indexing: 1 }[phase] ?? 0,
        status: retryCause ? t(retryKey) : t(`catalog.phases.${phase}.status`, sizes),
        timeLeft: describeTimeLeft(secondsLeft, t)
    };
}
