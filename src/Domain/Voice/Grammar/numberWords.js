const UNIT_WORDS = (
    'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen ' +
    'seventeen eighteen nineteen'
).split(' ');
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const ORDINAL_WORDS = (
    'zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth ' +
    'fourteenth fifteenth'
).split(' ');
const MAX_SPELLED_NUMBER = 999999;
const DIGITS_PATTERN = /^\d+$/;

// A sign belongs to its number, which parseNumber then rejects.
const SIGN_WORDS = ['minus', 'negative'];
const VALUE_BY_WORD = new Map([
    ...UNIT_WORDS.map((word, index) => [word, index]),
    ...TENS_WORDS.map((word, index) => [word, 20 + index * 10])
]);
const FACTOR_BY_WORD = new Map(Object.entries({ million: 1e6, thousand: 1000, hundred: 100, dozen: 12 }));
const NUMBER_WORD_BY_HOMOPHONE = new Map(
    Object.entries({
        o: 'zero',
        oh: 'zero',
        won: 'one',
        to: 'two',
        too: 'two',
        free: 'three',
        tree: 'three',
        for: 'four',
        fore: 'four',
        sex: 'six',
        ate: 'eight',
        // Recognizers can write a number after a name as a Roman numeral.
        ii: 'two',
        iii: 'three',
        iv: 'four',
        vi: 'six',
        vii: 'seven',
        viii: 'eight'
    })
);

function appendRemainder(words, remainder) {
    return remainder === 0 ? words : `${words} ${spellNumber(remainder)}`;
}

/** Returns the English words for a non-negative integer, or its digits above MAX_SPELLED_NUMBER. */
export function spellNumber(value) {
    if (value < 20) return UNIT_WORDS[value];
    if (value < 100) return appendRemainder(TENS_WORDS[Math.floor(value / 10) - 2], value % 10);
    if (value < 1000) return appendRemainder(`${spellNumber(Math.floor(value / 100))} hundred`, value % 100);
    if (value > MAX_SPELLED_NUMBER) return String(value);
    return appendRemainder(`${spellNumber(Math.floor(value / 1000))} thousand`, value % 1000);
}

export function spellOrdinal(value) {
    return ORDINAL_WORDS[value] ?? spellNumber(value);
}

/** Returns whether `word` is digits or a number word. Homophones such as "for" are not. */
export function isNumberWord(word) {
    return (
        DIGITS_PATTERN.test(word) || VALUE_BY_WORD.has(word) || FACTOR_BY_WORD.has(word) || SIGN_WORDS.includes(word)
    );
}

/** Returns the number word that `word` sounds like, or `word` itself. */
export function replaceHomophone(word) {
    return NUMBER_WORD_BY_HOMOPHONE.get(word) ?? word;
}

function parseScaledNumber(words, factorWord) {
    const factorIndex = words.indexOf(factorWord);
    const factor = FACTOR_BY_WORD.get(factorWord);
    const multiplier = factorIndex === 0 ? 1 : parseNumber(words.slice(0, factorIndex));
    const remainder = factorIndex === words.length - 1 ? 0 : parseNumber(words.slice(factorIndex + 1));
    return multiplier === null || remainder === null || remainder >= factor ? null : multiplier * factor + remainder;
}

/** Returns the single non-negative number that all of `words` spell, such as ['twenty', 'one'] or ['21'], or null. */
export function parseNumber(words) {
    const factorWord = [...FACTOR_BY_WORD.keys()].find((word) => words.includes(word));
    if (factorWord) return parseScaledNumber(words, factorWord);
    if (words.length === 1)
        return DIGITS_PATTERN.test(words[0]) ? Number(words[0]) : (VALUE_BY_WORD.get(words[0]) ?? null);

    const [tens, units] = words.map((word) => VALUE_BY_WORD.get(word));
    return words.length === 2 && tens >= 20 && units >= 1 && units <= 9 ? tens + units : null;
}

/** Returns the bounds of the first run of number words in `words`, with `end` exclusive, or null. */
export function findNumberRun(words) {
    const start = words.findIndex(isNumberWord);
    if (start === -1) return null;
    let end = start + 1;
    while (end < words.length && isNumberWord(words[end])) end++;
    return { start, end };
}
