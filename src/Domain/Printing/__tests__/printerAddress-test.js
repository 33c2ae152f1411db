import { parsePrinterAddress, splitPrinterAddress } from '../printerAddress';

it.each([
    '192.168.1.50',
    '192.168.1.50:9100',
    '192.168.1.50:',
    '192.168.1.50.',
    '  192.168.1.50\n',
    '192. 168. 1. 50',
    '192 . 168 . 1 . 50 : 9100',
    '192 168 1 50',
    '192 168 1 50 9100',
    '192,168,1,50',
    '192-168-1-50',
    '192.168.001.050',
    '１９２．１６８．１．５０：９１００',
    '192。168。1。50',
    '192.168.1.50 9100',
    '192.168.1.50 port 9100',
    '192.168.1.50, port: 9100',
    'tcp://192.168.1.50',
    'TCP:192.168.1.50',
    'http:192.168.1.50',
    'http:/192.168.1.50',
    'http//192.168.1.50',
    'socket://192.168.1.50:9100/',
    'Http://192.168.1.50/PRESENTATION/HTML/TOP?page=1',
    'https://192.168.1.50:443',
    'ipp://192.168.1.50:631/ipp/print',
    'IP Address : 192.168.1.50',
    'ip 192.168.1.50',
    '“192.168.1.50”',
    '\u200e192.168.1.50\u00a0'
])('reads %j as 192.168.1.50:9100', (text) => {
    expect(parsePrinterAddress(text)).toEqual({ address: '192.168.1.50:9100' });
});

it.each([
    ['10.0.0.7:4000', '10.0.0.7', 4000],
    ['10.0.0.7 4000', '10.0.0.7', 4000],
    ['EPSON1A2B3C.local.', 'epson1a2b3c.local', 9100],
    ['ip-printer:9101', 'ip-printer', 9101],
    ['fd00::1:2', 'fd00::1:2', 9100],
    ['tcp://[FD00::2]:9101', 'fd00::2', 9101]
])('connects %j to host %s and port %i', (text, host, port) => {
    expect(splitPrinterAddress(parsePrinterAddress(text).address)).toEqual({ host, port });
});

it.each([
    ['  ', 'empty'],
    ['192.168.1', 'invalidIp'],
    ['192.168.1.256', 'invalidIp'],
    ['192.168.1.5o', 'invalidIp'],
    ['192.168.1.50.7', 'invalidIp'],
    ['192.168.1 50', 'invalidIp'],
    ['192.168.1.5 7', 'invalidIp'],
    ['0.0.0.0', 'unassigned'],
    ['255.255.255.0', 'subnetMask'],
    ['00-26-11-12-34-56', 'macAddress'],
    ['00:26:AB:12:34:56', 'macAddress'],
    ['00-26-ab-12-34-56', 'macAddress'],
    ['my printer', 'invalidHost'],
    ['http://', 'invalidHost'],
    ['192.168.1.50:70000', 'invalidPort'],
    ['192.168.1.50:91oo', 'invalidPort']
])('refuses %j as %s', (text, errorCode) => {
    expect(parsePrinterAddress(text)).toEqual({ errorCode });
});

it('refuses text that is longer than any address', () => {
    expect(parsePrinterAddress('a'.repeat(100000))).toEqual({ errorCode: 'invalidHost' });
});
