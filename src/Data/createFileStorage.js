import { hasCompleteJson } from './hasCompleteJson';

/**
 * Stores one JSON text at `path`. A text is stored as soon as its pending file is complete, because that file takes
 * precedence until it has been moved to `path`. The move cannot be the commit: iOS does not rename over a file, and
 * Android falls back to a copy, which a full disk tears.
 *
 * @returns {import('./createStoredDocument').TextStorage & { appendText: (text: string) => Promise<void> }}
 */
export function createFileStorage(files, path) {
    const pendingPath = `${path}.pending`;
    /** Whichever of `path` and `pendingPath` holds the stored text. Null until the first access. */
    let currentPath = null;

    async function findCurrentPath() {
        currentPath ??= (await hasCompleteJson(files, pendingPath)) ? pendingPath : path;
        return currentPath;
    }

    async function movePendingFile() {
        if ((await findCurrentPath()) === path) return;
        await files.removePath(path);
        await files.moveFile(pendingPath, path);
        currentPath = path;
    }

    return {
        name: path,

        /** Changes no file, so that it also works on a full disk. */
        async readText() {
            const sourcePath = await findCurrentPath();
            return (await files.hasPath(sourcePath)) ? files.readText(sourcePath) : null;
        },

        async replaceText(text) {
            await movePendingFile();
            await files.writeText(pendingPath, text);
            currentPath = pendingPath;
            // `text` is already stored, and the next write repeats a failed move.
            await movePendingFile().catch(() => {});
        },

        async appendText(text) {
            await movePendingFile();
            await files.appendText(path, text);
        },

        async archiveText(suffix) {
            await movePendingFile();
            await files.moveFile(path, path + suffix);
        }
    };
}
