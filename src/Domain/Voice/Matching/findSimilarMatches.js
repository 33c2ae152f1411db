import { distance as getEditDistance } from 'fastest-levenshtein';

import { isNumberWord } from '../Grammar/numberWords';
import { isTableTalk } from '../Grammar/tableTalk';
import { filterEntries } from './attributes';
import { listTerms, MAX_PREFIX_MATCH_COUNT } from './listTerms';
import { getConfidence, getEvidenceWeight, isPrefixMatch, rankTerms } from './rankTerms';

const MAX_TYPO_DISTANCE = 2;

const MIN_SUGGESTION_SCORE = 0.45;
const MIN_SINGLE_HYPOTHESIS_SCORE = 0.6;
const MIN_PRINT_CONFIDENCE = 0.7;
const MIN_TABLE_TALK_CONFIDENCE = 0.86;
const MIN_PRINT_MARGIN = 0.05;
const MAX_COUNTED_MARGIN = 0.2;
const MARGIN_WEIGHT = 0.5;

/** Returns whether the words around a name show that it asks for a print. */
function isExplicitRequest({ phrasing, quantity }) {
    return phrasing.isForced || phrasing.isCardPreferred || phrasing.isTokenPreferred || quantity > 1;
}

/** A last word ranks after the prefixes, except in an explicit request for a token, such as "three scions". */
function getTier({ query, term }) {
    const { key, phonemes } = query.phrase;
    const { isLastWord, isToken } = term.entries[0];
    if (isPrefixMatch(query, term)) return key === term.key ? 'exact' : 'prefix';
    if (key === term.key && isLastWord && isToken && isExplicitRequest(query.reading)) return 'exact';
    return phonemes === term.phonemes || getEditDistance(key, term.key) <= MAX_TYPO_DISTANCE ? 'typo' : 'other';
}

/** The order for a single hypothesis: exact terms, the best prefixes, typos and homophones, then the rest. */
function sortByTier(rankedTerms) {
    const tiers = rankedTerms.map(getTier);
    const listTier = (tier) => rankedTerms.filter((_, index) => tiers[index] === tier);
    const prefixTerms = listTier('prefix');
    const remainingPrefixTerms = prefixTerms.splice(MAX_PREFIX_MATCH_COUNT);
    return [...listTier('exact'), ...prefixTerms, ...listTier('typo'), ...remainingPrefixTerms, ...listTier('other')];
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
function hasUnmatchedNumber({ query, term }) {
    if (query.phrase.phonemes === term.phonemes) return false;
    const termWords = term.text.split(' ');
    return query.phrase.text.split(' ').some((word) => isNumberWord(word) && !termWords.includes(word));
}

/** A nickname prints only when it names one card and the request is explicit, as in "print Chatterfang". */
function isAmbiguousNickname({ query, term }) {
    const { isNickname, isLastWord, isToken } = term.entries[0];
    // Less popular cards share a card's last word, but the index does not list them under it.
    const isShared = term.entries.length > 1 || (isLastWord && !isToken);
    return isNickname && (isShared || !isExplicitRequest(query.reading));
}

/** Table talk that is the only hypothesis never prints. Among several, it can be a misheard name. */
function getMinConfidence({ query }, queriesByHypothesis) {
    if (query.reading.phrasing.isForced || !isTableTalk(queriesByHypothesis[0][0].phrase.text))
        return MIN_PRINT_CONFIDENCE;
    return queriesByHypothesis.length === 1 ? Infinity : MIN_TABLE_TALK_CONFIDENCE;
}

/** Returns the lead of `rankedTerm` over the best term with another name and another card. */
function getMargin({ term, score }, rankedTerms, queriesByHypothesis) {
    const secondScore =
        rankedTerms.find((other) => other.term.key !== term.key && other.term.entries[0].id !== term.entries[0].id)
            ?.score ?? 0;
    return Math.min(MAX_COUNTED_MARGIN, (score - secondScore) * getEvidenceWeight(queriesByHypothesis));
}

function isConfident(rankedTerm, rankedTerms, queriesByHypothesis) {
    if (rankedTerm.term.entries[0].isSuggestionOnly && !rankedTerm.query.reading.phrasing.isForced) return false;
    if (isAmbiguousNickname(rankedTerm) || isFirstWordOnly(rankedTerm) || hasUnmatchedNumber(rankedTerm)) return false;

    const margin = getMargin(rankedTerm, rankedTerms, queriesByHypothesis);
    const confidence = getConfidence(rankedTerm, queriesByHypothesis.length) + MARGIN_WEIGHT * margin;
    return margin >= MIN_PRINT_MARGIN && confidence >= getMinConfidence(rankedTerm, queriesByHypothesis);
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
