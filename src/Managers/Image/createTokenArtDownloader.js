import { getDownloadErrorCode, REPLY_ERROR_CODES } from 'Utils/downloadErrors';

const MEAN_IMAGE_BYTES = 100000;
const MEAN_ART_CROP_BYTES = 60000;
const MEAN_THUMBNAIL_BYTES = 14000;
const WORKER_COUNT = 2;

/**
 * Downloads every token's thumbnail and artworks, and reports to the image manager's `store`. With the option
 * `isLargeText`, an artwork is its art crop, which such prints use in place of the card image.
 */
export function createTokenArtDownloader({ store, files, catalog, getCachedPath, requestImage }) {
    let controller = null;

    /** Resolves the token images that are not on the device, and an estimate of their total size. */
    async function findMissingTokenArt({ isLargeText = false } = {}) {
        const selectMissing = (sources) => [...new Set(sources)].filter((source) => source && !getCachedPath(source));
        const imageSets = await catalog.loadTokenImages();
        const images = selectMissing(imageSets.map(({ normal, art }) => (isLargeText ? art : normal)));
        const bytesPerImage = isLargeText ? MEAN_ART_CROP_BYTES : MEAN_IMAGE_BYTES;
        const thumbnails = selectMissing(catalog.store.getState().tokens.map(({ thumbnail }) => thumbnail));
        return {
            sources: [...thumbnails, ...images],
            estimatedBytes: thumbnails.length * MEAN_THUMBNAIL_BYTES + images.length * bytesPerImage
        };
    }

    function cancelTokenArtDownload() {
        controller?.abort();
        controller = null;
        store.setState({ tokenArtProgress: null });
    }

    async function downloadTokenArt(options) {
        if (controller) return;
        controller = new AbortController();
        const { signal } = controller;
        const { sources } = await findMissingTokenArt(options);
        const totalCount = sources.length;
        let completedCount = 0;
        let skippedCount = 0;

        /** One bad reply is counted. Any other failure would repeat for every image, so it ends the download. */
        async function handleFailure(error) {
            if (REPLY_ERROR_CODES.includes(error.code)) {
                skippedCount++;
                return;
            }
            const tokenArtError = await getDownloadErrorCode(error, files);
            if (signal.aborted) return;
            store.setState({ tokenArtError });
            cancelTokenArtDownload();
        }

        async function runWorker() {
            while (sources.length > 0 && !signal.aborted) {
                store.setState({ tokenArtProgress: { completedCount, totalCount } });
                await requestImage(sources.shift(), signal).catch(handleFailure);
                completedCount++;
            }
        }

        store.setState({ tokenArtError: null, skippedTokenArtCount: 0 });
        await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
        if (signal.aborted) return;
        controller = null;
        store.setState({ tokenArtProgress: null, skippedTokenArtCount: skippedCount });
    }

    return {
        estimateMissingTokenArtBytes: async (options) => (await findMissingTokenArt(options)).estimatedBytes,
        downloadTokenArt,
        cancelTokenArtDownload
    };
}
