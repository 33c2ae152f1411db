import { findNumberRun, isNumberWord, parseNumber, replaceHomophone } from './numberWords';
import { listRequestWords } from './requestWords';

/**
 * @typedef {object} Amount One interpretation of the numbers in a request.
 * @property {number | null} quantity
 * @property {string | null} stats Power and toughness, such as '2/2'.
 * @property {string[]} words The rest of the request.
 */

const MAX_STATS_DIGIT_COUNT = 4;

/** Joined digits, such as "22" or "1010", are split only into a power and toughness in the Set `knownStats`. */
function splitStats(digits, knownStats) {
    if (digits.length > MAX_STATS_DIGIT_COUNT) return null;
    const splits = [1, 2].map((length) => `${digits.slice(0, length)}/${digits.slice(length)}`);
    return splits.find((stats) => knownStats.has(stats)) ?? null;
}

function parseStats(numberWords, knownStats) {
    if (numberWords.length === 1) return splitStats(numberWords[0], knownStats);
    if (numberWords.length !== 2) return null;
    const compoundValue = parseNumber(numberWords);
    if (compoundValue !== null) return splitStats(String(compoundValue), knownStats);
    return numberWords.map((word) => parseNumber([word])).join('/');
}

/** Recognizers write "three two two" as "322" or "32/2". A round hundred is a quantity, never 0/0. */
function parseJoinedQuantityAndStats(numberWords, knownStats) {
    const [, quantity, digits] = /^([1-9]\d?)(?!00)(\d\d)$/.exec(numberWords.join('')) ?? [];
    const stats = digits && splitStats(digits, knownStats);
    return stats ? [{ quantity: Number(quantity), stats }] : [];
}

/** Returns every division of `numberWords` into a quantity and stats, with stats alone first. */
function listDivisions(numberWords, knownStats) {
    const divisions = [];
    for (let length = 0; length <= numberWords.length; length++) {
        const quantity = parseNumber(numberWords.slice(0, length));
        const stats = parseStats(numberWords.slice(length), knownStats);
        const usesEveryWord = (length === 0 || quantity !== null) && (length === numberWords.length || stats !== null);
        if (usesEveryWord) divisions.push({ quantity, stats });
    }
    return [...divisions, ...parseJoinedQuantityAndStats(numberWords, knownStats)];
}

/** Reads stats that follow other words, as in "black 2/2 zombie" and "zombie 2/2". */
function addInnerStats(amount, knownStats) {
    const { words } = amount;
    const run = amount.stats === null && findNumberRun(words);
    const stats = run && parseStats(words.slice(run.start, run.end), knownStats);
    return stats ? { ...amount, stats, words: [...words.slice(0, run.start), ...words.slice(run.end)] } : amount;
}

/**
 * Returns the Amounts that a Phrasing can mean, most likely first. "11 soldier" is a 1/1 and "11 soldiers" is eleven.
 *
 * @returns {Amount[]}
 */
export function listAmounts({ text, hasPluralSuffix }, knownStats) {
    const words = listRequestWords(text);
    const numberWords = words.map(replaceHomophone);
    const run = findNumberRun(numberWords);
    if (run?.start !== 0) return [addInnerStats({ quantity: null, stats: null, words }, knownStats)];

    const otherWords = words.slice(run.end);
    const amounts = listDivisions(numberWords.slice(0, run.end), knownStats).map((division) =>
        addInnerStats({ ...division, words: otherWords }, knownStats)
    );
    const isPlural = hasPluralSuffix || otherWords.some((word) => /..[^su]s$/.test(word));
    return isPlural ? amounts.reverse() : amounts;
}

/** Returns the Amount of a request whose name also starts with a number, as in "two Three Visits", or null. */
export function findAmountBeforeNumber({ text }) {
    const [firstWord, ...words] = listRequestWords(text);
    const quantity = parseNumber([firstWord]);
    return quantity !== null && findNumberRun(words)?.start === 0 ? { quantity, stats: null, words } : null;
}

/** Returns the Amount of a request that ends with its quantity, as in "treasure 3", or null. */
export function findTrailingAmount({ text }) {
    const words = listRequestWords(text);
    const start = words.findIndex(isNumberWord);
    const quantity = start > 0 ? parseNumber(words.slice(start)) : null;
    return quantity === null ? null : { quantity, stats: null, words: words.slice(0, start) };
}
