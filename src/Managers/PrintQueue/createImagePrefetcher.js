import { setTextFallback } from 'Domain/Printing/Queue/transitions';

const PREFETCHED_JOB_COUNT = 8;

/** Returns a function that downloads the images of the first jobs, once each, and marks those without one. */
export function createImagePrefetcher({ store, prints }) {
    let requestedJobIds = new Set();

    async function prefetchJob({ id, content }) {
        const { isTextFallback } = await prints.prefetchContent(content);
        store.setState((queue) => setTextFallback(queue, id, isTextFallback));
    }

    return function prefetchImages() {
        const jobs = store.getState().jobs.slice(0, PREFETCHED_JOB_COUNT);
        jobs.filter((job) => job.status === 'queued' && !requestedJobIds.has(job.id)).forEach(prefetchJob);
        requestedJobIds = new Set(jobs.map((job) => job.id));
    };
}
