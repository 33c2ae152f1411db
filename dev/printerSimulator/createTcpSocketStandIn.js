import { createByteQueue } from './createByteQueue';
import { decodeBase64 } from 'Utils/encoding';

const PRINT_PORT = 9100;
const CONNECT_DURATION_MS = 20;
const LATENCY_MS = 2;
const BYTES_PER_MS = 500;
const SEGMENT_LENGTH = 8192;
const SEND_BUFFER_LENGTH = 32768;

/** A Socket of react-native-tcp-socket. `printer` is undefined when no device has the address. */
function createSocket({ printer, options, faults, scheduleEvent }) {
    const listeners = { connect: [], data: [], error: [], end: [], close: [] };
    const sendBuffer = createByteQueue(SEND_BUFFER_LENGTH);
    const pendingWrites = [];
    let state = 'pending';
    let isTransmitting = false;

    const emitEvent = (eventName, value) => listeners[eventName].forEach((listener) => listener(value));

    /** Unsent bytes are discarded, and the callbacks of pending writes never run. */
    function closeSocket(errorMessage) {
        if (state === 'closed') return;
        state = 'closed';
        printer?.detachClient(client);
        if (errorMessage) emitEvent('error', new Error(errorMessage));
        scheduleEvent(() => emitEvent('close'), 0);
    }

    function deliverSegment(length) {
        if (state === 'open' && !faults.isStalled) printer.receiveBytes(sendBuffer.takeBytes(length));
        isTransmitting = false;
        transmitBytes();
    }

    /** A write's callback means only that the send buffer took its bytes. The printer's buffer limits the rate. */
    function transmitBytes() {
        if (state !== 'open') return;
        while (pendingWrites.length > 0 && pendingWrites[0].bytes.length <= sendBuffer.getFreeLength()) {
            const { bytes, callback } = pendingWrites.shift();
            sendBuffer.pushBytes(bytes);
            Promise.resolve().then(() => callback());
        }
        const length = Math.min(sendBuffer.getLength(), printer.getFreeLength(), SEGMENT_LENGTH);
        if (isTransmitting || length === 0 || faults.isStalled) return;
        isTransmitting = true;
        scheduleEvent(() => deliverSegment(length), Math.max(LATENCY_MS, length / BYTES_PER_MS));
    }

    const client = {
        onReply: (bytes) => scheduleEvent(() => state === 'open' && emitEvent('data', bytes), LATENCY_MS),
        onBufferSpace: transmitBytes,
        onDisconnect: () => closeSocket('Connection reset')
    };

    function finishConnecting() {
        if (state !== 'pending') return;
        if (faults.isLocalNetworkDenied) return closeSocket('No route to host');
        if (!printer || faults.isPoweredOff) {
            return scheduleEvent(() => closeSocket('Attempt to connect to host timed out'), options.connectTimeout);
        }
        if (options.port !== PRINT_PORT) return closeSocket('Connection refused');
        printer.dropConnection();
        printer.attachClient(client);
        state = 'open';
        emitEvent('connect');
    }

    function assertOpen() {
        if (state !== 'open') throw new Error('Socket is closed.');
    }

    scheduleEvent(finishConnecting, CONNECT_DURATION_MS);

    return {
        on: (eventName, listener) => listeners[eventName].push(listener),
        setNoDelay: assertOpen,
        destroy: () => closeSocket(),
        write(data, encoding, callback) {
            assertOpen();
            pendingWrites.push({ bytes: encoding === 'base64' ? decodeBase64(data) : data, callback });
            transmitBytes();
        }
    };
}

/** A stand-in for the react-native-tcp-socket module, on a network that holds only the simulated `printers`. */
export function createTcpSocketStandIn({ printers, faults, scheduleEvent }) {
    return {
        createConnection(options, onConnect) {
            const printer = printers.find(({ model }) => model.host === options.host);
            const socket = createSocket({ printer, options, faults, scheduleEvent });
            socket.on('connect', onConnect);
            return socket;
        }
    };
}
