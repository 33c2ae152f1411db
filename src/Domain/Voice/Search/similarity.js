import { distance as getEditDistance } from 'fastest-levenshtein';

import { VOWELS } from './phonemes';

const ASCII_SIZE = 128;
const FULL_COST = 10;
const SOUND_WEIGHT = 0.88;
const TRANSPOSITION_SIMILARITY = 0.92;

// The cost of replacing a phoneme with another of its group. A later row overrides an earlier one.
const SUBSTITUTION_GROUPS = [
    { cost: 7, groups: ['pbtdkg', 'fvTszSh', 'lrw', 'dn', 'pbfv', 'lOUW', 'ru'] },
    { cost: 6, groups: ['bvwm', 'tdT', 'tdCj', 'szSCj'] },
    { cost: 5, groups: [VOWELS] },
    { cost: 4, groups: ['pb', 'td', 'kg', 'fv', 'fT', 'dT', 'bv', 'mnN', 'yEi', 'wU', 'gj', 'kC'] },
    { cost: 3, groups: ['ptk', 'bdg', 'SCj'] },
    { cost: 2, groups: ['aeiou', 'aA', 'eEA', 'iIE', 'oOW', 'uU', 'OU'] },
    { cost: 1, groups: ['sz', 'nN'] }
];
const GAP_GROUPS = [
    { cost: 8, phonemes: 'slmnN' },
    { cost: 5, phonemes: 'aeiouhrwy' }
];
const DEFAULT_GAP_COST = 6;

function getCodes(phonemes) {
    const codes = [];
    for (let index = 0; index < phonemes.length; index++) codes.push(phonemes.charCodeAt(index) % ASCII_SIZE);
    return codes;
}

function createSubstitutionCosts() {
    const costs = Array.from({ length: ASCII_SIZE }, () => new Array(ASCII_SIZE).fill(FULL_COST));
    for (const { cost, groups } of SUBSTITUTION_GROUPS) {
        for (const codes of groups.map(getCodes)) {
            codes.forEach((first) => codes.forEach((second) => (costs[first][second] = cost)));
        }
    }
    costs.forEach((row, code) => (row[code] = 0));
    return costs;
}

function createGapCosts() {
    const costs = new Array(ASCII_SIZE).fill(DEFAULT_GAP_COST);
    GAP_GROUPS.forEach(({ cost, phonemes }) => getCodes(phonemes).forEach((code) => (costs[code] = cost)));
    return costs;
}

const SUBSTITUTION_COSTS = createSubstitutionCosts();
const GAP_COSTS = createGapCosts();

/** An edit distance between phoneme strings that charges less for sounds that recognizers confuse or drop. */
function getSoundDistance({ codes, gapCosts, row }, phonemes) {
    const columnCount = codes.length;
    row[0] = 0;
    for (let column = 0; column < columnCount; column++) row[column + 1] = row[column] + gapCosts[column];

    for (let index = 0; index < phonemes.length; index++) {
        const code = phonemes.charCodeAt(index) % ASCII_SIZE;
        const substitutionCosts = SUBSTITUTION_COSTS[code];
        const deletionCost = GAP_COSTS[code];
        let diagonal = row[0];
        let cost = diagonal + deletionCost;
        row[0] = cost;
        for (let column = 0; column < columnCount; column++) {
            const substitution = diagonal + substitutionCosts[codes[column]];
            diagonal = row[column + 1];
            cost += gapCosts[column];
            if (substitution < cost) cost = substitution;
            if (diagonal + deletionCost < cost) cost = diagonal + deletionCost;
            row[column + 1] = cost;
        }
    }
    return row[columnCount] / FULL_COST;
}

function toSimilarity(distance, first, second) {
    return 1 - (2 * distance) / Math.max(1, first.length + second.length);
}

/** Returns whether swapping two adjacent letters turns `first` into `second`, as in a typed "golbin". */
function isTransposition(first, second) {
    let index = 0;
    while (index < first.length && first[index] === second[index]) index++;
    return second.slice(index) === first.charAt(index + 1) + first.charAt(index) + first.slice(index + 2);
}

/** Prepares `phrase` for comparison with many Phrases. A similarity is 1 for an equal one, and about 0.4 by chance. */
export function createComparer({ key, phonemes }) {
    const codes = getCodes(phonemes);
    const columns = { codes, gapCosts: codes.map((code) => GAP_COSTS[code]), row: [] };

    function compareSound(other) {
        return toSimilarity(getSoundDistance(columns, other.phonemes), phonemes, other.phonemes);
    }

    function compareSoundAndSpelling(other) {
        const editDistance = getEditDistance(key, other.key);
        if (editDistance === 2 && isTransposition(key, other.key)) return TRANSPOSITION_SIMILARITY;
        const spellingSimilarity = toSimilarity(editDistance, key, other.key);
        return SOUND_WEIGHT * compareSound(other) + (1 - SOUND_WEIGHT) * spellingSimilarity;
    }

    return { compareSound, compareSoundAndSpelling };
}
