import { findExactMatch } from './Matching/findExactMatch';
import { findSimilarMatches } from './Matching/findSimilarMatches';
import { listCandidateIds } from './Matching/listCandidateIds';
import { listQueries } from './Matching/listQueries';

/**
 * @typedef {object} Match
 * @property {import('./Grammar/readings').Reading} reading
 * @property {object[]} entries The cards and tokens that `reading` names, as in a Term.
 * @property {boolean} isConfident Whether the match may print without a question.
 */

/**
 * Ranks the cards and tokens that an utterance can name. Returns null when nothing is close. `score` is Infinity when
 * the first hypothesis is an exact and confident match.
 *
 * @returns {{ candidateIds: string[], quantity: number, isConfident: boolean, score: number } | null}
 */
export function matchCards({ phrasingsByHypothesis, encodePhrase }, vocabulary, pickedTokenIds) {
    const exactMatch = findExactMatch(phrasingsByHypothesis[0], vocabulary);
    const queriesByHypothesis = phrasingsByHypothesis.map((phrasings) =>
        listQueries(phrasings, vocabulary, encodePhrase)
    );
    const similarMatches = findSimilarMatches(queriesByHypothesis, vocabulary);
    const bestMatch = exactMatch ?? similarMatches[0];
    if (!bestMatch) return null;
    return {
        candidateIds: listCandidateIds(exactMatch, similarMatches, vocabulary, pickedTokenIds),
        quantity: bestMatch.reading.quantity ?? 1,
        isConfident: bestMatch.isConfident,
        score: exactMatch?.isConfident ? Infinity : Math.max(0, ...similarMatches.map(({ score }) => score))
    };
}
