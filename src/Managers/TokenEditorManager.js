import { createPhotoStorage } from 'Data/User/createPhotoStorage';
import { createId } from 'Utils/random';

/** @typedef {'permissionDenied' | 'failed' | 'unreadable' | 'tooMany'} PhotoErrorCode */

/** Saves and deletes custom tokens together with their photos, artwork preferences and print jobs. */
export function createTokenEditorManager({ adapters, customTokens, artworks, printQueue }) {
    const photoStorage = createPhotoStorage(adapters);

    /**
     * Opens the photo library and keeps up to `maxCount` photos as drafts. `errorCode` explains any missing photo.
     *
     * @returns {Promise<{ paths: string[], errorCode: PhotoErrorCode | null }>}
     */
    async function pickPhotos(maxCount) {
        const paths = [];
        try {
            const photos = await adapters.photoPicker.pickPhotos(maxCount);
            const readablePhotos = photos.filter(({ isReadable }) => isReadable);
            for (const photo of readablePhotos.slice(0, maxCount)) paths.push(await photoStorage.importDraft(photo));
            if (readablePhotos.length > maxCount) return { paths, errorCode: 'tooMany' };
            return { paths, errorCode: readablePhotos.length < photos.length ? 'unreadable' : null };
        } catch (error) {
            return { paths, errorCode: error.code === 'permissionDenied' ? error.code : 'failed' };
        }
    }

    async function removePhotos(paths) {
        await artworks.removePreferences(paths);
        await photoStorage.removePhotos(paths);
    }

    /** Saves a validated `draft` as a new token, or over the token with `tokenId`. Resolves false on failure. */
    async function saveDraft(draft, tokenId = `custom-${createId(adapters)}`) {
        const storedToken = customTokens.findToken(tokenId);
        const previousPaths = storedToken?.photoPaths ?? [];
        const photoPaths = draft.photoPaths.map(photoStorage.getStoredPath);
        const createdAt = storedToken?.createdAt ?? adapters.clock.getTime();

        const isSaved = await photoStorage.storeDrafts(draft.photoPaths).then(
            () => customTokens.saveToken({ ...draft, id: tokenId, photoPaths, createdAt }),
            () => false
        );
        if (isSaved) await removePhotos(previousPaths.filter((path) => !photoPaths.includes(path)));
        else await photoStorage.removePhotos(photoPaths.filter((path) => !previousPaths.includes(path)));
        return isSaved;
    }

    /** Resolves false on failure, and then removes nothing. */
    async function deleteToken(tokenId) {
        const { photoPaths } = customTokens.findToken(tokenId);
        if (!(await customTokens.removeToken(tokenId))) return false;
        printQueue.removeCardJobs(tokenId);
        await removePhotos(photoPaths);
        return true;
    }

    return { pickPhotos, saveDraft, deleteToken, removeDraftPhotos: photoStorage.removeDrafts };
}
