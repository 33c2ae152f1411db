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
