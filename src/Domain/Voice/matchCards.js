import { findExactMatch } from './Matching/findExactMatch';
import { findSimilarMatches } from './Matching/findSimilarMatches';
import { listCandidateIds } from './Matching/listCandidateIds';
import { listCardQueries } from './Matching/listQueries';

/**
 * @typedef {object} Match
 * @property {import('./Grammar/readings').Reading} reading
 * @property {object[]} entries The cards and tokens that `reading` names, as in a Term.
 * @property {boolean} isConfident Whether the match may print without a question.
 * @property {boolean} [isPlausible] Whether a similar match is close enough to be suggested on its own.
 * @property {boolean} [isHomophone] Whether a similar match sounds exactly like its hypothesis.
 * @property {number} [score] Ranks a similar match.
 */

function isPermanentToken({ entries }, { tokenById }) {
    return entries.some(({ id }) => tokenById.get(id)?.isPermanent);
}

/** "Two nights" asks for Knights: with a quantity or "token", a token wins over any other name that sounds the same. */
function preferHomophoneToken(exactMatch, similarMatches, vocabulary) {
    if (isPermanentToken(exactMatch, vocabulary)) return exactMatch;
    const { phrasing, quantity } = exactMatch.reading;
    if (quantity === null && !phrasing.isTokenPreferred) return exactMatch;
    const homophone = similarMatches.find((match) => match.isHomophone && isPermanentToken(match, vocabulary));
    return homophone ? { ...exactMatch, entries: homophone.entries } : exactMatch;
}

/** "Night with vigilance" asks for a Knight, because Night itself lacks the keyword. */
function findDescribedHomophone(similarMatches) {
    const homophone = similarMatches.find((match) => match.isHomophone);
    return homophone?.reading.keywords.length > 0 ? { ...homophone, isConfident: true } : null;
}

/**
 * Ranks the cards and tokens that an utterance can name. Returns null when nothing is close. `score` is Infinity when
 * the first hypothesis is an exact and confident match.
 *
 * @returns {{ candidateIds: string[], quantity: number, isConfident: boolean, score: number } | null}
 */
export function matchCards(utterance, vocabulary, pickedTokenIds) {
    const similarMatches = findSimilarMatches(listCardQueries(utterance, vocabulary), vocabulary);
    const literalMatch = findExactMatch(utterance.phrasingsByHypothesis[0], vocabulary);
    const exactMatch = literalMatch
        ? preferHomophoneToken(literalMatch, similarMatches, vocabulary)
        : findDescribedHomophone(similarMatches);
    if (!exactMatch && !similarMatches.some((match) => match.isPlausible)) return null;

    const bestMatch = exactMatch ?? similarMatches[0];
    return {
        candidateIds: listCandidateIds(exactMatch, similarMatches, vocabulary, pickedTokenIds),
        quantity: bestMatch.reading.quantity ?? 1,
        isConfident: bestMatch.isConfident,
        score: exactMatch?.isConfident ? Infinity : Math.max(0, ...similarMatches.map(({ score }) => score))
    };
}
