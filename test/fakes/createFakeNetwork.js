import axios, { AxiosError } from 'axios';

/**
 * Stands in for the internet below axios and react-native-fs. Pass `axios` to createHttpAdapter and `fetchUrl` to
 * createFakeFileSystem.
 *
 * @param {(url: string, init: { headers: object, signal?: AbortSignal }) => Promise<Response>} sendRequest
 */
export function createFakeNetwork(sendRequest) {
    const network = {
        isOffline: false,
        /** Every attempt as `{ url, method, headers, body }`, including those made offline. */
        requests: [],
        /** An optional `(url, sendRequest) => Response`, through which a test delays, alters or replaces replies. */
        interceptRequest: null,
        fetchUrl,
        axios: axios.create({ adapter: sendAxiosRequest })
    };

    async function fetchUrl(url, init) {
        const { method = 'GET', headers, body } = init;
        network.requests.push({ url, method, headers, body });
        if (network.isOffline) throw new TypeError('The Internet connection appears to be offline.');
        const forwardRequest = () => sendRequest(url, init);
        return network.interceptRequest ? network.interceptRequest(url, forwardRequest) : forwardRequest();
    }

    async function sendAxiosRequest(config) {
        try {
            const response = await fetchUrl(axios.getUri(config), {
                method: config.method.toUpperCase(),
                headers: config.headers.toJSON(),
                body: config.data,
                signal: config.signal
            });
            const data = await (config.responseType === 'arraybuffer' ? response.arrayBuffer() : response.text());
            return { status: response.status, headers: {}, data, config };
        } catch {
            throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
        }
    }

    return network;
}
