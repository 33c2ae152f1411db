import { estimateSimilarity, getSimilarity } from '../Search/similarity';

/**
 * @typedef {object} Query
 * @property {import('../Search/phrase').Phrase} phrase
 * @property {import('../Grammar/readings').Reading} reading
 *
 * @typedef {object} RankedTerm
 * @property {import('../openNameIndex').Term} term
 * @property {Query} query The query that is most similar to `term`.
 * @property {number} similarity The similarity of `term` and `query`.
 * @property {number} score Similarity over all hypotheses, plus popularity.
 */

const POPULARITY_WEIGHT = 0.2;
const HYPOTHESIS_RANK_PENALTY = 0.015;
const BEST_HYPOTHESIS_WEIGHT = 0.6;
const FINALIST_COUNT = 12;
const MIN_PREFIX_LENGTH = 3;
const PREFIX_BASE_SIMILARITY = 0.7;

export function isPrefixMatch(phrase, term) {
    return phrase.key.length >= MIN_PREFIX_LENGTH && term.key.startsWith(phrase.key);
}

function getPrefixSimilarity(phrase, term) {
    return PREFIX_BASE_SIMILARITY + ((1 - PREFIX_BASE_SIMILARITY) * phrase.key.length) / term.key.length;
}

function scoreTerm(term, queriesByHypothesis, compare) {
    let best = null;
    let similaritySum = 0;
    queriesByHypothesis.forEach((queries, hypothesisIndex) => {
        let hypothesisSimilarity = 0;
        queries.forEach((query) => {
            const isPrefix = hypothesisIndex === 0 && isPrefixMatch(query.phrase, term);
            const similarity = (isPrefix ? getPrefixSimilarity : compare)(query.phrase, term);
            const rankedSimilarity = similarity - HYPOTHESIS_RANK_PENALTY * hypothesisIndex;
            if (best === null || rankedSimilarity > best.rankedSimilarity)
                best = { query, similarity, rankedSimilarity };
            hypothesisSimilarity = Math.max(hypothesisSimilarity, similarity);
        });
        similaritySum += hypothesisSimilarity;
    });
    const score =
        BEST_HYPOTHESIS_WEIGHT * best.rankedSimilarity +
        ((1 - BEST_HYPOTHESIS_WEIGHT) * similaritySum) / queriesByHypothesis.length +
        POPULARITY_WEIGHT * term.popularity;
    return { term, query: best.query, similarity: best.similarity, score };
}

function sortByScore(terms, queriesByHypothesis, compare) {
    return terms
        .map((term) => scoreTerm(term, queriesByHypothesis, compare))
        .sort((first, second) => second.score - first.score);
}

/**
 * Returns the best of `terms`, highest score first.
 *
 * @param {Query[][]} queriesByHypothesis At least one Query for each hypothesis, best hypothesis first.
 * @returns {RankedTerm[]}
 */
export function rankTerms(terms, queriesByHypothesis) {
    const finalists = sortByScore(terms, queriesByHypothesis, estimateSimilarity).slice(0, FINALIST_COUNT);
    return sortByScore(
        finalists.map(({ term }) => term),
        queriesByHypothesis,
        getSimilarity
    );
}
