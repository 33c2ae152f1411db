import { spellDigits } from '../Grammar/spokenText';
import { transcribeWord } from './phonemes';

/**
 * @typedef {object} Phrase The forms in which two pieces of speech are compared.
 * @property {string} text Normalized words, with numbers spelled out.
 * @property {string} key `text` without spaces, since recognizers split and join words freely.
 * @property {string} phonemes
 */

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
