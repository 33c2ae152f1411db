import { createStore } from 'zustand/vanilla';

import { USER_DIRECTORY } from 'Constants/storage';
import { getGuideCrop } from 'Domain/Camera/cropGeometry';
import { getPhotoPaths } from 'Domain/Printing/Queue/selectors';
import { i18n } from 'Utils/i18n';
import { createId } from 'Utils/random';

const PHOTO_DIRECTORY = `${USER_DIRECTORY}/copy-photos`;

/**
 * @typedef {object} CopyCameraState
 * @property {'capture' | 'crop' | 'preview'} step
 * @property {boolean} isCapturing
 * @property {{ path: string, aspectRatio: number, guideCrop: object } | null} photo
 * @property {import('Domain/Camera/cropGeometry').Crop | null} crop
 * @property {string | null} requestId Set once the photo is queued. From then on, the print queue deletes its file.
 */
const INITIAL_STATE = { step: 'capture', isCapturing: false, photo: null, crop: null, requestId: null };

/** Holds one photo of a card from its capture until it is queued or discarded. */
export function createCopyCameraManager({ adapters, notices, printQueue }) {
    const { files } = adapters;
    const store = createStore(() => INITIAL_STATE);
    /** The file of the photo that is being captured or edited, and is not queued. */
    let draftPath = null;

    /** Never rejects: the next launch removes a file that remains. */
    function removePhotos(paths) {
        return Promise.allSettled(paths.map(files.removePath));
    }

    /** Removes the photos that a killed process left without a job. Requires the loaded print queue. */
    async function removeOrphanedPhotos() {
        // The directory does not exist before the first photo.
        const entries = await files.listDirectory(PHOTO_DIRECTORY).catch(() => []);
        const usedPaths = getPhotoPaths(printQueue.store.getState()).add(draftPath);
        const paths = entries.map(({ name }) => `${PHOTO_DIRECTORY}/${name}`);
        await removePhotos(paths.filter((path) => !usedPaths.has(path)));
    }

    async function importPhoto(cameraView, viewport, path) {
        await files.createDirectory(PHOTO_DIRECTORY);
        const { uri, photoSize, streamSize } = await cameraView.capturePhoto();
        await files.importFile(uri, path);
        const guideCrop = getGuideCrop({ viewport, photoSize, streamSize });
        return { path, aspectRatio: photoSize.width / photoSize.height, guideCrop };
    }

    /** `cameraView` is the handle of a CameraView of size `viewport`. A failure is reported as a notice. */
    async function capturePhoto(cameraView, viewport) {
        if (draftPath !== null) return;
        const path = `${PHOTO_DIRECTORY}/${createId(adapters)}.jpg`;
        draftPath = path;
        store.setState({ isCapturing: true });

        const photo = await importPhoto(cameraView, viewport, path).catch(() => null);
        const isDiscarded = draftPath !== path;
        if (isDiscarded) {
            await removePhotos([path]);
        } else if (photo) {
            store.setState({ ...INITIAL_STATE, step: 'crop', photo, crop: photo.guideCrop });
        } else {
            notices.showNotice({ message: i18n.t('camera.captureFailed'), tone: 'danger' });
            await discardPhoto();
        }
    }

    /** Returns to the capture step. A photo that is not queued is deleted, even one that is still being captured. */
    async function discardPhoto() {
        const path = draftPath;
        draftPath = null;
        store.setState(INITIAL_STATE);
        if (path !== null) await removePhotos([path]);
    }

    function printPhoto(quantity) {
        const { photo, crop, requestId } = store.getState();
        if (requestId !== null) return;
        const content = { type: 'photo', path: photo.path, crop };
        const jobRequests = Array(quantity).fill({ title: i18n.t('camera.jobTitle'), thumbnail: null, content });
        draftPath = null;
        store.setState({ requestId: printQueue.enqueueJobs(jobRequests) });
    }

    return {
        store,
        removeOrphanedPhotos,
        capturePhoto,
        discardPhoto,
        printPhoto,
        setCrop: (crop) => store.setState({ crop }),
        resetCrop: () => store.setState(({ photo }) => ({ crop: photo.guideCrop })),
        editCrop: () => store.setState({ step: 'crop' }),
        confirmCrop: () => store.setState({ step: 'preview' })
    };
}
