import { createStore } from 'zustand/vanilla';

import { createJobRunner } from './PrintQueue/createJobRunner';
import { openQueueStorage } from 'Data/User/printQueue';
import { createCardRequest, createJobs } from 'Domain/Printing/Queue/createJobs';
import { getPhotoPaths } from 'Domain/Printing/Queue/selectors';
import * as transitions from 'Domain/Printing/Queue/transitions';
import { createId } from 'Utils/random';

/** Holds the print queue. The state of `store` is a Queue; see Domain/Printing/Queue/types. */
export function createPrintQueueManager({ adapters, userStorage, settings, wakeLock, printer, prints, artworks }) {
    const { clock, files, haptics } = adapters;
    const queueStorage = openQueueStorage(userStorage);
    const store = createStore(() => transitions.EMPTY_QUEUE);
    const jobRunner = createJobRunner({ store, updateProgress, printer, prints, wakeLock, haptics });

    function deletePhoto(path) {
        files.removePath(path).catch(() => userStorage.reportProblem({ kind: 'saveFailed', name: path }));
    }

    /** Applies `transition`, and deletes the photos of the jobs that it drops once `saveState` has succeeded. */
    async function applyTransition(transition, saveState) {
        const previousPhotoPaths = getPhotoPaths(store.getState());
        store.setState(transition);
        const photoPaths = getPhotoPaths(store.getState());
        const unusedPhotoPaths = [...previousPhotoPaths].filter((path) => !photoPaths.has(path));
        if (await saveState(store.getState())) unusedPhotoPaths.forEach(deletePhoto);
    }

    function updateProgress(transition) {
        applyTransition(transition, queueStorage.saveProgress);
    }

    function editJobs(transition) {
        applyTransition(transition, queueStorage.saveQueue);
        jobRunner.advanceQueue();
    }

    function handlePrinterChange(state, previousState) {
        const hasBecomeReady = state.connectionStatus === 'ready' && previousState.connectionStatus !== 'ready';
        if (hasBecomeReady) store.setState(transitions.clearPrinterError);
        if (state.printer !== previousState.printer) jobRunner.invalidatePreparation();
    }

    async function loadState() {
        store.setState(await queueStorage.loadQueue());
        settings.store.subscribe(jobRunner.invalidatePreparation);
        printer.store.subscribe(handlePrinterChange);
    }

    /**
     * Adds one job per item of `jobRequests` and returns the request id that they share.
     *
     * @param {import('Domain/Printing/Queue/types').JobRequest[]} jobRequests
     * @param {{ priority?: 'immediate' | 'batch' }} [options]
     */
    function enqueueJobs(jobRequests, { priority = 'immediate' } = {}) {
        const requestId = createId(adapters);
        const jobs = createJobs(jobRequests, { requestId, priority, createdAt: clock.getTime() });
        editJobs((queue) => transitions.insertJobs(queue, jobs));
        return requestId;
    }

    /** Enqueues `quantity` copies of `card`. Without `artwork`, each copy is dealt its own. Returns the request id. */
    function printCard(card, { quantity = 1, part = 'whole', artwork } = {}) {
        const createRequest = () => createCardRequest(card, artwork ?? artworks.selectArtwork(card), part);
        return enqueueJobs(Array.from({ length: quantity }, createRequest));
    }

    /** Enqueues one whole copy of each of `cards`, with a dealt artwork. Returns the request id. */
    function printCards(cards) {
        return enqueueJobs(cards.map((card) => createCardRequest(card, artworks.selectArtwork(card), 'whole')));
    }

    /** Removes the unprinted and done jobs of a card that no longer exists. */
    function removeCardJobs(cardId) {
        const isCardJob = (job) => job.content?.cardId === cardId;
        editJobs((queue) => transitions.removeDoneJobs(transitions.removeJobs(queue, isCardJob), isCardJob));
    }

    function removeJobs(isMatch) {
        editJobs((queue) => transitions.removeJobs(queue, isMatch));
    }

    /** A job that is already printing completes. */
    function pauseQueue() {
        store.setState(transitions.pauseQueue);
        jobRunner.advanceQueue();
    }

    function resumeQueue() {
        store.setState(transitions.resumeQueue);
        jobRunner.advanceQueue();
    }

    return {
        store,
        loadState,
        enqueueJobs,
        printCard,
        printCards,
        pauseQueue,
        resumeQueue,
        removeCardJobs,
        removeJob: (jobId) => removeJobs((job) => job.id === jobId),
        cancelRequest: (requestId) => removeJobs((job) => job.requestId === requestId),
        moveJob: (jobId, targetIndex) => editJobs((queue) => transitions.moveJob(queue, jobId, targetIndex)),
        clearQueue: () => editJobs(transitions.clearQueue)
    };
}
