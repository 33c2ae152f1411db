import { createStore } from 'zustand/vanilla';

import { createProgressReporter } from './Catalog/createProgressReporter';
import {
    findCurrentGeneration,
    hasUnfinishedGeneration,
    readManifest,
    removeStaleGenerations
} from 'Data/Catalog/catalogGenerations';
import { downloadCatalog, fetchBulkEntry } from 'Data/Catalog/downloadCatalog';
import { openCatalog } from 'Data/Catalog/openCatalog';
import { getDownloadErrorCode } from 'Utils/downloadErrors';
import { i18n } from 'Utils/i18n';

/** After a longer update the player has probably returned to the board, so a notice reports the result. */
const NOTICE_THRESHOLD_MS = 15000;

/** Owns the downloaded card data. Each `load` method waits for `loadState`, and resolves empty without data. */
export function createCatalogManager({ adapters, notices, wakeLock }) {
    const { files, http, clock } = adapters;
    const store = createStore(() => ({
        /** @type {'loading' | 'missing' | 'ready'} */
        status: 'loading',
        tokens: [],
        cardCount: 0,
        skippedCount: 0,
        /** The time of Scryfall's export, in ISO 8601. */
        dataVersion: null,
        /** The time of the import, in milliseconds since the Unix epoch. */
        updatedAt: null,
        /** True once an update has confirmed that Scryfall has nothing newer. */
        isUpToDate: false,
        /** @type {import('./Catalog/createProgressReporter').UpdateProgress | null} */
        update: null,
        /** A result of getDownloadErrorCode, 'unreadable' (damaged data), 'interrupted' (a killed update) or null. */
        updateError: null
    }));
    let catalog = null;
    let isCatalogDamaged = false;
    let initialLoad = null;
    let runningUpdate = null;

    function activateCatalog(openedCatalog) {
        catalog = openedCatalog;
        isCatalogDamaged = false;
        const { cardCount, skippedCount, dataVersion, updatedAt } = catalog.manifest;
        const { tokens } = catalog;
        store.setState({ status: 'ready', tokens, cardCount, skippedCount, dataVersion, updatedAt });
    }

    async function openStoredCatalog() {
        try {
            const directory = await findCurrentGeneration(files);
            if (directory) activateCatalog(await openCatalog(files, directory, await readManifest(files, directory)));
            else store.setState({ status: 'missing' });
            if (await hasUnfinishedGeneration(files)) store.setState({ updateError: 'interrupted' });
        } catch {
            store.setState({ status: 'missing', updateError: 'unreadable' });
        }
        await removeStaleGenerations(files);
    }

    function loadState() {
        initialLoad ??= openStoredCatalog();
        return initialLoad;
    }

    async function readCatalog(readValue, emptyValue) {
        await loadState();
        const readingCatalog = catalog;
        try {
            return readingCatalog ? await readValue(readingCatalog) : emptyValue;
        } catch {
            // An update that finished during the read has removed the old files.
            if (catalog !== readingCatalog) return readCatalog(readValue, emptyValue);
            if (!isCatalogDamaged) announceError('unreadable');
            isCatalogDamaged = true;
            store.setState({ updateError: 'unreadable', isUpToDate: false });
            return emptyValue;
        }
    }

    function announceError(errorCode) {
        const cause = i18n.t(`catalog.errors.${errorCode}.title`);
        notices.showNotice({ message: i18n.t('catalog.failedNotice', { cause }), tone: 'danger' });
    }

    async function replaceCatalog(signal) {
        const onProgress = createProgressReporter(clock, (update) => store.setState({ update }));
        onProgress({ phase: 'connecting' });
        await loadState();
        const bulkEntry = await fetchBulkEntry(http, { signal, onProgress });
        if (isCatalogDamaged || bulkEntry.dataVersion !== catalog?.manifest.dataVersion) {
            activateCatalog(await downloadCatalog(adapters, bulkEntry, { signal, onProgress }));
        }
    }

    async function runUpdate(signal) {
        const noticeTime = clock.getTime() + NOTICE_THRESHOLD_MS;
        store.setState({ updateError: null, isUpToDate: false });
        wakeLock.setWakeLock('catalog', true);
        const result = await replaceCatalog(signal).then(
            () => ({ isUpToDate: true, updateError: null }),
            async (error) => ({
                isUpToDate: false,
                updateError: signal.aborted ? null : await getDownloadErrorCode(error, files)
            })
        );
        await removeStaleGenerations(files);
        wakeLock.setWakeLock('catalog', false);
        runningUpdate = null;
        store.setState({ ...result, update: null });

        if (clock.getTime() >= noticeTime) {
            if (result.isUpToDate) notices.showNotice({ message: i18n.t('catalog.readyNotice'), tone: 'success' });
            if (result.updateError) announceError(result.updateError);
        }
        return result.isUpToDate;
    }

    /** Resolves whether the data is now up to date. A failure keeps the old data and sets `updateError`. */
    function updateCardData() {
        if (!runningUpdate) {
            const controller = new AbortController();
            runningUpdate = { controller, completion: runUpdate(controller.signal) };
        }
        return runningUpdate.completion;
    }

    return {
        store,
        loadState,
        waitUntilLoaded: loadState,
        updateCardData,
        cancelUpdate: () => runningUpdate?.controller.abort(),
        getNameIndex: () => catalog?.nameIndex ?? null,
        loadCard: (id) => readCatalog((source) => source.loadCard(id), null),
        loadMomirCardIds: (manaValue) => readCatalog((source) => source.loadMomirCardIds(manaValue), []),
        loadTokenImages: () => readCatalog((source) => source.loadTokenImages(), []),
        loadCardList: () => readCatalog((source) => source.loadCardList(), null),
        loadSets: () => readCatalog((source) => source.loadSets(), []),
        loadSetCards: (setCode) => readCatalog((source) => source.loadSetCards(setCode), []),
        loadModeCards: () => readCatalog((source) => source.loadModeCards(), { schemes: [], planes: [], phenomena: [] })
    };
}
