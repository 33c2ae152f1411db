import { runCancellable } from 'Utils/cancellation';
import { decodeUtf8, encodeUtf8 } from 'Utils/encoding';

const DOWNLOAD_PROGRESS_INTERVAL_MS = 250;
const DOWNLOAD_TIMEOUT_MS = 20000;

/**
 * Wraps @dr.pogodin/react-native-fs. Every path is relative to the app's files directory. Content crosses the
 * library as base64, because its 'utf8' encoding decodes in JavaScript at about 1 MB/s on Hermes.
 */
export function createFileAdapter(fileSystem) {
    const resolvePath = (path) => `${fileSystem.DocumentDirectoryPath}/${path}`;
    const encodeText = (text) => btoa(encodeUtf8(text));

    const hasPath = (path) => fileSystem.exists(resolvePath(path));
    const readBase64 = (path) => fileSystem.readFile(resolvePath(path), 'base64');
    const writeBase64 = (path, base64) => fileSystem.writeFile(resolvePath(path), base64, 'base64');

    return {
        hasPath,
        readBase64,
        writeBase64,
        readBase64Range: (path, position, length) => fileSystem.read(resolvePath(path), length, position, 'base64'),
        readText: async (path) => decodeUtf8(atob(await readBase64(path))),
        writeText: (path, text) => writeBase64(path, encodeText(text)),
        appendText: (path, text) => fileSystem.appendFile(resolvePath(path), encodeText(text), 'base64'),
        getFileSize: async (path) => (await fileSystem.stat(resolvePath(path))).size,
        getFreeSpace: async () => (await fileSystem.getFSInfo()).freeSpace,
        getFileUri: (path) => `file://${resolvePath(path)}`,

        /** Creates missing parent directories too. On Android the manifest's backup rules do the exclusion. */
        createDirectory: (path, { isExcludedFromBackup = false } = {}) =>
            fileSystem.mkdir(resolvePath(path), isExcludedFromBackup ? { NSURLIsExcludedFromBackupKey: true } : {}),

        /** `destinationPath` must not exist: iOS rejects a move that would overwrite. */
        moveFile: (sourcePath, destinationPath) =>
            fileSystem.moveFile(resolvePath(sourcePath), resolvePath(destinationPath)),

        /** Moves a temporary file of the camera or photo picker, at the absolute `sourceUri`, to `path`. */
        importFile: (sourceUri, path) => fileSystem.moveFile(sourceUri, resolvePath(path)),

        /** Removes a file, or a directory with its content. A missing `path` is not an error. */
        async removePath(path) {
            if (await hasPath(path)) await fileSystem.unlink(resolvePath(path));
        },

        async listDirectory(path) {
            const entries = await fileSystem.readDir(resolvePath(path));
            return entries.map((entry) => ({ name: entry.name, size: entry.size, isDirectory: entry.isDirectory() }));
        },

        /**
         * Resolves `{ statusCode, bytesWritten }` for any HTTP status. Rejects at once when `signal` is aborted,
         * because Android notices stopDownload only when the next bytes arrive.
         */
        downloadFile({ url, path, headers, signal, onProgress }) {
            return runCancellable(signal, (resolve, reject) => {
                const { jobId, promise } = fileSystem.downloadFile({
                    fromUrl: url,
                    toFile: resolvePath(path),
                    headers,
                    cacheable: false,
                    connectionTimeout: DOWNLOAD_TIMEOUT_MS,
                    readTimeout: DOWNLOAD_TIMEOUT_MS,
                    progressInterval: DOWNLOAD_PROGRESS_INTERVAL_MS,
                    progress: ({ bytesWritten }) => !signal.aborted && onProgress(bytesWritten),
                    // When a transfer that could be resumed fails, iOS calls this and never settles `promise`.
                    resumable: () => reject(new Error(`The download of ${url} was interrupted`))
                });
                promise.then(resolve, reject);
                return () => fileSystem.stopDownload(jobId);
            });
        }
    };
}
