import { normalizeText } from 'Utils/text';

/** A lower rank is a better match. A row that does not match has the rank 0. */
export const RANKS = { exactName: 1, namePrefix: 2, wordPrefixes: 3, otherFields: 4, substrings: 5 };

/** A shorter query is part of most names, so when any names start with it, only those match. */
const MIN_SUBSTRING_QUERY_LENGTH = 3;
const ROW_SEPARATOR = '\n';

/** Returns true for the ranks that are better than `RANKS.otherFields`. */
export function isNameMatch(rank) {
    return rank !== 0 && rank < RANKS.otherFields;
}

export function splitQuery(query) {
    return normalizeText(query).split(' ').filter(Boolean);
}

/**
 * Joins the names into one text without spaces, because on Hermes one `indexOf` over it is several times faster than
 * one call per name. `offsets[row]` is the position of the separator that precedes the row.
 *
 * @param {string[]} searchNames The `normalizeText` form of each name.
 */
export function buildNameTable(searchNames) {
    const text = ROW_SEPARATOR + searchNames.join(ROW_SEPARATOR).split(' ').join('');
    const compactNames = text.split(ROW_SEPARATOR).slice(1);
    const offsets = new Uint32Array(compactNames.length + 1);
    for (let row = 0; row < compactNames.length; row++) offsets[row + 1] = offsets[row] + compactNames[row].length + 1;
    return { searchNames, compactNames, text, offsets };
}

export function includesAll(text, substrings) {
    for (let index = 0; index < substrings.length; index++) {
        if (!text.includes(substrings[index])) return false;
    }
    return true;
}

function findRows({ text, offsets }, substring) {
    const rows = [];
    let row = 0;
    let position = text.indexOf(substring);
    while (position !== -1) {
        while (offsets[row + 1] <= position) row++;
        rows.push(row);
        position = text.indexOf(substring, offsets[row + 1]);
    }
    return rows;
}

/** Returns the rows of `nameTable` that can match `words`, a non-empty result of `splitQuery`. */
export function findCandidateRows(nameTable, words) {
    const compactQuery = words.join('');
    if (compactQuery.length < MIN_SUBSTRING_QUERY_LENGTH) {
        const prefixRows = findRows(nameTable, ROW_SEPARATOR + compactQuery);
        if (prefixRows.length > 0) return prefixRows;
    }
    const longestWord = words.reduce((longest, word) => (word.length > longest.length ? word : longest));
    return findRows(nameTable, longestWord);
}

/** Returns the rank of each row of `nameTable`. `words` is a non-empty result of `splitQuery`. */
export function rankNames(nameTable, words) {
    const { searchNames, compactNames } = nameTable;
    const query = words.join(' ');
    const compactQuery = words.join('');
    const wordPrefixes = words.map((word) => ` ${word}`);

    function rankRow(row) {
        const compactName = compactNames[row];
        if (searchNames[row] === query) return RANKS.exactName;
        if (compactName.startsWith(compactQuery)) return RANKS.namePrefix;
        if (!includesAll(compactName, words)) return 0;
        return includesAll(` ${searchNames[row]}`, wordPrefixes) ? RANKS.wordPrefixes : RANKS.substrings;
    }

    const ranks = new Uint8Array(searchNames.length);
    findCandidateRows(nameTable, words).forEach((row) => {
        ranks[row] = rankRow(row);
    });
    return ranks;
}

/** Returns the matching rows, best rank first, and in ascending order within a rank. */
export function listRowsByRank(ranks) {
    const rowsByRank = Object.values(RANKS).map(() => []);
    for (let row = 0, rowCount = ranks.length; row < rowCount; row++) {
        if (ranks[row] !== 0) rowsByRank[ranks[row] - 1].push(row);
    }
    return [].concat(...rowsByRank);
}

/** Returns a function from a query to the matching `items`, best first. Indexing waits for the first query. */
export function createItemSearch(items, getText) {
    let nameTable = null;

    return function searchItems(query) {
        const words = splitQuery(query);
        if (words.length === 0) return items;
        nameTable ??= buildNameTable(items.map((item) => normalizeText(getText(item))));
        return listRowsByRank(rankNames(nameTable, words)).map((row) => items[row]);
    };
}
