/**
 * @typedef {object} Phrasing An utterance without some of the filler words at its ends.
 * @property {string} text
 * @property {boolean} isVerbatim No word was removed.
 * @property {boolean} isForced "print" was removed, so `text` names a card even if it is also a command.
 * @property {boolean} isCardPreferred A trailing "card" was removed.
 * @property {boolean} isTokenPreferred A trailing "token" was removed.
 * @property {boolean} hasPluralSuffix A trailing "tokens" or "cards" was removed.
 */

const HESITATIONS = 'u+[hm]+|e+r+m*|a+h+|h?m{2,}|hm';
const LEADING_FILLERS = [
    HESITATIONS,
    'oh|oops|okay|alright|all right|so|well|hey|hi|yeah|yes|yo|now|then|and|also|just|like|actually|please|spellslip',
    '(?:can|could|may) (?:i|we)(?: please)?(?: get| have)?|(?:can|could|would|will) you',
    '(?:i|we) (?:need|want|would like)|id like|to(?= (?:print|make|create|get|roll|flip|play|start|open|see|undo|redo)\\b)|(?:ill|i will) (?:take|have|need)',
    '(?:i|ill|i will|im going to|im gonna) (?:get|make|create)|im (?:making|creating)',
    '(?:lets|let us|let me)(?: do| have)?|gimme',
    '(?:print|give|get|make|create|find|add|summon)(?: me| us)?(?: out)?',
    'an?|the|some|another'
];
const TRAILING_FILLERS = [HESITATIONS, 'please|thanks|thank you|for (?:me|us)|now|okay|real quick|tokens?|cards?'];

const LEADING_FILLER_PATTERN = new RegExp(`^(?:${LEADING_FILLERS.join('|')}) `);
const TRAILING_FILLER_PATTERN = new RegExp(` (?:${TRAILING_FILLERS.join('|')})$`);
const INNER_HESITATION_PATTERN = / (?:u+[hm]+|erm)(?= )/g;
const MAX_FILLER_COUNT = 8;

/** Returns the total length of the first 0, 1, 2… fillers that `pattern` matches at one end of `text`. */
function listFillerLengths(text, pattern) {
    const lengths = [0];
    let remainder = text;
    while (lengths.length <= MAX_FILLER_COUNT && pattern.test(remainder)) {
        remainder = remainder.replace(pattern, '');
        lengths.push(text.length - remainder.length);
    }
    return lengths;
}

function createPhrasing(text, start, end) {
    const suffix = text.slice(end);
    return {
        text: text.slice(start, end),
        isVerbatim: end - start === text.length,
        isForced: /\bprint\b/.test(text.slice(0, start)),
        isCardPreferred: /^ cards?\b/.test(suffix),
        isTokenPreferred: /^ tokens?\b/.test(suffix),
        hasPluralSuffix: /\b(?:tokens|cards)\b/.test(suffix)
    };
}

/**
 * Returns every Phrasing of a non-empty normalized utterance, from the verbatim one to the shortest. Fillers are
 * removed one at a time because they also begin and end card names, as in "Make Mischief".
 */
export function listPhrasings(normalizedText) {
    const text = normalizedText.replace(INNER_HESITATION_PATTERN, '');
    const ends = listFillerLengths(text, TRAILING_FILLER_PATTERN).map((length) => text.length - length);
    return listFillerLengths(text, LEADING_FILLER_PATTERN).flatMap((start) =>
        ends.filter((end) => end > start).map((end) => createPhrasing(text, start, end))
    );
}
