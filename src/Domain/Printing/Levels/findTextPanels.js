import { MIN_STROKE_CONTRAST } from './measureCells';

/** A line of text is a run of cells with one background, most of which hold letters. */
const RUN_LENGTH = 7;
const MIN_LETTER_COUNT = 5;
const MAX_RUN_SPREAD = 30;
const MIN_LETTER_CROSSING_COUNT = 2;

/** The background may change this much between adjacent cells of a panel, and this much from the nearest text. */
const MAX_STEP = 22;
const MAX_DRIFT = 42;

function isTextRun(backgrounds, hasLetter, firstIndex, stride) {
    let min = Infinity;
    let max = -Infinity;
    let letterCount = 0;
    for (let position = 0; position < RUN_LENGTH; position++) {
        const index = firstIndex + position * stride;
        if (backgrounds[index] < min) min = backgrounds[index];
        if (backgrounds[index] > max) max = backgrounds[index];
        if (max - min > MAX_RUN_SPREAD) return false;
        if (hasLetter[index]) letterCount++;
    }
    return letterCount >= MIN_LETTER_COUNT;
}

/** Returns the indexes of the cells in horizontal lines of text, and in the vertical lines of a sideways card. */
function findTextCells({ columnCount, rowCount }, backgrounds, hasLetter) {
    const textCells = new Set();

    function addRun(firstIndex, stride) {
        if (!isTextRun(backgrounds, hasLetter, firstIndex, stride)) return;
        for (let position = 0; position < RUN_LENGTH; position++) textCells.add(firstIndex + position * stride);
    }

    for (let index = 0; index < backgrounds.length; index++) {
        if (!hasLetter[index]) continue;
        if ((index % columnCount) + RUN_LENGTH <= columnCount) addRun(index, 1);
        if (Math.floor(index / columnCount) + RUN_LENGTH <= rowCount) addRun(index, columnCount);
    }
    return textCells;
}

/**
 * Finds lines of text on an even background, and flood-fills that background around them. The fill stops at strokes
 * that are not letters, such as the outline of a text box.
 *
 * @param {import('./measureCells').CellGrid} grid
 * @param {number[]} backgrounds The background luminance of each cell.
 * @param {(index: number) => boolean} hasStrokes Whether a cell holds strokes on its background.
 * @returns {{ background: number, indexes: number[], textIndexes: number[] }[]} The cells of each panel.
 */
export function findTextPanels(grid, backgrounds, hasStrokes) {
    const { columnCount, crossingCounts, highs, lows } = grid;
    const hasLetter = crossingCounts.map((count, index) => count >= MIN_LETTER_CROSSING_COUNT && hasStrokes(index));
    const textCells = findTextCells(grid, backgrounds, hasLetter);
    /** The background of the text from which the fill reached each cell. */
    const textBackgrounds = new Array(backgrounds.length).fill(null);

    function addCell(panel, index, textBackground) {
        const isText = textCells.has(index);
        textBackgrounds[index] = isText ? backgrounds[index] : textBackground;
        panel.indexes.push(index);
        if (isText) panel.textIndexes.push(index);
    }

    function visitNeighbor(panel, index, neighborIndex) {
        if (textBackgrounds[neighborIndex] !== null) return;
        const step = Math.abs(backgrounds[neighborIndex] - backgrounds[index]);
        const drift = Math.abs(backgrounds[neighborIndex] - textBackgrounds[index]);
        if (step <= MAX_STEP && drift <= MAX_DRIFT) addCell(panel, neighborIndex, textBackgrounds[index]);
    }

    function fillPanel(firstIndex) {
        const panel = { background: backgrounds[firstIndex], indexes: [], textIndexes: [] };
        addCell(panel, firstIndex, panel.background);
        for (const index of panel.indexes) {
            const isOutline = !hasLetter[index] && highs[index] - lows[index] >= MIN_STROKE_CONTRAST;
            if (isOutline && !textCells.has(index)) continue;
            if (index % columnCount > 0) visitNeighbor(panel, index, index - 1);
            if (index % columnCount < columnCount - 1) visitNeighbor(panel, index, index + 1);
            if (index >= columnCount) visitNeighbor(panel, index, index - columnCount);
            if (index + columnCount < backgrounds.length) visitNeighbor(panel, index, index + columnCount);
        }
        return panel;
    }

    const panels = [];
    for (const index of textCells) {
        if (textBackgrounds[index] === null) panels.push(fillPanel(index));
    }
    return panels;
}
