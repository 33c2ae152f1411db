/**
 * @typedef {object} PaperPiece A cut or torn piece. `width`, `height` and `bytes` form a Raster of all of it.
 * @property {string} profileId
 * @property {number} width
 * @property {number} height
 * @property {Uint8Array} bytes
 * @property {number} lengthMm
 * @property {number} marginRowCount The rows that were already past the head when the piece began.
 * @property {boolean} isCut
 * @property {string} strayText Bytes that the printer took for characters.
 */

/** The paper from the head to the free end. `onPiece` receives each PaperPiece that is separated from the roll. */
export function createPaperPath({ profileId, dotCount, dotsPerMm, edgeDistanceMm }, onPiece) {
    const rowLength = dotCount / 8;
    const marginRowCount = Math.round(edgeDistanceMm * dotsPerMm);
    const createMargin = () => new Array(marginRowCount).fill(new Uint8Array(0));
    const rows = createMargin();
    let strayText = '';

    /** Separates the paper at the blade or tear bar. The rows between there and the head stay on the roll. */
    function separatePiece({ isCut }) {
        const pieceRows = rows.splice(0, rows.length - marginRowCount);
        const height = pieceRows.length;
        if (height === 0) return;

        const bytes = new Uint8Array(height * rowLength);
        pieceRows.forEach((row, index) => bytes.set(row.subarray(0, rowLength), index * rowLength));
        const lengthMm = height / dotsPerMm;
        onPiece({ profileId, width: dotCount, height, bytes, lengthMm, marginRowCount, isCut, strayText });
        strayText = '';
    }

    return {
        separatePiece,
        addRow: (row) => rows.push(row),
        addCharacter(code) {
            strayText += String.fromCharCode(code);
        },
        ejectRollEnd() {
            rows.push(...createMargin());
            separatePiece({ isCut: false });
        }
    };
}
