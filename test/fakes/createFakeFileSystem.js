import { createFakeDownloader } from './createFakeDownloader';

const DOCUMENT_DIRECTORY = '/data/files';
const TEMPORARY_DIRECTORY = '/data/tmp';
const CAPACITY_BYTES = 8e9;
const DIRECTORY = null;

function createFileError(code, description, path) {
    return Object.assign(new Error(`${code}: ${description}, '${path}'`), { code });
}

/**
 * An in-memory stand-in for @dr.pogodin/react-native-fs, with the 'base64' encoding only.
 *
 * @param {object} options
 * @param {'ios' | 'android'} [options.platform] iOS refuses to move onto an existing file; Android overwrites it.
 * @param {Map<string, string | null>} [options.entries] A binary string per file path, and null per directory path.
 * @param {(path: string, content: string | null | undefined) => unknown} [options.onChange] Undefined is a removal.
 * @param {typeof fetch} [options.fetchUrl] Performs the requests of `downloadFile`.
 */
export function createFakeFileSystem({ platform = 'ios', entries = new Map(), onChange = () => {}, fetchUrl } = {}) {
    /** `mutationLimit` simulates a killed process: the first write past it is torn, and later ones have no effect. */
    const faults = { isDiskFull: false, mutationLimit: Infinity };
    let mutationCount = 0;
    entries.set(DOCUMENT_DIRECTORY, DIRECTORY).set(TEMPORARY_DIRECTORY, DIRECTORY);

    const getParentPath = (path) => path.slice(0, path.lastIndexOf('/'));
    const listTree = (path) => [...entries.keys()].filter((key) => key === path || key.startsWith(`${path}/`));

    function getEntry(path) {
        if (!entries.has(path)) throw createFileError('ENOENT', 'no such file or directory', path);
        return entries.get(path);
    }

    function setEntry(path, content) {
        if (content === undefined) entries.delete(path);
        else entries.set(path, content);
        return onChange(path, content);
    }

    function countMutation(path) {
        mutationCount++;
        if (mutationCount > faults.mutationLimit) throw createFileError('EINTR', 'process terminated', path);
    }

    async function writeContent(path, existingContent, base64) {
        getEntry(getParentPath(path));
        const content = atob(base64);
        const isTorn = faults.isDiskFull || mutationCount === faults.mutationLimit;
        if (isTorn) setEntry(path, existingContent + content.slice(0, content.length >> 1));
        countMutation(path);
        if (faults.isDiskFull) throw createFileError('ENOSPC', 'No space left on device', path);
        await setEntry(path, existingContent + content);
    }

    function describeEntry(path) {
        const content = getEntry(path);
        return {
            name: path.slice(path.lastIndexOf('/') + 1),
            path,
            size: content?.length ?? 0,
            isFile: () => content !== DIRECTORY,
            isDirectory: () => content === DIRECTORY
        };
    }

    const fileSystem = {
        entries,
        faults,
        getMutationCount: () => mutationCount,

        DocumentDirectoryPath: DOCUMENT_DIRECTORY,
        TemporaryDirectoryPath: TEMPORARY_DIRECTORY,
        exists: async (path) => entries.has(path),
        stat: async (path) => describeEntry(path),
        getFSInfo: async () => ({ totalSpace: CAPACITY_BYTES, freeSpace: faults.isDiskFull ? 0 : CAPACITY_BYTES }),
        readFile: async (path) => btoa(getEntry(path)),
        read: async (path, length, position) => btoa(getEntry(path).slice(position, position + length)),
        writeFile: (path, base64) => writeContent(path, '', base64),
        appendFile: (path, base64) => writeContent(path, entries.get(path) ?? '', base64),

        async readDir(path) {
            getEntry(path);
            return listTree(path)
                .filter((key) => getParentPath(key) === path)
                .map(describeEntry);
        },

        async mkdir(path) {
            if (entries.has(path)) return;
            await fileSystem.mkdir(getParentPath(path));
            countMutation(path);
            if (faults.isDiskFull) throw createFileError('ENOSPC', 'No space left on device', path);
            await setEntry(path, DIRECTORY);
        },

        async unlink(path) {
            getEntry(path);
            countMutation(path);
            await Promise.all(listTree(path).map((key) => setEntry(key, undefined)));
        },

        async moveFile(sourceUri, destinationPath) {
            const sourcePath = sourceUri.replace('file://', '');
            const content = getEntry(sourcePath);
            getEntry(getParentPath(destinationPath));
            if (content === DIRECTORY) throw createFileError('EISDIR', 'not a file', sourcePath);
            if (platform === 'ios' && entries.has(destinationPath)) {
                throw createFileError('ENSCOCOAERRORDOMAIN516', 'an item with the same name exists', destinationPath);
            }
            countMutation(sourcePath);
            await Promise.all([setEntry(destinationPath, content), setEntry(sourcePath, undefined)]);
        }
    };

    return Object.assign(fileSystem, createFakeDownloader({ fileSystem, fetchUrl }));
}
