import { distance as getEditDistance } from 'fastest-levenshtein';

import { isNumberWord } from '../Grammar/numberWords';
import { isTableTalk } from '../Grammar/tableTalk';
import { poolNgrams } from '../Search/ngrams';
import { filterEntries } from './attributes';
import { getCertainty, getEvidenceWeight, isPrefixMatch, rankTerms } from './rankTerms';

const NAME_SHORTLIST_SIZE = 36;
const DESCRIPTION_SHORTLIST_SIZE = 8;
const MAX_PREFIX_MATCH_COUNT = 3;
const MAX_TYPO_DISTANCE = 2;

const MIN_SUGGESTION_SCORE = 0.45;
const MIN_SINGLE_HYPOTHESIS_SCORE = 0.6;
const MIN_PRINT_CERTAINTY = 0.69;
const MIN_PRINT_MARGIN = 0.05;

function listNameTerms(nameIndex, queriesByHypothesis, ngramPool) {
    const terms = [
        ...queriesByHypothesis[0].flatMap(({ phrase }) =>
            nameIndex.findTermsByPrefix(phrase.key, MAX_PREFIX_MATCH_COUNT)
        ),
        ...queriesByHypothesis.flat().flatMap(({ phrase }) => nameIndex.findExactTerm(phrase.key) ?? []),
        ...nameIndex.findSimilarTerms(ngramPool, NAME_SHORTLIST_SIZE)
    ];
    return [...new Map(terms.map((term) => [term.key, term])).values()];
}

function listTerms(queriesByHypothesis, { nameIndexes, descriptionIndex }) {
    const ngramPool = poolNgrams(queriesByHypothesis.flat().map(({ phrase }) => phrase));
    return [
        ...nameIndexes.flatMap((nameIndex) => listNameTerms(nameIndex, queriesByHypothesis, ngramPool)),
        ...descriptionIndex.findSimilarTerms(ngramPool, DESCRIPTION_SHORTLIST_SIZE)
    ];
}

function getTier({ query, term }) {
    if (isPrefixMatch(query, term)) return 'prefix';
    const { key, phonemes } = query.phrase;
    return phonemes === term.phonemes || getEditDistance(key, term.key) <= MAX_TYPO_DISTANCE ? 'typo' : 'other';
}

/** The order for a single hypothesis: the best prefixes, then typos and homophones, then other similar names. */
function sortByTier(rankedTerms) {
    const tiers = rankedTerms.map(getTier);
    const listTier = (tier) => rankedTerms.filter((_, index) => tiers[index] === tier);
    const prefixTerms = listTier('prefix');
    const surplusPrefixTerms = prefixTerms.splice(MAX_PREFIX_MATCH_COUNT);
    return [...prefixTerms, ...listTier('typo'), ...surplusPrefixTerms, ...listTier('other')];
}

function isPlausible(rankedTerm, isSingleHypothesis) {
    if (!isSingleHypothesis) return rankedTerm.score >= MIN_SUGGESTION_SCORE;
    return (
        rankedTerm.score + rankedTerm.query.penalty >= MIN_SINGLE_HYPOTHESIS_SCORE || getTier(rankedTerm) !== 'other'
    );
}

/** "Treas" is a name that was cut short, but "careful" is a word of its own and not Careful Study. */
function isFirstWordOnly({ query, term }) {
    return term.text.startsWith(`${query.phrase.key} `);
}

/** "9/9 with lifelink" sounds much like "1/1 with lifelink", but recognizers rarely confuse two numbers. */
function hasUnexplainedNumber({ query, term }) {
    const termWords = term.text.split(' ');
    return query.phrase.text.split(' ').some((word) => isNumberWord(word) && !termWords.includes(word));
}

function isConfident(rankedTerm, rankedTerms, queriesByHypothesis) {
    const { score, query, term } = rankedTerm;
    const isUnrequested = term.entries[0].isSuggestionOnly || isTableTalk(queriesByHypothesis[0][0].phrase.text);
    if (isUnrequested && !query.reading.phrasing.isForced) return false;
    if (isFirstWordOnly(rankedTerm) || hasUnexplainedNumber(rankedTerm)) return false;

    const minMargin = MIN_PRINT_MARGIN / getEvidenceWeight(queriesByHypothesis);
    const hasMargin = rankedTerms.every((other) => other.term.key === term.key || score - other.score >= minMargin);
    return hasMargin && getCertainty(rankedTerm, queriesByHypothesis.length) >= MIN_PRINT_CERTAINTY;
}

/** Returns the Matches that look or sound like the hypotheses, best first. */
export function findSimilarMatches(queriesByHypothesis, vocabulary) {
    const rankedTerms = rankTerms(listTerms(queriesByHypothesis, vocabulary), queriesByHypothesis);
    const isSingleHypothesis = queriesByHypothesis.length === 1;
    return (isSingleHypothesis ? sortByTier(rankedTerms) : rankedTerms).map((rankedTerm) => {
        const { term, score, query } = rankedTerm;
        const entries = filterEntries(term.entries, query.reading, vocabulary);
        return {
            reading: query.reading,
            entries: entries.length > 0 ? entries : term.entries,
            isConfident: entries.length > 0 && isConfident(rankedTerm, rankedTerms, queriesByHypothesis),
            isPlausible: isPlausible(rankedTerm, isSingleHypothesis),
            isHomophone: entries.length > 0 && query.phrase.phonemes === term.phonemes,
            score
        };
    });
}
