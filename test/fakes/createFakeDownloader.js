import { encodeBase64 } from 'Utils/encoding';

/** Implements `downloadFile` and `stopDownload` of @dr.pogodin/react-native-fs on `fetchUrl`. */
export function createFakeDownloader({ fileSystem, fetchUrl }) {
    const abortControllers = [];

    async function transferFile({ fromUrl, toFile, headers, begin, progress }, jobId) {
        const response = await fetchUrl(fromUrl, { headers, signal: abortControllers[jobId].signal });
        const statusCode = response.status;
        if (!response.ok) return { jobId, statusCode, bytesWritten: 0 };

        const contentLength = Number(response.headers.get('content-length'));
        begin?.({ jobId, statusCode, contentLength });
        await fileSystem.writeFile(toFile, '');
        let bytesWritten = 0;
        const reader = response.body.getReader();
        for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
            await fileSystem.appendFile(toFile, encodeBase64(chunk.value));
            bytesWritten += chunk.value.length;
            progress?.({ jobId, contentLength, bytesWritten });
        }
        return { jobId, statusCode, bytesWritten };
    }

    return {
        downloadFile(options) {
            const jobId = abortControllers.push(new AbortController()) - 1;
            return { jobId, promise: transferFile(options, jobId) };
        },
        stopDownload: (jobId) => abortControllers[jobId].abort(new Error('Download has been aborted'))
    };
}
