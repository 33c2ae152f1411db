/**
 * Stores one JSON text at `path`. iOS cannot rename over a file, so a write has three steps: write the pending
 * file, remove the current file, rename. The current file always wins; the pending file counts only without it.
 *
 * @returns {import('./createStoredDocument').TextStorage}
 */
export function createFileStorage(files, path) {
    const pendingPath = `${path}.pending`;

    async function isPendingFileComplete() {
        if (!(await files.hasPath(pendingPath))) return false;
        const binaryString = atob(await files.readBase64(pendingPath));
        try {
            JSON.parse(binaryString);
            return true;
        } catch {
            return false;
        }
    }

    /** Completes a write that stopped before its rename. Resolves whether `path` exists afterwards. */
    async function recoverFile() {
        if (await files.hasPath(path)) return true;
        if (!(await isPendingFileComplete())) return false;
        await files.moveFile(pendingPath, path);
        return true;
    }

    return {
        name: path,
        readText: async () => ((await recoverFile()) ? files.readText(path) : null),
        archiveText: (suffix) => files.moveFile(path, path + suffix),
        async replaceText(text) {
            await recoverFile();
            await files.writeText(pendingPath, text);
            await files.removePath(path);
            await files.moveFile(pendingPath, path);
        }
    };
}
