import { once } from 'node:events';
import net from 'node:net';

import { createPrinterTransports } from '../createPrinterTransports';
import { createTcpLink } from '../createTcpLink';
import { getSimulatedPrinter } from 'dev/printerSimulator';
import { systemClock } from 'Platform/systemClock';
import { isCleanPrint } from 'test/createPrinterFixture';
import { createTestApp } from 'test/createTestApp';

// react-native-tcp-socket implements the interface of Node's net module, so these tests use real loopback sockets.

const SEGMENT_LENGTH = 1024;

let server;

/** Returns a Printer whose address is a new server on the loopback interface. */
async function startServer(handleSocket) {
    server = net.createServer(handleSocket).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return { ...getSimulatedPrinter(), address: `127.0.0.1:${server.address().port}` };
}

/** `simulatedPrinter` must have no delays, so that its buffer is empty again after each segment. */
function attachSocket(simulatedPrinter, socket) {
    simulatedPrinter.attachClient({ onReply: (bytes) => socket.write(bytes), onBufferSpace: () => {} });
    socket.on('data', (bytes) => {
        for (let offset = 0; offset < bytes.length; offset += SEGMENT_LENGTH) {
            simulatedPrinter.receiveBytes(bytes.subarray(offset, offset + SEGMENT_LENGTH));
        }
    });
}

/** Returns `raster` centered on the paper, with the dot of each real-time command's DLE moved by one position. */
function getExpectedRaster({ width, height, bytes }, paperWidth) {
    const [rowLength, paperRowLength] = [width / 8, paperWidth / 8];
    const marginLength = Math.floor((paperRowLength - rowLength) / 2);
    const paperBytes = new Uint8Array(paperRowLength * height);
    bytes.forEach((byte, index) => {
        paperBytes[Math.floor(index / rowLength) * paperRowLength + marginLength + (index % rowLength)] = byte;
    });
    const isCommand = (index) => paperBytes[index] === 0x10 && [0x04, 0x05, 0x14].includes(paperBytes[index + 1]);
    return { width: paperWidth, height, bytes: paperBytes.map((byte, index) => (isCommand(index) ? 0x08 : byte)) };
}

afterEach(() => {
    server.close();
});

it('prints a dithered raster dot for dot through a loopback socket', async () => {
    const printerTransports = createPrinterTransports({ tcpSocket: net, clock: systemClock });
    const { managers, printerSimulator } = await createTestApp({ printerTransports });
    await managers.printer.connectPrinter(
        await startServer((socket) => attachSocket(printerSimulator.printers[0], socket))
    );
    const { rasters } = await managers.prints.renderContent({ type: 'test' });

    await managers.printer.printRasters(rasters);
    await managers.printer.releaseConnection();

    const pieces = printerSimulator.getPieces();
    expect(rasters[0].bytes.some((byte) => byte !== 0)).toBe(true);
    expect(pieces.map((piece) => isCleanPrint(piece, getExpectedRaster(rasters[0], piece.width)))).toEqual([true]);
});

it('rejects with unreachable when the connection is refused', async () => {
    const printer = await startServer();
    await once(server.close(), 'close');

    await expect(createTcpLink(net, printer).openConnection()).rejects.toMatchObject({ code: 'unreachable' });
});

it('refuses to write after the printer has closed the socket', async () => {
    const link = createTcpLink(net, await startServer((socket) => socket.once('data', () => socket.end())));
    await link.openConnection();
    await link.sendBytes(Uint8Array.of(0));

    await new Promise(link.subscribeToClose);

    expect(link.getStatus()).toBe('closed');
    await expect(link.sendBytes(Uint8Array.of(0))).rejects.toMatchObject({ code: 'connectionLost' });
});
