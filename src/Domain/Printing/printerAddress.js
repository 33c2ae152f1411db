const RAW_PRINT_PORT = 9100;
const MAX_PORT = 65535;
const MAX_ADDRESS_LENGTH = 300;

/** An address copied from a browser or a print dialog names these ports, which do not accept raw print data. */
const NON_RAW_PORTS = [80, 443, 515, 631];

const LABEL_PATTERN = /^(?:ip(?:v4)?(?: address)?|address|host)\s*[:=\s]\s*(?=\S+[.,:])/;
/** Also matches a scheme that lacks its colon or a slash. */
const SCHEME_PATTERN = /^(?:[a-z]+:\/+|[a-z]*\/\/|(?:https?|tcp):)/;
/** A shorter number after a bare space is more likely a split octet than a port. */
const TRAILING_PORT_PATTERN = /([^\s.,:])(?:,?\s+port:?\s*(\d+)|\s+(\d{4,}))$/;
const HOST_NAME_LABEL_PATTERN = /^[a-z\d_](?:[a-z\d_-]*[a-z\d_])?$/;

/** Returns the four octets without leading zeros, which printers' status sheets add and resolvers read as octal. */
function normalizeIpv4(host) {
    const octets = host.split('.');
    const isValid = octets.length === 4 && octets.every((octet) => /^\d{1,3}$/.test(octet) && Number(octet) <= 255);
    return isValid ? octets.map(Number).join('.') : null;
}

function isIpv6(host) {
    const halves = host.split('::');
    const groups = halves.flatMap((half) => (half === '' ? [] : half.split(':')));
    const hasValidLength = halves.length === 1 ? groups.length === 8 : halves.length === 2 && groups.length < 8;
    return hasValidLength && groups.every((group) => /^[a-f\d]{1,4}$/.test(group));
}

/** Splits 'host', 'host:port', '[IPv6]' or '[IPv6]:port'. Any other text is returned as the host. */
function splitHostAndPort(text) {
    const match = /^\[(.*)\](?::(.*))?$/.exec(text) ?? /^([^:]*):([^:]*)$/.exec(text);
    return match ? { host: match[1], portText: match[2] } : { host: text };
}

/** Removes everything around the host and port. Decimal keypads in many locales offer a comma instead of a dot. */
function extractAuthority(text) {
    return text
        .normalize('NFKC')
        .toLowerCase()
        .replace(/[\u200b-\u200f\u202a-\u202e"'“”‘’<>]/g, '')
        .trim()
        .replace(LABEL_PATTERN, '')
        .replace(/^(\d+)[\s-]+(\d+)[\s-]+(\d+)[\s-]+(\d+)(?![\w.-])/, '$1.$2.$3.$4')
        .replace(TRAILING_PORT_PATTERN, '$1:$2$3')
        .replace(/\s*([.,。:/])\s*/g, '$1')
        .replace(SCHEME_PATTERN, '')
        .replace(/[/?#].*$/, '')
        .replace(/[,。]/g, '.')
        .replace(/\.(?=:|$)/, '');
}

function parseHost(host) {
    if (/^[\d.]+$/.test(host)) {
        const ipv4 = normalizeIpv4(host);
        if (ipv4 === '0.0.0.0') return { errorCode: 'unassigned' };
        if (ipv4?.startsWith('255.')) return { errorCode: 'subnetMask' };
        return ipv4 ? { host: ipv4 } : { errorCode: 'invalidIp' };
    }
    if (/^([a-f\d]{2}[:-]){5}[a-f\d]{2}$/.test(host)) return { errorCode: 'macAddress' };
    if (isIpv6(host)) return { host: `[${host}]` };
    if (/^\d+\.\d+\./.test(host)) return { errorCode: 'invalidIp' };
    const isHostName = host.split('.').every((label) => HOST_NAME_LABEL_PATTERN.test(label));
    return isHostName ? { host } : { errorCode: 'invalidHost' };
}

/**
 * Converts a typed or pasted network address to 'host:port'.
 *
 * @returns {{ address: string } |
 *     { errorCode: 'empty' | 'invalidIp' | 'unassigned' | 'macAddress' | 'invalidHost' | 'invalidPort' }}
 */
export function parsePrinterAddress(text) {
    if (text.trim() === '') return { errorCode: 'empty' };
    if (text.length > MAX_ADDRESS_LENGTH) return { errorCode: 'invalidHost' };

    const { host: hostText, portText } = splitHostAndPort(extractAuthority(text));
    const { host, errorCode } = parseHost(hostText);
    if (errorCode) return { errorCode };
    if (!portText) return { address: `${host}:${RAW_PRINT_PORT}` };

    const port = Number(portText);
    if (!/^\d+$/.test(portText) || port < 1 || port > MAX_PORT) return { errorCode: 'invalidPort' };
    return { address: `${host}:${NON_RAW_PORTS.includes(port) ? RAW_PRINT_PORT : port}` };
}

/** Returns the host and port of an `address` that parsePrinterAddress produced. */
export function splitPrinterAddress(address) {
    const { host, portText } = splitHostAndPort(address);
    return { host, port: Number(portText) };
}
