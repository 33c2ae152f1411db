import { decodeBase64, encodeBase64 } from 'Utils/encoding';

const DEFAULT_MTU = 23;
const ATT_HEADER_LENGTH = 3;
const NOTIFICATION_LATENCY_MS = 8;

const PHOMEMO_PACKET_LENGTH = 182;
const PHOMEMO_CREDIT = [0x01, 0x01];

/** The GATT state of one connection. `printer` is undefined for a device that is not a simulated printer. */
export function createBleConnection({ model, printer, scheduleEvent, onDisconnect }) {
    const isPhomemo = model.firmware === 'phomemo';
    const monitors = new Set();
    let replyServiceUuid = null;
    let owedCreditCount = 0;

    /** A Phomemo returns a write's credit once it has room for another packet. */
    function grantCredits() {
        while (owedCreditCount > 0 && printer.getFreeLength() >= PHOMEMO_PACKET_LENGTH) {
            owedCreditCount--;
            printer.sendReply(PHOMEMO_CREDIT);
        }
    }

    /** Replies come only on the service that was written to. */
    function notifyMonitors(bytes) {
        monitors.forEach(({ serviceUuid, listener }) => {
            if (isPhomemo || serviceUuid === replyServiceUuid) listener(null, { value: encodeBase64(bytes) });
        });
    }

    const client = {
        onReply: (bytes) => scheduleEvent(() => notifyMonitors(bytes), NOTIFICATION_LATENCY_MS),
        onBufferSpace: grantCredits,
        onDisconnect
    };
    printer?.attachClient(client);

    const connection = {
        model,
        mtu: DEFAULT_MTU,
        isDiscovered: false,
        addMonitor(serviceUuid, listener) {
            const monitor = { serviceUuid, listener };
            monitors.add(monitor);
            if (isPhomemo) {
                printer.sendReply(PHOMEMO_CREDIT);
                printer.sendReply([0x02, PHOMEMO_PACKET_LENGTH, 0x00]);
                printer.sendReply([0x1a, 0x3b, 0x01, 0x04]);
            }
            return { remove: () => monitors.delete(monitor) };
        },
        /** A value that exceeds the MTU is truncated. */
        writeValue(serviceUuid, base64Value) {
            replyServiceUuid = serviceUuid;
            printer.receiveBytes(decodeBase64(base64Value).subarray(0, connection.mtu - ATT_HEADER_LENGTH));
            if (isPhomemo) owedCreditCount++;
            grantCredits();
        },
        closeConnection(error) {
            printer?.detachClient(client);
            monitors.forEach(({ listener }) => listener(error, null));
            monitors.clear();
        }
    };
    return connection;
}
