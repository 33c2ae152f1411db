import { hasPrintingJob } from 'Domain/Printing/Queue/selectors';

const isStopped = (queue) => queue.jobs.length === 0 || (queue.isPaused && !hasPrintingJob(queue));

/** Resolves with the print queue's state once it satisfies `isExpected`: by default, once it is empty or paused. */
export function waitForQueue({ managers: { printQueue } }, isExpected = isStopped) {
    return new Promise((resolve) => {
        const unsubscribe = printQueue.store.subscribe(checkQueue);
        checkQueue(printQueue.store.getState());

        function checkQueue(queue) {
            if (!isExpected(queue)) return;
            unsubscribe();
            resolve(queue);
        }
    });
}
