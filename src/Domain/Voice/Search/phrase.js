import { spellDigits } from '../Grammar/spokenText';
import { transcribeWord } from './phonemes';

/**
 * @typedef {object} Phrase The forms in which two pieces of speech are compared.
 * @property {string} text Normalized words, with numbers spelled out.
 * @property {string} key `text` without spaces, since recognizers split and join words freely.
 * @property {string} phonemes
 */

const REPEATED_PHONEME_PATTERN = /(.)\1+/g;

/** Returns a function from normalized text to its Phrase. The function caches the phonemes of each word. */
export function createPhraseEncoder() {
    const phonemesByWord = new Map();

    function getPhonemes(word) {
        const cachedPhonemes = phonemesByWord.get(word);
        if (cachedPhonemes !== undefined) return cachedPhonemes;
        const phonemes = transcribeWord(word);
        phonemesByWord.set(word, phonemes);
        return phonemes;
    }

    return function encodePhrase(normalizedText) {
        const text = spellDigits(normalizedText);
        const words = text.split(' ');
        const phonemes = words.map(getPhonemes).join('');
        return { text, key: words.join(''), phonemes: phonemes.replace(REPEATED_PHONEME_PATTERN, '$1') };
    };
}
