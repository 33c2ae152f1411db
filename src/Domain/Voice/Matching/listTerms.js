import { getCoarseNgrams, poolNgrams } from '../Search/ngrams';

export const MAX_PREFIX_MATCH_COUNT = 3;

const NAME_SHORTLIST_SIZE = 18;
const POPULAR_NAMES_PER_HYPOTHESIS = 10;
const DESCRIPTION_SHORTLIST_SIZE = 8;

/** The last word of a card is an everyday word, which counts only when it is exactly the best hypothesis. */
function isInexactLastWord({ key, entries }, firstQueries) {
    const { isLastWord, isToken } = entries[0];
    return isLastWord && !isToken && firstQueries.every(({ phrase }) => phrase.key !== key);
}

function searchNames(index, queriesByHypothesis, ngramPool) {
    const [firstQueries] = queriesByHypothesis;
    return [
        ...firstQueries.flatMap(({ phrase }) => index.findTermsByPrefix(phrase.key, MAX_PREFIX_MATCH_COUNT)),
        ...queriesByHypothesis.flat().flatMap(({ phrase }) => index.findExactTerm(phrase.key) ?? []),
        ...index.findSimilarTerms(ngramPool, NAME_SHORTLIST_SIZE)
    ].filter((term) => !isInexactLastWord(term, firstQueries));
}

/** Keeps the last Term of each key. */
function removeDuplicates(terms) {
    return [...new Map(terms.map((term) => [term.key, term])).values()];
}

/** Returns the shortlist of Terms that are worth comparing with the hypotheses. */
export function listTerms(queriesByHypothesis, { catalogNames, customNames, descriptions }) {
    const phrases = queriesByHypothesis.flat().map(({ phrase }) => phrase);
    const ngramPool = poolNgrams(phrases);
    const popularLimit = POPULAR_NAMES_PER_HYPOTHESIS * queriesByHypothesis.length;
    const popularTerms = catalogNames.findPopularTerms(poolNgrams(phrases, getCoarseNgrams), popularLimit);
    return [
        ...removeDuplicates([...popularTerms, ...searchNames(catalogNames, queriesByHypothesis, ngramPool)]),
        ...removeDuplicates(searchNames(customNames, queriesByHypothesis, ngramPool)),
        ...descriptions.findSimilarTerms(ngramPool, DESCRIPTION_SHORTLIST_SIZE)
    ];
}
