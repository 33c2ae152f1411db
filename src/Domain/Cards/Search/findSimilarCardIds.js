import { distance as getEditDistance } from 'fastest-levenshtein';

import { poolNgrams } from 'Domain/Voice/Search/ngrams';
import { createPhraseEncoder } from 'Domain/Voice/Search/phrase';

const SHORTLIST_SIZE = 24;
const CHARACTERS_PER_EDIT = 3;
const MAX_EDIT_COUNT = 4;

/**
 * Returns the ids of the cards and tokens whose name or alias starts with a near spelling of `words`, closest first.
 *
 * @param {object} nameIndex The result of `openNameIndex`.
 */
export function findSimilarCardIds(nameIndex, words) {
    const phrase = createPhraseEncoder()(words.join(' '));
    const { key } = phrase;
    const maxEditCount = Math.min(MAX_EDIT_COUNT, Math.floor(key.length / CHARACTERS_PER_EDIT));
    const countEdits = (term) =>
        Math.min(getEditDistance(key, term.key), getEditDistance(key, term.key.slice(0, key.length)));

    const terms = [
        ...nameIndex.findTermsByPrefix(key, SHORTLIST_SIZE),
        ...nameIndex.findSimilarTerms(poolNgrams([phrase]), SHORTLIST_SIZE)
    ];
    const ids = terms
        .map((term) => ({ term, editCount: countEdits(term) }))
        .filter(({ editCount }) => editCount <= maxEditCount)
        .sort((first, second) => first.editCount - second.editCount)
        .flatMap(({ term }) => term.entries.map(({ id }) => id));
    return [...new Set(ids)];
}
