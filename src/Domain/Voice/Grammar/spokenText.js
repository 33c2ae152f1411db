import { spellNumber, spellOrdinal } from './numberWords';
import { normalizeText } from 'Utils/text';

const WORD_BY_ABBREVIATION = { mr: 'mister', dr: 'doctor', ms: 'miss', ok: 'okay', vs: 'versus' };
const DIGITS_PATTERN = /\d+/g;
const SYMBOL_OR_DIGIT_PATTERN = /[\d&*]/;
const ABBREVIATION_PATTERN = /\b(?:mr|dr|ms|ok|vs)\b/g;

/** On Hermes, a `test` that fails takes less than half the time of a `replace` that finds nothing. */
function replaceMatches(text, pattern, replacement) {
    return pattern.test(text) ? text.replace(pattern, replacement) : text;
}

function spellSymbols(text) {
    return text
        .replace(/&/g, ' and ')
        .replace(/\u00d7/g, ' x ')
        .replace('*/*', ' x x ');
}

function separateDigits(text) {
    return text
        .replace(/(^|\s)[-\u2212](?=\d)/g, '$1minus ')
        .replace(/(\d):00\b/g, '$1')
        .replace(/(\d),(?=\d{3}\b)/g, '$1')
        .replace(/\b(\d{1,2})(?:st|nd|rd|th)\b/gi, (_, digits) => spellOrdinal(Number(digits)))
        .replace(DIGITS_PATTERN, ' $& ');
}

/** Extends normalizeText with written forms such as "&", "Mr.", "10th", "1,000", "4:00" and "D20". Keeps digits. */
export function normalizeSpeech(text) {
    const separatedText = SYMBOL_OR_DIGIT_PATTERN.test(text) ? separateDigits(spellSymbols(text)) : text;
    return replaceMatches(normalizeText(separatedText), ABBREVIATION_PATTERN, (word) => WORD_BY_ABBREVIATION[word]);
}

export function spellDigits(normalizedText) {
    return replaceMatches(normalizedText, DIGITS_PATTERN, (digits) => spellNumber(Number(digits)));
}

export function removeSpaces(text) {
    return text.split(' ').join('');
}

/** Applies each `[pattern, replacement]` of `rules` to the result of the previous one. */
export function applyRules(text, rules) {
    let result = text;
    for (let index = 0; index < rules.length; index++) {
        result = replaceMatches(result, rules[index][0], rules[index][1]);
    }
    return result;
}
