import { buildPhraseIndex, ROW_FLAGS } from './Search/buildPhraseIndex';
import { getCoarseNgrams } from './Search/ngrams';
import { getCardPopularity, getTokenPopularity } from './Search/popularity';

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

/** Every token, and about the 2,000 most played cards. */
const MIN_COARSE_POPULARITY = 40;
/** Every token, and about the 700 most played cards. */
const MIN_LAST_WORD_POPULARITY = 55;
/** About the 16,000 most played cards. */
const MIN_FIRST_NAME_POPULARITY = 10;

const SPLIT_NAME_PATTERN = /^\S+ \/\/ \S+$/;
const LEADING_FACTOR_PATTERN = /^(?:Hundred|Thousand)\b/;

/** A card with several faces goes by its front face, unless that is a single word such as the "Turn" of Turn // Burn. */
function listPrimaryNames(name) {
    const [frontName] = name.split(' // ');
    return frontName !== name && frontName.includes(' ') ? [name, frontName] : [name];
}

/** Players drop a leading "The" and join a split card with "and". Recognizers write "Thousand" as 1000. */
function listAliases({ name, aliases }) {
    const names = aliases.slice();
    if (name.startsWith('The ')) names.push(name.slice('The '.length));
    if (SPLIT_NAME_PATTERN.test(name)) names.push(name.replace('//', 'and'));
    if (LEADING_FACTOR_PATTERN.test(name)) names.push(`One ${name}`);
    return names;
}

function getPopularity({ kind, edhrecRank, makerCount, isSuggestionOnly }) {
    if (isSuggestionOnly) return 0;
    return kind === 'token' ? getTokenPopularity(makerCount) : getCardPopularity(edhrecRank);
}

function createRow(entry, name, nameFlags) {
    const entryFlags =
        (entry.kind === 'card' ? ROW_FLAGS.card : 0) + (entry.isSuggestionOnly ? ROW_FLAGS.suggestionOnly : 0);
    return { id: entry.id, name, popularity: getPopularity(entry), flags: entryFlags + nameFlags };
}

function listNameRows(entry) {
    const primaryNames = listPrimaryNames(entry.name);
    const rows = primaryNames.map((name) => createRow(entry, name, 0));
    listAliases(entry).forEach((alias) => {
        if (!primaryNames.includes(alias)) rows.push(createRow(entry, alias, ROW_FLAGS.alias));
    });
    return rows;
}

/** Players shorten a legend to its first name ("Krenko") and a well-known name to its last word ("Greaves"). */
function listNicknameRows(entry, popularity) {
    const { name } = entry;
    if (popularity < MIN_FIRST_NAME_POPULARITY) return [];
    if (entry.kind === 'card' && name.includes(', '))
        return [createRow(entry, name.split(', ')[0], ROW_FLAGS.firstName)];
    if (popularity < MIN_LAST_WORD_POPULARITY || !name.includes(' ')) return [];
    return [createRow(entry, name.split(' ').pop(), ROW_FLAGS.lastWord)];
}

function listRows(entry) {
    const rows = listNameRows(entry);
    return rows.concat(listNicknameRows(entry, rows[0].popularity));
}

function listPopularRows(entry) {
    return getPopularity(entry) >= MIN_COARSE_POPULARITY ? listNameRows(entry) : [];
}

/**
 * Yields between short steps, and returns the JSON data for openNameIndex. Popular names are indexed a second time by
 * coarse n-grams, which find a badly misheard name but would match too many rows of the whole catalog.
 *
 * @param {NameEntry[]} entries
 */
export function* buildNameIndex(entries) {
    return {
        allNames: yield* buildPhraseIndex(entries, listRows),
        popularNames: yield* buildPhraseIndex(entries, listPopularRows, getCoarseNgrams)
    };
}
