import { applyRules } from '../Grammar/spokenText';

// A phoneme string has one character per sound. Lowercase letters keep their usual English value, with short vowels.
// Long vowels: A (day), E (see), I (eye), O (go), U (too), W (now), Y (boy).
// Consonants: C (chin), N (sing), S (ship), T (thin).

export const VOWELS = 'aeiouAEIOUWY';

const IRREGULAR_WORDS = new Map(
    Object.entries({
        a: 'u',
        are: 'or',
        d: 'dE',
        do: 'dU',
        does: 'duz',
        eye: 'I',
        four: 'for',
        give: 'giv',
        have: 'hav',
        i: 'I',
        of: 'uv',
        once: 'wuns',
        one: 'wun',
        redo: 'rEdU',
        said: 'sed',
        the: 'Tu',
        their: 'TAr',
        there: 'TAr',
        theres: 'TArs',
        they: 'TA',
        theyre: 'TAr',
        through: 'TrU',
        to: 'tU',
        two: 'tU',
        undo: 'undU',
        was: 'wuz',
        were: 'wur',
        where: 'wAr',
        who: 'hU',
        won: 'wun',
        you: 'yU',
        your: 'yor',
        youre: 'yor'
    })
);

const SILENT_LETTER_RULES = [
    [/([aeiou][^aeiou]+)e(?=(?:ly|ful|less|ness|ment|land|thing|body|times?|where)$)/, '$1'],
    [/alk/, 'ok'],
    [/swor/, 'sor'],
    [/^[kgp](?=n)|^w(?=r)|^p(?=[st])/, ''],
    [/([rwk])h/g, '$1'],
    [/m[bn](?=s?$)/, 'm'],
    [/[ao]ugh(?=t)/g, 'o'],
    [/eigh|eig(?=n)/g, 'A'],
    [/igh|ig(?=ns?$)/g, 'I'],
    [/ough/g, 'O'],
    [/gh|gu(?=a)/g, 'g'],
    [/ould/, 'Ud']
];

const CONSONANT_RULES = [
    [/ph/g, 'f'],
    [/ch(?=[rlnt]|ao)|ck|que$/g, 'k'],
    [/sch/g, 'sk'],
    [/t?ch|\Bt(?=ur[ea]|u[ao])/g, 'C'],
    [/ldi(?=er)/, 'lj'],
    [/^sci/, 'sI'],
    [/sh|s?s(?=ure)|\B(?:t|ss?|c)i(?=on|a[ln]|ous|en[tc])/g, 'S'],
    [/th/g, 'T'],
    [/qu/g, 'kw'],
    [/^x/, 'z'],
    [/x/g, 'ks'],
    [/s?c(?=[eiy])/g, 's'],
    [/[cq]/g, 'k'],
    [/dg|g(?=e[sd]?$|e[lmnof]|erm|y|i[acos]|in[ae])/g, 'j'],
    [/([ae]n|[ae]r|a)g(?=er|ing)/, '$1j'],
    [/gu(?=[ei])/g, 'g'],
    [/ng(?![aeiourl])/g, 'N']
];

const VOWEL_RULES = [
    [/^([^aeiouy]+)(?:y|ie|ye)(?=[sd]?$|iN)/, '$1I'],
    [/^([^aeiouyAIO]+)e$/, '$1E'],
    [/a[iye]/g, 'A'],
    [/au|aw(?![aeo])/g, 'o'],
    [/ea(?=[dTS]|lT|v[ey])/g, 'e'],
    [/e[eaiy]|ie/g, 'E'],
    [/oo|e[wu]|u[ei]/g, 'U'],
    [/o[ae]|o[wh]?(?=s?$)|o(?=l[dtl])|ou(?=[lr])/g, 'O'],
    [/ous$/, 'us'],
    [/o[uw]/g, 'W'],
    [/o[iy]/g, 'Y'],
    [/y(?![aeiouAEIOUWY])(?!$)/g, 'i'],
    [/[aeiou](?=[^aeiouAEIOUWY](?:e[sd]?|iN)$)|i(?=[nl]ds?$)/g, (vowel) => vowel.toUpperCase()],
    [/([^aeiouAEIOUWYlr])([lr])e(?=[sd]?$)/, '$1u$2'],
    [/([aeiouAEIOUWY].*[^td])ed$/, '$1d'],
    [/([aeiouAEIOUWY].*[^szSCj])es$/, '$1s'],
    [/([aeiouAEIOUWY].+)e$/, '$1'],
    [/[yi]$/, 'E'],
    [/[ei]r(?![aeiouAEIOUWYr])/g, 'ur'],
    [/([aeiouAEIOUWY].+)[aoU]r(?=[sd]?$)/, '$1ur'],
    [/wor(?=[^aeiou])/, 'wur'],
    [/([kpsfSC])d$/, '$1t'],
    [/h(?![aeiouAEIOUWY])/g, '']
];

const SPELLING_RULES = [...SILENT_LETTER_RULES, ...CONSONANT_RULES, ...VOWEL_RULES];

/** Approximates the pronunciation of a lowercase word from English spelling rules, which also suit invented names. */
export function transcribeWord(word) {
    return IRREGULAR_WORDS.get(word) ?? applyRules(word, SPELLING_RULES);
}
