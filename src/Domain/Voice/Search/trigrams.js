// Recognizers confuse the consonants within each class. Vowels and glides belong to no class.
const CONSONANT_CLASSES = { P: 'pb', D: 'td', K: 'kg', F: 'fvT', Z: 'sz', J: 'SCj', M: 'm', N: 'nN', L: 'l', R: 'r' };
const CLASS_BY_PHONEME = Object.fromEntries(
    Object.entries(CONSONANT_CLASSES).flatMap(([name, phonemes]) => [...phonemes].map((phoneme) => [phoneme, name]))
);

function getConsonantClasses(phonemes) {
    let classes = '';
    for (let index = 0; index < phonemes.length; index++) classes += CLASS_BY_PHONEME[phonemes[index]] ?? '';
    return classes;
}

function addTrigrams(trigrams, text) {
    for (let index = 0; index + 3 <= text.length; index++) trigrams.add(text.slice(index, index + 3));
}

/** Returns the Set of a Phrase's letter trigrams (lowercase) and consonant class trigrams (uppercase). */
export function getTrigrams({ key, phonemes }) {
    const trigrams = new Set();
    addTrigrams(trigrams, `^${key}$`);
    addTrigrams(trigrams, `^${getConsonantClasses(phonemes)}$`);
    return trigrams;
}
