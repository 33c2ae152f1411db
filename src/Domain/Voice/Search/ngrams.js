// Recognizers confuse the consonants within each class. Vowels and glides belong to no class.
const CONSONANT_CLASSES = { P: 'pb', D: 'td', K: 'kg', F: 'fvT', Z: 'sz', J: 'SCj', M: 'm', N: 'nN', L: 'l', R: 'r' };
const CLASS_BY_PHONEME = Object.fromEntries(
    Object.entries(CONSONANT_CLASSES).flatMap(([name, phonemes]) => [...phonemes].map((phoneme) => [phoneme, name]))
);
const MAX_BIGRAM_CONSONANT_COUNT = 5;

function getConsonantClasses(phonemes) {
    let classes = '';
    for (let index = 0; index < phonemes.length; index++) classes += CLASS_BY_PHONEME[phonemes[index]] ?? '';
    return classes;
}

function addNgrams(ngrams, text, length) {
    const paddedText = `^${text}$`;
    for (let index = 0; index + length <= paddedText.length; index++)
        ngrams.add(paddedText.slice(index, index + length));
}

/**
 * Returns the Set of a Phrase's letter trigrams (lowercase) and consonant class trigrams (uppercase). One error can
 * change every trigram of a short phrase, so it also has bigrams.
 */
export function getNgrams({ key, phonemes }) {
    const ngrams = new Set();
    const consonantClasses = getConsonantClasses(phonemes);
    addNgrams(ngrams, key, 3);
    addNgrams(ngrams, consonantClasses, 3);
    if (consonantClasses.length <= MAX_BIGRAM_CONSONANT_COUNT) addNgrams(ngrams, consonantClasses, 2);
    return ngrams;
}

/**
 * Merges the n-grams of `phrases` into an NgramPool, so that a search reads each posting list once for all hypotheses.
 * The weight of an n-gram is the number of phrases that hold it.
 */
export function poolNgrams(phrases) {
    const weightByNgram = new Map();
    let totalWeight = 0;
    for (const ngrams of phrases.map(getNgrams)) {
        ngrams.forEach((ngram) => weightByNgram.set(ngram, (weightByNgram.get(ngram) ?? 0) + 1));
        totalWeight += ngrams.size;
    }
    return { weightByNgram, totalWeight, phraseCount: phrases.length };
}
