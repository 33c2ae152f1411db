import { spellNumber, spellOrdinal } from './numberWords';
import { transcribeWord } from './phonemes';
import { normalizeText } from 'Utils/text';

/**
 * @typedef {object} Phrase The forms in which two pieces of speech are compared.
 * @property {string} text Normalized words, with numbers spelled out.
 * @property {string} key `text` without spaces, since recognizers split and join words freely.
 * @property {string} phonemes
 */

const WORD_BY_ABBREVIATION = { mr: 'mister', dr: 'doctor', ms: 'miss', ok: 'okay', vs: 'versus' };
const ABBREVIATION_PATTERN = /\b(?:mr|dr|ms|ok|vs)\b/g;

function separateDigits(text) {
    return text
        .replace(/(\d),(?=\d{3}\b)/g, '$1')
        .replace(/\b(\d{1,2})(?:st|nd|rd|th)\b/gi, (_, digits) => spellOrdinal(Number(digits)))
        .replace(/\d+/g, ' $& ');
}

/** Extends normalizeText with the written forms of speech: "&", "Mr.", "10th", "1,000" and "D20". Keeps digits. */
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

/** Returns a function from normalized text to its Phrase. The function caches the phonemes of each word. */
export function createPhraseEncoder() {
    const phonemesByWord = new Map();

    function getPhonemes(word) {
        if (!phonemesByWord.has(word)) phonemesByWord.set(word, transcribeWord(word));
        return phonemesByWord.get(word);
    }

    return function encodePhrase(normalizedText) {
        const text = spellDigits(normalizedText);
        const words = text.split(' ');
        const phonemes = words.map(getPhonemes).join('');
        return { text, key: words.join(''), phonemes: phonemes.replace(/(.)\1+/g, '$1') };
    };
}
