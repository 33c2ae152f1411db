import { normalizeSpeech } from '../Grammar/spokenText';
import { createPhraseEncoder } from './phrase';
import { getNgrams } from './ngrams';

/** @typedef {{ id: string | number, name: string, popularity: number, flags?: number }} IndexRow */

/** Among rows with one key, a lower sum of flags ranks first. */
export const ROW_FLAGS = { alias: 1, card: 2, suggestionOnly: 4, firstName: 8, lastWord: 16 };
export const MAX_POPULARITY = 100;

const ROWS_PER_STEP = 20;

function compareRows(first, second) {
    if (first.phrase.key !== second.phrase.key) return first.phrase.key < second.phrase.key ? -1 : 1;
    return first.flags - second.flags || second.popularity - first.popularity;
}

/** Groups rows by the start of their key, so that no single sort blocks the thread. */
function addToBucket(buckets, row) {
    const prefix = row.phrase.key.slice(0, 3);
    if (buckets.has(prefix)) buckets.get(prefix).push(row);
    else if (prefix !== '') buckets.set(prefix, [row]);
}

/** Adds `rowIndex` once to the posting list of each of `ngrams`. Returns the number of distinct n-grams. */
function addPostings(postings, ngrams, rowIndex) {
    let distinctCount = 0;
    for (let index = 0; index < ngrams.length; index++) {
        const posting = postings.get(ngrams[index]);
        if (posting === undefined) {
            postings.set(ngrams[index], { gaps: [rowIndex], lastRowIndex: rowIndex });
            distinctCount++;
        } else if (posting.lastRowIndex !== rowIndex) {
            posting.gaps.push(rowIndex - posting.lastRowIndex);
            posting.lastRowIndex = rowIndex;
            distinctCount++;
        }
    }
    return distinctCount;
}

function appendRow(columns, postings, { id, phrase, popularity, flags }, ngrams) {
    columns.ngramCounts.push(addPostings(postings, ngrams, columns.ids.length));
    columns.ids.push(id);
    columns.texts.push(phrase.text);
    columns.phonemes.push(phrase.phonemes);
    columns.popularities.push(popularity);
    columns.flags.push(flags);
}

/**
 * Builds the JSON data for openPhraseIndex: one row per spoken name, sorted by key, and the rows that hold each n-gram.
 * A posting list is a JSON string of row index gaps, which is parsed on first use. Yields between short steps.
 *
 * @param {(entry: object) => IndexRow[]} listRows
 */
export function* buildPhraseIndex(entries, listRows, getPhraseNgrams = getNgrams) {
    const encodePhrase = createPhraseEncoder();
    const buckets = new Map();
    for (let entryIndex = 0; entryIndex < entries.length; entryIndex++) {
        listRows(entries[entryIndex]).forEach(({ id, name, popularity, flags = 0 }) =>
            addToBucket(buckets, { id, phrase: encodePhrase(normalizeSpeech(name)), popularity, flags })
        );
        if (entryIndex % ROWS_PER_STEP === 0) yield;
    }

    const columns = { ids: [], texts: [], phonemes: [], popularities: [], flags: [], ngramCounts: [] };
    const postings = new Map();
    for (const prefix of [...buckets.keys()].sort()) {
        const rows = buckets.get(prefix).sort(compareRows);
        for (let index = 0; index < rows.length; index++) {
            const { phrase } = rows[index];
            const isFirstOfKey = phrase.key !== rows[index - 1]?.phrase.key;
            appendRow(columns, postings, rows[index], isFirstOfKey ? getPhraseNgrams(phrase) : []);
            if (columns.ids.length % ROWS_PER_STEP === 0) yield;
        }
    }

    const ngrams = [...postings.keys()];
    const postingLists = [];
    for (const ngram of ngrams) {
        postingLists.push(JSON.stringify(postings.get(ngram).gaps));
        yield;
    }
    return { ...columns, ngrams, postingLists };
}
