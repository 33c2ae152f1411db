import { getCoarseNgrams, poolNgrams } from '../Search/ngrams';

export const MAX_PREFIX_MATCH_COUNT = 3;

const NAME_SHORTLIST_SIZE = 16;
const POPULAR_NAMES_PER_HYPOTHESIS = 10;
const DESCRIPTION_SHORTLIST_SIZE = 8;

function searchNames(index, queriesByHypothesis, ngramPool) {
    return [
        ...queriesByHypothesis[0].flatMap(({ phrase }) => index.findTermsByPrefix(phrase.key, MAX_PREFIX_MATCH_COUNT)),
        ...queriesByHypothesis.flat().flatMap(({ phrase }) => index.findExactTerm(phrase.key) ?? []),
        ...index.findSimilarTerms(ngramPool, NAME_SHORTLIST_SIZE)
    ];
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
