import { encodeBase64 } from 'Utils/encoding';

/**
 * Implements `downloadFile` and `stopDownload` of @dr.pogodin/react-native-fs on `fetchUrl`, as iOS behaves: the file
 * appears only when it is complete, and a transfer that fails after its first bytes calls `resumable` without
 * settling its promise.
 */
export function createFakeDownloader({ fileSystem, fetchUrl }) {
    const abortControllers = [];

    async function receiveBody(response, { progress, resumable }, jobId) {
        const contentLength = Number(response.headers.get('content-length'));
        const reader = response.body.getReader();
        const chunks = [];
        let bytesWritten = 0;
        try {
            for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
                if (abortControllers[jobId].signal.aborted) throw new Error('Download has been aborted');
                chunks.push(chunk.value);
                bytesWritten += chunk.value.length;
                progress?.({ jobId, contentLength, bytesWritten });
            }
        } catch (error) {
            if (bytesWritten === 0) throw error;
            resumable?.({ jobId });
            return new Promise(() => {});
        }
        return new Uint8Array(await new Blob(chunks).arrayBuffer());
    }

    async function transferFile(options, jobId) {
        const { fromUrl, toFile, headers } = options;
        const response = await fetchUrl(fromUrl, { headers, signal: abortControllers[jobId].signal });
        if (!response.ok) return { jobId, statusCode: response.status, bytesWritten: 0 };

        const bytes = await receiveBody(response, options, jobId);
        await fileSystem.writeFile(toFile, encodeBase64(bytes));
        return { jobId, statusCode: response.status, bytesWritten: bytes.length };
    }

    return {
        downloadFile(options) {
            const jobId = abortControllers.push(new AbortController()) - 1;
            return { jobId, promise: transferFile(options, jobId) };
        },
        stopDownload: (jobId) => abortControllers[jobId].abort(new Error('Download has been aborted'))
    };
}
