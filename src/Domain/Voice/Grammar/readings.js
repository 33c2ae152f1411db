import { singular as getSingular } from 'pluralize';

import { findAmountBeforeNumber, findTrailingAmount, listAmounts } from './amounts';

/**
 * @typedef {object} Reading One interpretation of a Phrasing as a request for a card.
 * @property {import('./phrasings').Phrasing} phrasing
 * @property {string[]} words The name, which is empty in "1/1 with flying".
 * @property {number | null} quantity
 * @property {string | null} stats
 * @property {string[] | null} colors Empty for "colorless".
 * @property {string[]} keywords In lowercase, without spaces.
 * @property {boolean} [isTokenOnly] Only a token can match, as when words were taken as attributes.
 */

export const VARIABLE_STATS = '*/*';

const COLORS_BY_WORD = new Map(
    Object.entries({ white: ['W'], blue: ['U'], black: ['B'], red: ['R'], green: ['G'], colorless: [], colourless: [] })
);
const KEYWORD_BY_SLANG = new Map(
    Object.entries({
        flyer: 'flying',
        flier: 'flying',
        fly: 'flying',
        trampler: 'trample',
        trampling: 'trample',
        vigilant: 'vigilance',
        menacing: 'menace',
        hasty: 'haste',
        lifelinker: 'lifelink',
        lifelinking: 'lifelink',
        deathtoucher: 'deathtouch',
        deathtouching: 'deathtouch'
    })
);
const CONNECTING_WORDS = ['with', 'w', 'and', 'that', 'which', 'has', 'have', 'a', 'named'];
const GENERIC_NOUNS = ['creature', 'creatures', 'token', 'tokens'];

function findKeyword(word, knownKeywords) {
    return knownKeywords.has(word) ? word : KEYWORD_BY_SLANG.get(word.replace(/s$/, ''));
}

/** Moves colors, keywords and "X/X" out of `reading.words`. Recognizers split keywords, as in "life link". */
function extractAttributes(reading, knownKeywords) {
    const attributes = { words: [], colors: null, keywords: [], isTokenOnly: true };
    for (let index = 0; index < reading.words.length; index++) {
        const word = reading.words[index];
        const wordPair = reading.words.slice(index, index + 2).join('');
        const keyword = findKeyword(word, knownKeywords);
        if (keyword) {
            attributes.keywords.push(keyword);
        } else if (knownKeywords.has(wordPair)) {
            attributes.keywords.push(wordPair);
            index++;
        } else if (wordPair === 'xx' || wordPair === 'starstar') {
            attributes.stats = VARIABLE_STATS;
            index++;
        } else if (COLORS_BY_WORD.has(word)) {
            attributes.colors = [...(attributes.colors ?? []), ...COLORS_BY_WORD.get(word)];
        } else if (!GENERIC_NOUNS.includes(word)) {
            attributes.words.push(word);
        }
    }
    const description = { ...reading, ...attributes };
    if (!hasAttributes(description)) return description;
    return { ...description, words: description.words.filter((word) => !CONNECTING_WORDS.includes(word)) };
}

/** Returns the Reading that takes all of `phrasing` as a name. */
export function readAsName(phrasing) {
    return { phrasing, words: phrasing.text.split(' '), quantity: null, stats: null, colors: null, keywords: [] };
}

/** Returns two Readings per Amount: with colors and keywords as part of the name, then as attributes. */
export function listReadings(phrasing, { knownStats, knownKeywords }) {
    return listAmounts(phrasing, knownStats).flatMap((amount) => {
        const reading = { ...readAsName(phrasing), ...amount };
        return [reading, extractAttributes(reading, knownKeywords)];
    });
}

/** Returns the Readings that are worth trying as exact names, which include an unlikely division of the numbers. */
export function listExactReadings(phrasing, vocabulary) {
    const readings = listReadings(phrasing, vocabulary);
    const leadingAmount = findAmountBeforeNumber(phrasing);
    const trailingAmount = findTrailingAmount(phrasing);
    if (leadingAmount) readings.push({ ...readAsName(phrasing), ...leadingAmount });
    // Many cards are named by a verb, so "shock two" must not ask for two copies.
    if (trailingAmount) readings.push({ ...readAsName(phrasing), ...trailingAmount, isTokenOnly: true });
    return readings;
}

export function isVerbatimName({ phrasing, words }) {
    return phrasing.isVerbatim && words.join(' ') === phrasing.text;
}

function hasAttributes({ stats, colors, keywords }) {
    return stats !== null || colors !== null || keywords.length > 0;
}

/** Invented nouns follow no dictionary, so the regular endings are tried beside the dictionary's answer. */
function listSingulars(word) {
    const forms = [getSingular(word), word.replace(/s$/, ''), word.replace(/es$/, ''), word.replace(/i$/, 'us')];
    return [...new Set(forms)].filter((form) => form !== word && form !== '');
}

/** Returns `words`, then its possible singular forms. The noun is the last word, or the word before "of". */
export function listNameForms(words) {
    if (words.length === 0) return [words];
    const nounIndex = words.indexOf('of') > 0 ? words.indexOf('of') - 1 : words.length - 1;
    const singularForms = [...new Set([words.length - 1, nounIndex])].flatMap((index) =>
        listSingulars(words[index]).map((noun) => [...words.slice(0, index), noun, ...words.slice(index + 1)])
    );
    return [words, ...singularForms];
}
