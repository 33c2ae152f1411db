import { spellNumber, spellOrdinal } from './numberWords';
import { normalizeText } from 'Utils/text';

const WORD_BY_ABBREVIATION = { mr: 'mister', dr: 'doctor', ms: 'miss', ok: 'okay', vs: 'versus' };
const ABBREVIATION_PATTERN = /\b(?:mr|dr|ms|ok|vs)\b/g;

function separateDigits(text) {
    return text
        .replace(/(^|\s)[-\u2212](?=\d)/g, '$1minus ')
        .replace(/(\d),(?=\d{3}\b)/g, '$1')
        .replace(/\b(\d{1,2})(?:st|nd|rd|th)\b/gi, (_, digits) => spellOrdinal(Number(digits)))
        .replace(/\d+/g, ' $& ');
}

/** Extends normalizeText with the written forms of speech: "&", "Mr.", "10th", "1,000", "-1" and "D20". Keeps digits. */
export function normalizeSpeech(text) {
    const separatedText = /[\d&]/.test(text) ? separateDigits(text).replace(/&/g, ' and ') : text;
    return normalizeText(separatedText).replace(ABBREVIATION_PATTERN, (word) => WORD_BY_ABBREVIATION[word]);
}

export function spellDigits(normalizedText) {
    return normalizedText.replace(/\d+/g, (digits) => spellNumber(Number(digits)));
}

export function removeSpaces(text) {
    return text.split(' ').join('');
}

/** Applies each `[pattern, replacement]` of `rules` to the result of the previous one. */
export function applyRules(text, rules) {
    let result = text;
    for (let index = 0; index < rules.length; index++) result = result.replace(rules[index][0], rules[index][1]);
    return result;
}
