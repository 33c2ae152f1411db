import { setImmediate as flushPromises } from 'node:timers/promises';

import { createStore } from 'zustand/vanilla';

import { createTestApp } from './createTestApp';
import { createPrintQueueManager } from 'Managers/PrintQueueManager';

export const PAIRED_PRINTER = { name: 'Scripted printer' };

/** A printer manager whose `attempts` stay pending until the test settles them. */
function createScriptedPrinter(pairedPrinter) {
    const attempts = [];
    return {
        attempts,
        store: createStore(() => ({ printer: pairedPrinter })),
        prepareConnection: jest.fn(),
        releaseConnection: jest.fn(),
        printRasters: ([title], { onTransmitted }) =>
            new Promise((resolve, reject) => attempts.push({ title, onTransmitted, resolve, reject }))
    };
}

/** Starts the print queue manager and its storage with a scripted printer and renderer. */
export async function startScriptedQueue({ pairedPrinter = PAIRED_PRINTER, fileSystem } = {}) {
    const app = await createTestApp({ fileSystem });
    const printer = createScriptedPrinter(pairedPrinter);
    const prints = {
        renderContent: jest.fn(async ({ title }) => ({ rasters: [title], isTextFallback: false })),
        prefetchContent: jest.fn(async () => ({ isTextFallback: false }))
    };
    const queue = createPrintQueueManager({ ...app.managers, adapters: app.adapters, printer, prints });
    await queue.loadState();

    return {
        ...app,
        ...queue,
        printer,
        prints,
        getState: queue.store.getState,
        getSentTitles: () => printer.attempts.map(({ title }) => title),
        getRenderedTitles: () => prints.renderContent.mock.calls.map(([{ title }]) => title),
        restartScriptedQueue: () => flushPromises().then(() => startScriptedQueue({ fileSystem: app.fileSystem })),
        async enqueueTitles(titles, options) {
            const requests = titles.map((title) => ({ title, content: { type: 'header', title } }));
            return flushPromises(queue.enqueueJobs(requests, options));
        },
        async endTransmission() {
            await flushPromises(printer.attempts.at(-1).onTransmitted());
        },
        async confirmPrints(count = 1) {
            await flushPromises();
            for (let index = 0; index < count; index++) await flushPromises(printer.attempts.at(-1).resolve());
        },
        async failPrint(code) {
            await flushPromises(printer.attempts.at(-1).reject(Object.assign(new Error(code), { code })));
        }
    };
}
