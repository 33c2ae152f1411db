import { VOWELS } from './phonemes';

const MAX_BIGRAM_CONSONANT_COUNT = 5;

/** Returns a function that replaces each phoneme with the name of its class, and drops those without a class. */
function createClassifier(phonemesByClass) {
    const classByPhoneme = Object.fromEntries(
        Object.entries(phonemesByClass).flatMap(([name, phonemes]) => [...phonemes].map((phoneme) => [phoneme, name]))
    );
    return (phonemes) => {
        let classes = '';
        for (let index = 0; index < phonemes.length; index++) classes += classByPhoneme[phonemes[index]] ?? '';
        return classes;
    };
}

// Recognizers confuse the sounds within each class: by voicing in the first set, and by articulation in the second.
const getConsonantClasses = createClassifier({
    P: 'pb',
    D: 'td',
    K: 'kg',
    F: 'fvT',
    Z: 'sz',
    J: 'SCj',
    M: 'm',
    N: 'nN',
    L: 'l',
    R: 'r'
});
const getMannerClasses = createClassifier({
    p: 'ptk',
    b: 'bdg',
    f: 'fvT',
    s: 'szSCj',
    n: 'mnN',
    l: 'l',
    r: 'r',
    a: VOWELS
});

function addNgrams(ngrams, text, length) {
    const paddedText = `^${text}$`;
    for (let index = 0; index + length <= paddedText.length; index++)
        ngrams.push(paddedText.slice(index, index + length));
}

/**
 * Returns a Phrase's letter trigrams (lowercase) and consonant class trigrams (uppercase). One error can
 * change every trigram of a short phrase, so it also has bigrams.
 */
export function getNgrams({ key, phonemes }) {
    const ngrams = [];
    const consonantClasses = getConsonantClasses(phonemes);
    addNgrams(ngrams, key, 3);
    addNgrams(ngrams, consonantClasses, 3);
    if (consonantClasses.length <= MAX_BIGRAM_CONSONANT_COUNT) addNgrams(ngrams, consonantClasses, 2);
    return ngrams;
}

/** Returns n-grams that survive more errors than those of getNgrams, and that more phrases share. */
export function getCoarseNgrams({ phonemes }) {
    const ngrams = [];
    addNgrams(ngrams, getConsonantClasses(phonemes), 2);
    addNgrams(ngrams, getMannerClasses(phonemes), 3);
    return ngrams;
}

/**
 * Merges the n-grams of `phrases` into an NgramPool, so that a search reads each posting list once for all hypotheses.
 * The weight of an n-gram is the number of phrases that hold it.
 */
export function poolNgrams(phrases, getPhraseNgrams = getNgrams) {
    const weightByNgram = new Map();
    let totalWeight = 0;
    for (const phrase of phrases) {
        const ngrams = new Set(getPhraseNgrams(phrase));
        ngrams.forEach((ngram) => weightByNgram.set(ngram, (weightByNgram.get(ngram) ?? 0) + 1));
        totalWeight += ngrams.size;
    }
    return { weightByNgram, totalWeight, phraseCount: phrases.length };
}
