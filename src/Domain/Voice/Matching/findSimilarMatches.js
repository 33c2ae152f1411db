import { distance as getEditDistance } from 'fastest-levenshtein';

import { isTableTalk } from '../Grammar/tableTalk';
import { filterEntries } from './attributes';
import { isPrefixMatch, rankTerms } from './rankTerms';

const NAME_SHORTLIST_SIZE = 40;
const DESCRIPTION_SHORTLIST_SIZE = 8;
const PREFIX_SHORTLIST_SIZE = 4;
const MAX_TYPO_DISTANCE = 2;

const MIN_SUGGESTION_SCORE = 0.7;
const MIN_PRINT_SCORE = 0.9;
const MIN_PRINT_MARGIN = 0.05;
const MIN_PRINT_LENGTH = 5;

function listTerms(queriesByHypothesis, { nameIndexes, descriptionIndex }) {
    const phrases = queriesByHypothesis.flat().map(({ phrase }) => phrase);
    const termByKey = new Map();
    for (const nameIndex of nameIndexes) {
        const terms = [
            ...queriesByHypothesis[0].flatMap(({ phrase }) =>
                nameIndex.findTermsByPrefix(phrase.key, PREFIX_SHORTLIST_SIZE)
            ),
            ...phrases.flatMap(({ key }) => nameIndex.findExactTerm(key) ?? []),
            ...nameIndex.findSimilarTerms(phrases, NAME_SHORTLIST_SIZE)
        ];
        // A custom token can share its name with a card of the catalog.
        new Map(terms.map((term) => [term.key, term])).forEach((term, key) =>
            termByKey.set(key, { ...term, entries: [...(termByKey.get(key)?.entries ?? []), ...term.entries] })
        );
    }
    return [...termByKey.values(), ...descriptionIndex.findSimilarTerms(phrases, DESCRIPTION_SHORTLIST_SIZE)];
}

/** The specified order for a single hypothesis: prefix, then a typo or homophone, then the rest. */
function getTier({ query: { phrase }, term }) {
    if (isPrefixMatch(phrase, term)) return 0;
    return phrase.phonemes === term.phonemes || getEditDistance(phrase.key, term.key) <= MAX_TYPO_DISTANCE ? 1 : 2;
}

function isConfident(rankedTerm, rankedTerms, heardText) {
    const { score, query, term } = rankedTerm;
    const { isForced } = query.reading.phrasing;
    if (!isForced && (term.entries[0].isSuggestionOnly || isTableTalk(heardText))) return false;
    const hasMargin = rankedTerms.every((other) => other === rankedTerm || score - other.score >= MIN_PRINT_MARGIN);
    return hasMargin && score >= MIN_PRINT_SCORE && query.phrase.key.length >= MIN_PRINT_LENGTH;
}

/** Returns the Matches that look or sound like the hypotheses, best first, each with its `score`. */
export function findSimilarMatches(queriesByHypothesis, vocabulary) {
    const heardText = queriesByHypothesis[0][0].phrase.text;
    const rankedTerms = rankTerms(listTerms(queriesByHypothesis, vocabulary), queriesByHypothesis);
    if (queriesByHypothesis.length === 1) {
        rankedTerms.sort((first, second) => getTier(first) - getTier(second) || second.score - first.score);
    }
    return rankedTerms
        .filter(({ score }) => score >= MIN_SUGGESTION_SCORE)
        .map((rankedTerm) => {
            const { term, score, query } = rankedTerm;
            const entries = filterEntries(term.entries, query.reading, vocabulary);
            return {
                reading: query.reading,
                entries: entries.length > 0 ? entries : term.entries,
                isConfident: entries.length > 0 && isConfident(rankedTerm, rankedTerms, heardText),
                score
            };
        });
}
