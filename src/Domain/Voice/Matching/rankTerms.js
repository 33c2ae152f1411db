/**
 * @typedef {object} Query
 * @property {import('../Search/phrase').Phrase} phrase
 * @property {import('../Grammar/readings').Reading} reading
 * @property {object} comparer The result of createComparer for `phrase`.
 * @property {number} penalty Subtracted from every similarity to `phrase`.
 * @property {boolean} canBePrefix Whether `phrase` may be only the start of a term.
 *
 * @typedef {object} RankedTerm
 * @property {import('../Search/openPhraseIndex').Term} term
 * @property {Query} query The query that is most similar to `term`.
 * @property {number} score The similarity over all hypotheses, less a penalty for an unpopular term. At most 1.
 */

const RESCORED_TERM_COUNT = 12;
const LEADING_HYPOTHESIS_COUNT = 3;
const BEST_HYPOTHESIS_WEIGHT = 0.3;
const POPULARITY_WEIGHT = 0.18;
const ALIAS_PENALTY = 0.06;
const TYPICAL_PHONEME_COUNT = 10;
const MAX_EVIDENCE_PHONEME_COUNT = 20;
const LENGTH_CONFIDENCE_WEIGHT = 0.14;
const SINGLE_HYPOTHESIS_PENALTY = 0.11;
const MIN_PREFIX_LENGTH = 3;
const PREFIX_BASE_SIMILARITY = 0.75;

/** "Sapling token" is a misheard Saproling, and not the start of the card Sapling Nursery. */
export function isPrefixMatch({ phrase, canBePrefix, reading }, term) {
    if (!canBePrefix || phrase.key.length < MIN_PREFIX_LENGTH || !term.key.startsWith(phrase.key)) return false;
    const { isLastWord, isToken } = term.entries[0];
    return !isLastWord && (isToken || !reading.phrasing.isTokenPreferred);
}

function getPriorPenalty({ popularity, entries }) {
    const { isAlias, isNickname } = entries[0];
    return POPULARITY_WEIGHT * (1 - popularity) + (isAlias || isNickname ? ALIAS_PENALTY : 0);
}

/** A difference in similarity means more in a long utterance than in a short one. Returns 1 for a typical length. */
export function getEvidenceWeight(queriesByHypothesis) {
    const phonemeCount = Math.min(...queriesByHypothesis[0].map(({ phrase }) => phrase.phonemes.length));
    return Math.sqrt(Math.max(phonemeCount, MIN_PREFIX_LENGTH) / TYPICAL_PHONEME_COUNT);
}

function getPrefixSimilarity({ phrase }, term) {
    return PREFIX_BASE_SIMILARITY + ((1 - PREFIX_BASE_SIMILARITY) * phrase.key.length) / term.key.length;
}

const getSoundSimilarity = (query, term) => query.comparer.compareSound(term);
const getFullSimilarity = (query, term) => query.comparer.compareSoundAndSpelling(term);

function scoreTerm(term, queriesByHypothesis, getSimilarity, evidenceWeight) {
    let bestQuery = null;
    let bestSimilarity = -Infinity;
    let similaritySum = 0;
    for (let hypothesisIndex = 0; hypothesisIndex < queriesByHypothesis.length; hypothesisIndex++) {
        const queries = queriesByHypothesis[hypothesisIndex];
        let hypothesisSimilarity = 0;
        for (let queryIndex = 0; queryIndex < queries.length; queryIndex++) {
            const query = queries[queryIndex];
            const compare = isPrefixMatch(query, term) ? getPrefixSimilarity : getSimilarity;
            const similarity = compare(query, term) - query.penalty;
            if (similarity > hypothesisSimilarity) hypothesisSimilarity = similarity;
            if (similarity > bestSimilarity) {
                bestSimilarity = similarity;
                bestQuery = query;
            }
        }
        similaritySum += hypothesisSimilarity;
    }
    const meanSimilarity = similaritySum / queriesByHypothesis.length;
    const score =
        meanSimilarity +
        BEST_HYPOTHESIS_WEIGHT * (bestSimilarity - meanSimilarity) -
        getPriorPenalty(term) / evidenceWeight;
    return { term, query: bestQuery, score };
}

/**
 * Returns the best of `terms`, highest score first. Only the terms that sound most like the leading hypotheses
 * are scored in full.
 *
 * @param {Query[][]} queriesByHypothesis At least one Query for each hypothesis, best hypothesis first.
 * @returns {RankedTerm[]}
 */
export function rankTerms(terms, queriesByHypothesis) {
    const evidenceWeight = getEvidenceWeight(queriesByHypothesis);
    const leadingQueries = queriesByHypothesis.slice(0, LEADING_HYPOTHESIS_COUNT);
    const compareScores = (first, second) => second.score - first.score;
    return terms
        .map((term) => scoreTerm(term, leadingQueries, getSoundSimilarity, evidenceWeight))
        .sort(compareScores)
        .slice(0, RESCORED_TERM_COUNT)
        .map(({ term }) => scoreTerm(term, queriesByHypothesis, getFullSimilarity, evidenceWeight))
        .sort(compareScores);
}

/**
 * Returns the score of a RankedTerm on a scale that one threshold fits. Short words resemble many names by chance
 * unless they sound identical, and a single hypothesis has no weaker alternatives to lower its mean.
 */
export function getConfidence({ score, query, term }, hypothesisCount) {
    const { phonemes } = query.phrase;
    const phonemeCount =
        phonemes === term.phonemes ? TYPICAL_PHONEME_COUNT : Math.min(phonemes.length, MAX_EVIDENCE_PHONEME_COUNT);
    const lengthBonus = LENGTH_CONFIDENCE_WEIGHT * Math.log(phonemeCount / TYPICAL_PHONEME_COUNT);
    return score + query.penalty + lengthBonus - (hypothesisCount === 1 ? SINGLE_HYPOTHESIS_PENALTY : 0);
}
