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

/** A card with several faces goes by its front face, unless that is a single word such as the "Turn" of Turn // Burn. */
function listPrimaryNames(name) {
    const [frontName] = name.split(' // ');
    return frontName !== name && frontName.includes(' ') ? [name, frontName] : [name];
}

/** Players drop a leading "The" and join the halves of a split card with "and". */
function listAliases({ name, aliases }) {
    const names = aliases.slice();
    if (name.startsWith('The ')) names.push(name.slice('The '.length));
    if (/^\S+ \/\/ \S+$/.test(name)) names.push(name.replace('//', 'and'));
    return names;
}

function getPopularity({ kind, edhrecRank, makerCount, isSuggestionOnly }) {
    if (isSuggestionOnly) return 0;
    return kind === 'token' ? getTokenPopularity(makerCount) : getCardPopularity(edhrecRank);
}

function listRows(entry) {
    const popularity = getPopularity(entry);
    const flags =
        (entry.kind === 'card' ? ROW_FLAGS.card : 0) + (entry.isSuggestionOnly ? ROW_FLAGS.suggestionOnly : 0);
    const primaryNames = listPrimaryNames(entry.name);
    const aliases = listAliases(entry).filter((alias) => !primaryNames.includes(alias));
    return primaryNames.concat(aliases).map((name, nameIndex) => ({
        id: entry.id,
        name,
        popularity,
        flags: flags + (nameIndex < primaryNames.length ? 0 : ROW_FLAGS.alias)
    }));
}

/**
 * Yields between short steps, and returns the JSON data for openNameIndex. Popular names are indexed a second time by
 * coarse n-grams, which find a badly misheard name but would match too many rows of the whole catalog.
 *
 * @param {NameEntry[]} entries
 */
export function* buildNameIndex(entries) {
    const listPopularRows = (entry) => (getPopularity(entry) >= MIN_COARSE_POPULARITY ? listRows(entry) : []);
    return {
        allNames: yield* buildPhraseIndex(entries, listRows),
        popularNames: yield* buildPhraseIndex(entries, listPopularRows, getCoarseNgrams)
    };
}
