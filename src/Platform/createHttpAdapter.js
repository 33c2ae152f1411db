import { version } from '../../package.json';
import { runCancellable, throwIfCancelled } from 'Utils/cancellation';
import { isDiskFullError, NETWORK_ERROR_CODES } from 'Utils/downloadErrors';
import { createCodedError } from 'Utils/errors';

const SCRYFALL_URL_PATTERN = /^https:\/\/([a-z0-9-]+\.)*scryfall\.(com|io)\//;
const HEADERS = { 'User-Agent': `Spellslip/${version}`, Accept: '*/*' };
const REQUEST_TIMEOUT_MS = 20000;
// React Native stores and sends cookies unless `withCredentials` is false.
const AXIOS_CONFIG = { headers: HEADERS, timeout: REQUEST_TIMEOUT_MS, validateStatus: null, withCredentials: false };
const DEFAULT_RETRY_LIMIT = 3;
const FIRST_RETRY_DELAY_MS = 500;
const RATE_LIMIT_DELAY_MS = 30000;

function getStatusErrorCode(status) {
    if (status === 429) return 'rateLimited';
    if (status === 408) return 'timeout';
    return status >= 500 ? 'serverError' : 'refused';
}

function getTransportErrorCode(error) {
    const description = `${error.code} ${error.message}`;
    if (isDiskFullError(error)) return 'diskFull';
    // -1001 is NSURLErrorTimedOut, whose message is in the device's language.
    return /timeout|timed out|-1001/i.test(description) ? 'timeout' : 'offline';
}

/**
 * The app's only access to the internet. Requests go to Scryfall alone, and are retried with exponential backoff.
 * After a 429, no request starts for 30 s. Failures have one of NETWORK_ERROR_CODES, 'refused', 'unrecognized' (another
 * host), 'diskFull' or 'cancelled'.
 *
 * Every method takes the options `signal`, `retryLimit` and `onRetry(errorCode)`, which precedes each wait.
 */
export function createHttpAdapter(axios, { files, clock }) {
    let rateLimitEndTime = 0;

    function waitForDelay(delayMs, signal) {
        return runCancellable(signal, (resolve) => {
            const timerId = clock.setTimeout(resolve, delayMs);
            return () => clock.clearTimeout(timerId);
        });
    }

    async function attemptRequest(url, sendRequest, { signal, onRetry }) {
        if (clock.getTime() < rateLimitEndTime) {
            onRetry?.('rateLimited');
            await waitForDelay(Math.min(rateLimitEndTime - clock.getTime(), RATE_LIMIT_DELAY_MS), signal);
        }
        const { status, data } = await sendRequest().catch((error) => {
            throwIfCancelled(signal);
            throw createCodedError(getTransportErrorCode(error), `GET ${url} failed: ${error.message}`);
        });
        if (status === 200) return data;
        if (status === 429) rateLimitEndTime = clock.getTime() + RATE_LIMIT_DELAY_MS;
        throw createCodedError(getStatusErrorCode(status), `GET ${url} returned status ${status}`);
    }

    async function requestWithRetries(url, options, sendRequest) {
        if (!SCRYFALL_URL_PATTERN.test(url)) throw createCodedError('unrecognized', `${url} is not a Scryfall address`);
        const { signal, onRetry, retryLimit = DEFAULT_RETRY_LIMIT } = options;
        for (let retryCount = 0; ; retryCount++) {
            try {
                return await attemptRequest(url, sendRequest, options);
            } catch (error) {
                if (retryCount === retryLimit || !NETWORK_ERROR_CODES.includes(error.code)) throw error;
                onRetry?.(error.code);
                await waitForDelay(FIRST_RETRY_DELAY_MS * 2 ** retryCount, signal);
            }
        }
    }

    function getBody(url, responseType, options) {
        const config = { ...AXIOS_CONFIG, responseType, signal: options.signal };
        return requestWithRetries(url, options, () => axios.get(url, config));
    }

    return {
        /** A body that is not JSON resolves as text. */
        getJson: (url, options) => getBody(url, undefined, options),
        getBytes: async (url, options) => new Uint8Array(await getBody(url, 'arraybuffer', options)),

        /** Streams the body to the file at `path`, which axios cannot do, and resolves its size in bytes. */
        downloadFile: (url, { path, onProgress, ...options }) =>
            requestWithRetries(url, options, async () => {
                const { signal } = options;
                const result = await files.downloadFile({ url, path, headers: HEADERS, signal, onProgress });
                return { status: result.statusCode, data: result.bytesWritten };
            })
    };
}
