import { createPhraseEncoder, normalizeSpeech } from './spokenText';
import { getTrigrams } from './trigrams';

/**
 * @typedef {object} NameEntry
 * @property {string} id
 * @property {'card' | 'token'} kind
 * @property {string} name
 * @property {string[]} aliases
 * @property {number | null} edhrecRank
 * @property {number} makerCount
 * @property {boolean} isSuggestionOnly
 */

/** Among rows with one key, a lower sum of flags ranks first. */
export const ROW_FLAGS = { alias: 1, card: 2, suggestionOnly: 4 };

const ROWS_PER_STEP = 20;
const LOWEST_EDHREC_RANK = 32000;
const EDHREC_RANK_OFFSET = 100;
const MAX_CARD_POPULARITY = 85;
const MIN_TOKEN_POPULARITY = 55;
const POPULAR_MAKER_COUNT = 100;

/** Returns how likely a request for `entry` is, as an integer from 0 to 100 on a logarithmic scale. */
function getPopularity({ kind, edhrecRank, makerCount }) {
    if (kind === 'token') {
        const share = Math.min(1, Math.log1p(makerCount) / Math.log1p(POPULAR_MAKER_COUNT));
        return Math.round(MIN_TOKEN_POPULARITY + (100 - MIN_TOKEN_POPULARITY) * share);
    }
    const rank = Math.min(LOWEST_EDHREC_RANK, (edhrecRank ?? LOWEST_EDHREC_RANK) + EDHREC_RANK_OFFSET);
    const share = Math.log(LOWEST_EDHREC_RANK / rank) / Math.log(LOWEST_EDHREC_RANK / EDHREC_RANK_OFFSET);
    return Math.round(MAX_CARD_POPULARITY * share);
}

/** Players drop a leading "The" and join the halves of a split card with "and". */
function listSpokenNames({ name, aliases }) {
    const names = [name, ...aliases];
    if (name.startsWith('The ')) names.push(name.slice('The '.length));
    if (/^\S+ \/\/ \S+$/.test(name)) names.push(name.replace('//', 'and'));
    return names;
}

function createRows(entry, encodePhrase) {
    const popularity = entry.isSuggestionOnly ? 0 : getPopularity(entry);
    const flags =
        (entry.kind === 'card' ? ROW_FLAGS.card : 0) + (entry.isSuggestionOnly ? ROW_FLAGS.suggestionOnly : 0);
    return listSpokenNames(entry).map((name, nameIndex) => ({
        id: entry.id,
        phrase: encodePhrase(normalizeSpeech(name)),
        popularity,
        flags: flags + (nameIndex > 0 ? ROW_FLAGS.alias : 0)
    }));
}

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

function appendRow(columns, postings, { id, phrase, popularity, flags }, isFirstOfKey) {
    const rowIndex = columns.ids.length;
    const trigrams = isFirstOfKey ? getTrigrams(phrase) : new Set();
    trigrams.forEach((trigram) => {
        if (!postings.has(trigram)) postings.set(trigram, { gaps: [], lastRowIndex: 0 });
        const posting = postings.get(trigram);
        posting.gaps.push(rowIndex - posting.lastRowIndex);
        posting.lastRowIndex = rowIndex;
    });
    columns.ids.push(id);
    columns.texts.push(phrase.text);
    columns.phonemes.push(phrase.phonemes);
    columns.popularities.push(popularity);
    columns.flags.push(flags);
    columns.trigramCounts.push(trigrams.size);
}

/**
 * Builds the JSON data for openNameIndex: one row per spoken name, sorted by key, and the rows that hold each trigram.
 * A posting list is a JSON string of row index gaps, which is parsed on first use. Yields between short steps.
 *
 * @param {NameEntry[]} entries
 */
export function* buildNameIndex(entries) {
    const encodePhrase = createPhraseEncoder();
    const buckets = new Map();
    for (let entryIndex = 0; entryIndex < entries.length; entryIndex++) {
        createRows(entries[entryIndex], encodePhrase).forEach((row) => addToBucket(buckets, row));
        if (entryIndex % ROWS_PER_STEP === 0) yield;
    }

    const columns = { ids: [], texts: [], phonemes: [], popularities: [], flags: [], trigramCounts: [] };
    const postings = new Map();
    for (const prefix of [...buckets.keys()].sort()) {
        const rows = buckets.get(prefix).sort(compareRows);
        for (let index = 0; index < rows.length; index++) {
            appendRow(columns, postings, rows[index], rows[index].phrase.key !== rows[index - 1]?.phrase.key);
            if (columns.ids.length % ROWS_PER_STEP === 0) yield;
        }
    }

    const trigrams = [...postings.keys()];
    const postingLists = [];
    for (const trigram of trigrams) {
        postingLists.push(JSON.stringify(postings.get(trigram).gaps));
        yield;
    }
    return { ...columns, trigrams, postingLists };
}
