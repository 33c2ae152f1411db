import { createFakeDownloader } from './createFakeDownloader';
import { createCodedError } from 'Utils/errors';

const DOCUMENT_DIRECTORY = '/data/files';
const TEMPORARY_DIRECTORY = '/data/tmp';
const CAPACITY_BYTES = 8e9;
const DIRECTORY = null;

const IOS_NO_SPACE = ['NSCocoaErrorDomain:640', 'There isn’t enough space'];
const ANDROID_NO_SPACE = ['RNFS', 'write failed: ENOSPC (No space left on device)'];

/** The code and message of each method's rejection on a full disk. Three of them do not name the cause. */
const DISK_FULL_ERRORS = {
    ios: {
        writeFile: ['ENOENT', 'ENOENT: no such file or directory'],
        appendFile: ['RNFS:0', 'The operation couldn’t be completed. (RNFS error 0.)'],
        mkdir: IOS_NO_SPACE,
        moveFile: IOS_NO_SPACE
    },
    android: {
        writeFile: ANDROID_NO_SPACE,
        appendFile: ANDROID_NO_SPACE,
        mkdir: ['RNFS', 'Directory could not be created'],
        moveFile: ANDROID_NO_SPACE
    }
};

const getParentPath = (path) => path.slice(0, path.lastIndexOf('/'));
const getFirstHalf = (sequence) => sequence.slice(0, sequence.length >> 1);

/**
 * An in-memory stand-in for @dr.pogodin/react-native-fs, with the 'base64' encoding only.
 *
 * Once `faults.mutationLimit` mutations have run, `faults.faultAtLimit` applies. With 'kill', the next mutation is
 * left half done and later ones have no effect. With 'diskFull', only `unlink` succeeds, and writes are torn.
 *
 * @param {object} options
 * @param {'ios' | 'android'} [options.platform] Selects the errors and the behavior of `moveFile`.
 * @param {Map<string, string | null>} [options.entries] A binary string per file path, and null per directory path.
 * @param {(path: string, content: string | null | undefined) => unknown} [options.onChange] Undefined is a removal.
 * @param {typeof fetch} [options.fetchUrl] Performs the requests of `downloadFile`.
 */
export function createFakeFileSystem({ platform = 'ios', entries = new Map(), onChange = () => {}, fetchUrl } = {}) {
    const faults = { isDiskFull: false, mutationLimit: Infinity, faultAtLimit: 'kill' };
    let mutationCount = 0;
    entries.set(DOCUMENT_DIRECTORY, DIRECTORY).set(TEMPORARY_DIRECTORY, DIRECTORY);

    const listDescendants = (path) => [...entries.keys()].filter((key) => key.startsWith(`${path}/`));

    /** @returns {'killedDuring' | 'killedBefore' | 'diskFull' | null} The fault of the next mutation. */
    function getNextFault() {
        if (mutationCount < faults.mutationLimit) return faults.isDiskFull ? 'diskFull' : null;
        if (faults.faultAtLimit === 'diskFull') return 'diskFull';
        return mutationCount === faults.mutationLimit ? 'killedDuring' : 'killedBefore';
    }

    /** Counts one mutation, and returns its fault. */
    function startMutation() {
        const fault = getNextFault();
        mutationCount++;
        return fault;
    }

    function throwIfFaulty(fault, methodName) {
        if (fault === 'diskFull') throw createCodedError(...DISK_FULL_ERRORS[platform][methodName]);
        if (fault) throw createCodedError('EINTR', `The process was killed before ${methodName} returned`);
    }

    function getEntry(path) {
        if (!entries.has(path)) throw createCodedError('ENOENT', `ENOENT: no such file or directory, open '${path}'`);
        return entries.get(path);
    }

    function setEntry(path, content) {
        if (content === undefined) entries.delete(path);
        else entries.set(path, content);
        return onChange(path, content);
    }

    const removeEntries = (paths) => Promise.all(paths.map((path) => setEntry(path, undefined)));

    async function writeContent(methodName, path, existingContent, base64) {
        getEntry(getParentPath(path));
        const content = atob(base64);
        const fault = startMutation();
        if (fault !== 'killedBefore') await setEntry(path, existingContent + (fault ? getFirstHalf(content) : content));
        throwIfFaulty(fault, methodName);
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
        platform,
        entries,
        faults,
        startMutation,
        getMutationCount: () => mutationCount,

        DocumentDirectoryPath: DOCUMENT_DIRECTORY,
        TemporaryDirectoryPath: TEMPORARY_DIRECTORY,
        exists: async (path) => entries.has(path),
        stat: async (path) => describeEntry(path),
        readFile: async (path) => btoa(getEntry(path)),
        read: async (path, length, position) => btoa(getEntry(path).slice(position, position + length)),
        writeFile: (path, base64) => writeContent('writeFile', path, '', base64),
        appendFile: (path, base64) => writeContent('appendFile', path, entries.get(path) ?? '', base64),

        async getFSInfo() {
            return { totalSpace: CAPACITY_BYTES, freeSpace: getNextFault() === 'diskFull' ? 0 : CAPACITY_BYTES };
        },

        async readDir(path) {
            getEntry(path);
            return listDescendants(path)
                .filter((key) => getParentPath(key) === path)
                .map(describeEntry);
        },

        async mkdir(path) {
            if (entries.has(path)) return;
            await fileSystem.mkdir(getParentPath(path));
            throwIfFaulty(startMutation(), 'mkdir');
            await setEntry(path, DIRECTORY);
        },

        async unlink(path) {
            getEntry(path);
            const fault = startMutation();
            if (fault === 'killedDuring') await removeEntries(getFirstHalf(listDescendants(path).sort().reverse()));
            if (fault !== 'diskFull') throwIfFaulty(fault, 'unlink');
            await removeEntries([...listDescendants(path), path]);
        },

        /** iOS refuses an existing destination. Android overwrites it, and copies the file when the rename fails. */
        async moveFile(sourceUri, destinationPath) {
            const sourcePath = sourceUri.replace('file://', '');
            const content = getEntry(sourcePath);
            getEntry(getParentPath(destinationPath));
            if (content === DIRECTORY) throw createCodedError('EISDIR', `${sourcePath} is not a file`);
            if (platform === 'ios' && entries.has(destinationPath)) {
                throw createCodedError('NSCocoaErrorDomain:516', `${destinationPath} already exists`);
            }
            const fault = startMutation();
            if (fault === 'diskFull' && platform === 'android') await setEntry(destinationPath, getFirstHalf(content));
            throwIfFaulty(fault, 'moveFile');
            await Promise.all([setEntry(destinationPath, content), removeEntries([sourcePath])]);
        }
    };

    return Object.assign(fileSystem, createFakeDownloader({ fileSystem, fetchUrl }));
}
