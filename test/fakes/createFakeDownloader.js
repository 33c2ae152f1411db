import { encodeBase64 } from 'Utils/encoding';

/**
 * Implements `downloadFile` and `stopDownload` of @dr.pogodin/react-native-fs on `fetchUrl`. When a transfer fails
 * after its first bytes, Android leaves the partial file and rejects, whereas iOS leaves no file, calls `resumable`
 * and never settles the promise.
 */
export function createFakeDownloader({ fileSystem, fetchUrl, platform = 'ios' }) {
    const abortControllers = [];

    async function writeChunks(path, chunks) {
        await fileSystem.writeFile(path, encodeBase64(new Uint8Array(await new Blob(chunks).arrayBuffer())));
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
