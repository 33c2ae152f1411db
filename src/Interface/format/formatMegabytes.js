const BYTES_PER_MEGABYTE = 1e6;

/** Returns the number for a text in MB: whole from 10 upward, and with one decimal below. */
export function formatMegabytes(byteCount) {
    const megabytes = byteCount / BYTES_PER_MEGABYTE;
    return String(megabytes >= 10 ? Math.round(megabytes) : Math.ceil(megabytes * 10) / 10);
}
