import { encodeBase64 } from 'Utils/encoding';
import { createCodedError } from 'Utils/errors';

/**
 * Implements `downloadFile` and `stopDownload` of @dr.pogodin/react-native-fs on `fetchUrl`. When a transfer fails
 * after its first bytes, Android leaves the partial file and rejects, whereas iOS leaves no file, calls `resumable`
 * and never settles the promise.
 */
export function createFakeDownloader({ fileSystem, fetchUrl }) {
    const { platform } = fileSystem;
    const abortControllers = [];

    async function writeChunks(path, chunks) {
        const base64 = encodeBase64(new Uint8Array(await new Blob(chunks).arrayBuffer()));
        await fileSystem.writeFile(path, base64).catch((error) => {
            // On iOS, NSURLSession writes the file and reports its own error.
            throw platform === 'ios' ? createCodedError('NSPOSIXErrorDomain:28', 'No space left on device') : error;
        });
    }

    async function transferFile({ fromUrl, toFile, headers, progress, resumable }, jobId) {
        const { signal } = abortControllers[jobId];
        const response = await fetchUrl(fromUrl, { headers, signal });
        if (!response.ok) return { jobId, statusCode: response.status, bytesWritten: 0 };

        const contentLength = Number(response.headers.get('content-length'));
        const reader = response.body.getReader();
        const chunks = [];
        let bytesWritten = 0;
        try {
            for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
                if (signal.aborted) throw new Error('Download has been aborted');
                chunks.push(chunk.value);
                bytesWritten += chunk.value.length;
                progress?.({ jobId, contentLength, bytesWritten });
            }
        } catch (error) {
            if (platform === 'android') await writeChunks(toFile, chunks);
            if (platform === 'android' || bytesWritten === 0) throw error;
            resumable?.({ jobId });
            return new Promise(() => {});
        }
        await writeChunks(toFile, chunks);
        return { jobId, statusCode: response.status, bytesWritten };
    }

    return {
        downloadFile(options) {
            const jobId = abortControllers.push(new AbortController()) - 1;
            return { jobId, promise: transferFile(options, jobId) };
        },
        stopDownload: (jobId) => abortControllers[jobId].abort()
    };
}
