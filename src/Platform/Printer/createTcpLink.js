import { createLinkLifecycle } from './createLinkLifecycle';
import { systemClock } from '../systemClock';
import { splitPrinterAddress } from 'Domain/Printing/printerAddress';
import { createPrinterError } from 'Domain/Printing/printerErrors';
import { encodeBase64 } from 'Utils/encoding';
import { waitForDuration } from 'Utils/time';

const CHUNK_LENGTH = 8192;
/** iOS truncates the option to whole seconds. */
const CONNECT_TIMEOUT_MS = 5000;

const LOCAL_NETWORK_ATTEMPT_COUNT = 6;
const LOCAL_NETWORK_RETRY_DELAY_MS = 1000;
const MAX_DENIAL_DELAY_MS = 500;

/** iOS reports a missing local network permission as an immediate EHOSTUNREACH. An absent host takes seconds. */
function getConnectErrorCode(error, elapsedMs) {
    const isDenied = error.message === 'No route to host' && elapsedMs < MAX_DENIAL_DELAY_MS;
    return isDenied ? 'localNetworkDenied' : 'unreachable';
}

/**
 * A raw TCP connection to `printer`, whose address is 'host:port'.
 *
 * @param tcpSocket The react-native-tcp-socket module.
 * @returns {import('./createLinkLifecycle').PrinterLink}
 */
export function createTcpLink(tcpSocket, printer, clock = systemClock) {
    const { runOperation, markOpen, emitReply, linkMethods } = createLinkLifecycle(clock);
    const { closeConnection, subscribeToClose } = linkMethods;
    let socket = null;

    subscribeToClose(() => socket?.destroy());

    function handleDisconnection(cause) {
        closeConnection(createPrinterError('connectionLost', cause));
    }

    /** Resolves with null when connected, or with the error of this attempt. */
    function connectSocket() {
        const startTime = clock.getTime();
        // The `interface` option is omitted: on Android it binds the whole process to Wi-Fi, downloads included.
        const options = { ...splitPrinterAddress(printer.address), connectTimeout: CONNECT_TIMEOUT_MS };
        return new Promise((resolve) => {
            socket = tcpSocket.createConnection(options, () => {
                socket.on('data', emitReply);
                // A write after any of these events crashes the app on Android.
                ['end', 'close', 'error'].forEach((eventName) => socket.on(eventName, handleDisconnection));
                resolve(null);
            });
            socket.on('error', (error) => {
                resolve(createPrinterError(getConnectErrorCode(error, clock.getTime() - startTime), error));
            });
        });
    }

    /** The attempt that makes iOS ask for local network access fails, so a denial is retried while the player answers. */
    async function openConnection() {
        for (let attempt = 1; ; attempt++) {
            const error = await runOperation(connectSocket, { timeoutCode: 'unreachable' });
            if (!error) break;
            if (error.code !== 'localNetworkDenied' || attempt === LOCAL_NETWORK_ATTEMPT_COUNT) {
                closeConnection(error);
                throw error;
            }
            await waitForDuration(clock, LOCAL_NETWORK_RETRY_DELAY_MS);
        }
        markOpen();
        socket.setNoDelay(true);
    }

    /** The library passes base64 text straight to native code, but converts a byte array in JavaScript. */
    function writeChunk(chunk) {
        return new Promise((resolve) => {
            socket.write(encodeBase64(chunk), 'base64', (error) => (error ? handleDisconnection(error) : resolve()));
        });
    }

    async function sendBytes(bytes) {
        for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
            await runOperation(() => writeChunk(bytes.subarray(offset, offset + CHUNK_LENGTH)));
        }
    }

    return { ...linkMethods, openConnection, sendBytes };
}
