import { distance as getEditDistance } from 'fastest-levenshtein';

const VOWELS = 'aeiouAEIOUWY';
const ASCII_SIZE = 128;
const FULL_COST = 10;
const SOUND_WEIGHT = 0.88;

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
function getSoundDistance(firstPhonemes, secondPhonemes) {
    const firstCodes = getCodes(firstPhonemes);
    const secondCodes = getCodes(secondPhonemes);
    const columnCount = secondCodes.length;
    const insertionCosts = secondCodes.map((code) => GAP_COSTS[code]);
    const row = [0];
    for (let column = 0; column < columnCount; column++) row.push(row[column] + insertionCosts[column]);

    for (let index = 0; index < firstCodes.length; index++) {
        const substitutionCosts = SUBSTITUTION_COSTS[firstCodes[index]];
        const deletionCost = GAP_COSTS[firstCodes[index]];
        let diagonal = row[0];
        let cost = diagonal + deletionCost;
        row[0] = cost;
        for (let column = 0; column < columnCount; column++) {
            const substitution = diagonal + substitutionCosts[secondCodes[column]];
            diagonal = row[column + 1];
            cost += insertionCosts[column];
            if (substitution < cost) cost = substitution;
            if (diagonal + deletionCost < cost) cost = diagonal + deletionCost;
            row[column + 1] = cost;
        }
    }
    return row[columnCount] / FULL_COST;
}

function toSimilarity(getDistance, first, second) {
    return 1 - (2 * getDistance(first, second)) / Math.max(1, first.length + second.length);
}

/** A fast approximation of getSimilarity, for choosing the Phrases that are worth comparing in full. */
export function estimateSimilarity(first, second) {
    return toSimilarity(getEditDistance, first.phonemes, second.phonemes);
}

/** Compares two Phrases by sound and spelling. Returns 1 for equal phrases and about 0.3 for unrelated ones. */
export function getSimilarity(first, second) {
    return (
        SOUND_WEIGHT * toSimilarity(getSoundDistance, first.phonemes, second.phonemes) +
        (1 - SOUND_WEIGHT) * toSimilarity(getEditDistance, first.key, second.key)
    );
}
