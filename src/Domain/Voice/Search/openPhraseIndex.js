import { removeSpaces } from '../Grammar/spokenText';
import { MAX_POPULARITY, ROW_FLAGS } from './buildPhraseIndex';

/**
 * @typedef {object} Entry A card or token that a Term names.
 * @property {string} id
 * @property {boolean} isToken
 * @property {boolean} isAlias
 * @property {boolean} isNickname The term is only the entry's first name or last word.
 * @property {boolean} isLastWord
 * @property {boolean} isSuggestionOnly
 *
 * @typedef {object} TermFields
 * @property {number} popularity From 0 to 1.
 * @property {Entry[]} entries Best first.
 *
 * @typedef {import('./phrase').Phrase & TermFields} Term A spoken name and everything that it names.
 */

const POPULARITY_WEIGHT = 0.0025;
const LENGTH_WEIGHT = 0.25;
const MIN_OVERLAP_SHARE = 0.15;

/** Keeps the `limit` row indexes with the highest scores, best first. `addRow` returns the score to beat. */
function createRanking(limit) {
    const rowIndexes = [];
    const scores = [];

    function addRow(rowIndex, score) {
        let index = Math.min(scores.length, limit - 1);
        for (; index > 0 && scores[index - 1] < score; index--) {
            scores[index] = scores[index - 1];
            rowIndexes[index] = rowIndexes[index - 1];
        }
        scores[index] = score;
        rowIndexes[index] = rowIndex;
        return scores.length < limit ? -1 : scores[limit - 1];
    }

    return { rowIndexes, addRow };
}

function addOverlap(overlaps, gaps, weight, minOverlap, rowIndexes) {
    const qualifyingLimit = minOverlap + weight;
    let rowIndex = 0;
    for (let index = 0, gapCount = gaps.length; index < gapCount; index++) {
        rowIndex += gaps[index];
        const overlap = (overlaps[rowIndex] += weight);
        if (overlap >= minOverlap && overlap < qualifyingLimit) rowIndexes.push(rowIndex);
    }
}

/** Opens the result of buildPhraseIndex. Every search returns Terms. */
export function openPhraseIndex({ ids, texts, phonemes, popularities, flags, ngramCounts, ngrams, postingLists }) {
    const rowCount = ids.length;
    const postingListByNgram = new Map(ngrams.map((ngram, index) => [ngram, postingLists[index]]));
    const gapsByNgram = new Map();
    const overlaps = new Uint16Array(rowCount);

    function getKey(rowIndex) {
        return removeSpaces(texts[rowIndex]);
    }

    function isLastWord(rowIndex) {
        return (flags[rowIndex] & ROW_FLAGS.lastWord) !== 0;
    }

    function getGaps(ngram) {
        if (!gapsByNgram.has(ngram)) {
            gapsByNgram.set(ngram, JSON.parse(postingListByNgram.get(ngram) ?? '[]'));
        }
        return gapsByNgram.get(ngram);
    }

    /** Only the first row of a key has n-grams, so the rows without any belong to the preceding term. */
    function readTerm(firstRowIndex) {
        const entries = [];
        let rowIndex = firstRowIndex;
        do {
            entries.push({
                id: ids[rowIndex],
                isToken: (flags[rowIndex] & ROW_FLAGS.card) === 0,
                isAlias: (flags[rowIndex] & ROW_FLAGS.alias) !== 0,
                isNickname: (flags[rowIndex] & (ROW_FLAGS.firstName + ROW_FLAGS.lastWord)) !== 0,
                isLastWord: isLastWord(rowIndex),
                isSuggestionOnly: (flags[rowIndex] & ROW_FLAGS.suggestionOnly) !== 0
            });
            rowIndex++;
        } while (ngramCounts[rowIndex] === 0);
        return {
            text: texts[firstRowIndex],
            key: getKey(firstRowIndex),
            phonemes: phonemes[firstRowIndex],
            popularity: popularities[firstRowIndex] / MAX_POPULARITY,
            entries
        };
    }

    /** Returns the index of the first row whose key is not less than `key`. */
    function findLowerBound(key) {
        let low = 0;
        let high = rowCount;
        while (low < high) {
            const middle = (low + high) >>> 1;
            if (getKey(middle) < key) low = middle + 1;
            else high = middle;
        }
        return low;
    }

    function findExactTerm(key) {
        const rowIndex = findLowerBound(key);
        return rowIndex < rowCount && getKey(rowIndex) === key ? readTerm(rowIndex) : null;
    }

    /** Returns the `limit` most popular terms whose key starts with `prefix`, without last words. */
    function findTermsByPrefix(prefix, limit) {
        const ranking = createRanking(limit);
        const endRowIndex = findLowerBound(`${prefix}\uffff`);
        let minScore = -1;
        for (let rowIndex = findLowerBound(prefix); rowIndex < endRowIndex; rowIndex++) {
            if (ngramCounts[rowIndex] > 0 && popularities[rowIndex] > minScore && !isLastWord(rowIndex)) {
                minScore = ranking.addRow(rowIndex, popularities[rowIndex]);
            }
        }
        return ranking.rowIndexes.map(readTerm);
    }

    /** Sums in `overlaps` the weights of the n-grams that each row holds. Returns the rows that reach `minOverlap`. */
    function countOverlaps(weightByNgram, minOverlap) {
        const rowIndexes = [];
        overlaps.fill(0);
        weightByNgram.forEach((weight, ngram) => addOverlap(overlaps, getGaps(ngram), weight, minOverlap, rowIndexes));
        return rowIndexes;
    }

    /** Returns `limit` terms by popularity, length and mean Dice coefficient with the phrases of an NgramPool. */
    function findSimilarTerms({ weightByNgram, totalWeight, phraseCount }, limit) {
        const minOverlap = Math.max(1, MIN_OVERLAP_SHARE * totalWeight);
        const rowIndexes = countOverlaps(weightByNgram, minOverlap);
        const ranking = createRanking(limit);
        let minScore = -1;
        for (let index = 0, count = rowIndexes.length; index < count; index++) {
            const rowIndex = rowIndexes[index];
            const rowWeight = phraseCount * ngramCounts[rowIndex];
            const lengthDifference = rowWeight > totalWeight ? rowWeight - totalWeight : totalWeight - rowWeight;
            const similarity = (2 * overlaps[rowIndex] - LENGTH_WEIGHT * lengthDifference) / (totalWeight + rowWeight);
            const score = similarity + POPULARITY_WEIGHT * popularities[rowIndex];
            if (score > minScore) minScore = ranking.addRow(rowIndex, score);
        }
        return ranking.rowIndexes.map(readTerm);
    }

    return { findExactTerm, findTermsByPrefix, findSimilarTerms };
}
