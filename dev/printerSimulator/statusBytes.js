/** Returns the reply to DLE EOT `queryNumber`. */
export function getRealTimeStatus(queryNumber, { isPaperOut, isCoverOpen }) {
    const flagsByQuery = {
        1: isPaperOut || isCoverOpen ? 0x0c : 0x04,
        2: (isCoverOpen ? 0x04 : 0) | (isPaperOut ? 0x20 : 0),
        3: 0,
        4: isPaperOut ? 0x60 : 0
    };
    return [0x12 | flagsByQuery[queryNumber]];
}

/** Returns the four bytes that GS a enables. */
export function getAutomaticStatus({ isPaperOut, isCoverOpen }) {
    const printerStatus = 0x14 | (isPaperOut || isCoverOpen ? 0x08 : 0) | (isCoverOpen ? 0x20 : 0);
    return [printerStatus, 0x00, isPaperOut ? 0x0c : 0x00, 0x0f];
}

/** Returns the reply to the Phomemo query 1F 11 `code`, or undefined. An open cover also reads as no paper. */
export function getPhomemoStatus(code, { isPaperOut, isCoverOpen, isOverheated }) {
    return {
        0x11: [0x1a, 0x06, isPaperOut || isCoverOpen ? 0x88 : 0x89],
        0x12: [0x1a, 0x05, isCoverOpen ? 0x99 : 0x98],
        0x13: [0x1a, 0x03, isOverheated ? 0xa9 : 0xa8]
    }[code];
}
