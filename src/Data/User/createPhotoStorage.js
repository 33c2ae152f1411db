import { DOWNLOAD_DIRECTORY, USER_DIRECTORY } from 'Constants/storage';
import { createId } from 'Utils/random';

const PHOTO_DIRECTORY = `${USER_DIRECTORY}/token-photos`;
const DRAFT_DIRECTORY = `${DOWNLOAD_DIRECTORY}/draft-photos`;

/** Stores the photos of custom tokens. A picked photo is a draft until its token is saved. */
export function createPhotoStorage({ files, clock, random }) {
    const getStoredPath = (path) => path.replace(DRAFT_DIRECTORY, PHOTO_DIRECTORY);

    /** Resolves the draft's path. */
    async function importDraft({ uri, extension }) {
        const path = `${DRAFT_DIRECTORY}/${createId({ clock, random })}.${extension}`;
        await files.createDirectory(DRAFT_DIRECTORY);
        await files.importFile(uri, path);
        return path;
    }

    /** Copies each draft among `paths` to its stored path. The drafts remain, so that a failed save can be repeated. */
    async function storeDrafts(paths) {
        await files.createDirectory(PHOTO_DIRECTORY);
        for (const draftPath of paths.filter((path) => path.startsWith(DRAFT_DIRECTORY))) {
            await files.writeBase64(getStoredPath(draftPath), await files.readBase64(draftPath));
        }
    }

    /** Never rejects: a file that remains only takes up space. */
    function removePhotos(paths) {
        return Promise.allSettled(paths.map(files.removePath));
    }

    return {
        getStoredPath,
        importDraft,
        storeDrafts,
        removePhotos,
        removeDrafts: () => removePhotos([DRAFT_DIRECTORY])
    };
}
