import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { createTokenArtDownloader } from './Image/createTokenArtDownloader';
import { getImagePath, listImages, removeImages, writeImage } from 'Data/Catalog/imageFiles';
import { throwIfCancelled } from 'Utils/cancellation';

// Each priority has its own queue, so an image for a print never waits behind thumbnails or prefetches.
const URGENT_CONCURRENCY = 3;
const VISIBLE_CONCURRENCY = 4;
const PREFETCH_CONCURRENCY = 2;
const RETRY_LIMIT = 1;

const isRemoteSource = (source) => source.includes('://');

/** Downloads each card image once, and keeps it in the files directory. */
export function createImageManager({ adapters, catalog }) {
    const { files, http } = adapters;
    const store = createStore(() => ({
        imageCount: 0,
        storedBytes: 0,
        /** @type {{ completedCount: number, totalCount: number } | null} */
        tokenArtProgress: null,
        tokenArtError: null,
        /** The number of images that the last complete token art download could not get. */
        skippedTokenArtCount: 0
    }));
    const limitUrgent = pLimit(URGENT_CONCURRENCY);
    const limitVisible = pLimit(VISIBLE_CONCURRENCY);
    const limitPrefetch = pLimit(PREFETCH_CONCURRENCY);
    const downloadsByPath = new Map();
    let cachedPaths = new Set();
    let directoryScan = null;

    async function scanDirectory() {
        // An unreadable directory counts as empty, and its images are downloaded again.
        const images = await listImages(files).catch(() => []);
        cachedPaths = new Set(images.map(({ path }) => path));
        store.setState({ imageCount: images.length, storedBytes: images.reduce((sum, { size }) => sum + size, 0) });
    }

    function loadState() {
        directoryScan ??= scanDirectory();
        return directoryScan;
    }

    /** Returns the relative path of `source` when it is on the device, else null. */
    function getCachedPath(source) {
        if (!isRemoteSource(source)) return source;
        const path = getImagePath(source);
        return cachedPaths.has(path) ? path : null;
    }

    async function downloadImage(url, path) {
        const bytes = await http.getBytes(url, { retryLimit: RETRY_LIMIT });
        await writeImage(files, path, bytes);
        cachedPaths.add(path);
        store.setState((state) => ({ imageCount: cachedPaths.size, storedBytes: state.storedBytes + bytes.length }));
        return path;
    }

    async function requestImage(source, limitConcurrency, signal) {
        await loadState();
        const path = getImagePath(source);
        const findImage = () => getCachedPath(source) ?? downloadsByPath.get(path);

        function startDownload() {
            throwIfCancelled(signal);
            const download = downloadImage(source, path).finally(() => downloadsByPath.delete(path));
            downloadsByPath.set(path, download);
            return download;
        }

        return findImage() ?? limitConcurrency(() => findImage() ?? startDownload());
    }

    /**
     * Resolves the relative path of `source`, downloading it if necessary. Aborting `signal` drops a request that is
     * still queued; a download that has started completes, since other callers may share it.
     */
    function cacheImage(source, { isUrgent = false, signal } = {}) {
        return requestImage(source, isUrgent ? limitUrgent : limitVisible, signal);
    }

    /** Like `cacheImage` at the lowest priority, but resolves null on failure. */
    function prefetchImage(source) {
        return requestImage(source, limitPrefetch).catch(() => null);
    }

    const tokenArtDownloader = createTokenArtDownloader({
        store,
        files,
        catalog,
        getCachedPath,
        requestImage: (source, signal) => requestImage(source, limitPrefetch, signal)
    });

    /** Removes every downloaded image. The player's own photos are stored elsewhere. */
    function clearImages() {
        tokenArtDownloader.cancelTokenArtDownload();
        directoryScan = removeImages(files).then(scanDirectory, scanDirectory);
        return directoryScan;
    }

    return { store, loadState, getCachedPath, cacheImage, prefetchImage, clearImages, ...tokenArtDownloader };
}
