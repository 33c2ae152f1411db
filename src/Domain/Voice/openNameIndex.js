import { removeSpaces } from './Grammar/spokenText';
import { MAX_POPULARITY, ROW_FLAGS } from './Search/buildPhraseIndex';
import { getTrigrams } from './Search/trigrams';

/**
 * @typedef {object} TermFields
 * @property {number} popularity From 0 to 1.
 * @property {{ id: string, isToken: boolean, isAlias: boolean, isSuggestionOnly: boolean }[]} entries Best first.
 *
 * @typedef {import('./Search/phrase').Phrase & TermFields} Term A spoken name and everything that it names.
 */

const POPULARITY_WEIGHT = 0.002;

/** Keeps the `limit` row indexes with the highest scores, best first. `addRow` returns the score to beat. */
function createRanking(limit) {
    const rowIndexes = [];
    const scores = [];

    function addRow(rowIndex, score) {
        let position = Math.min(scores.length, limit - 1);
        for (; position > 0 && scores[position - 1] < score; position--) {
            scores[position] = scores[position - 1];
            rowIndexes[position] = rowIndexes[position - 1];
        }
        scores[position] = score;
        rowIndexes[position] = rowIndex;
        return scores.length < limit ? -1 : scores[limit - 1];
    }

    return { rowIndexes, addRow };
}

/** Opens the result of buildNameIndex or buildPhraseIndex. Every search returns Terms. */
export function openNameIndex({ ids, texts, phonemes, popularities, flags, trigramCounts, trigrams, postingLists }) {
    const rowCount = ids.length;
    const postingListByTrigram = new Map(trigrams.map((trigram, index) => [trigram, postingLists[index]]));
    const gapsByTrigram = new Map();
    const overlaps = new Array(rowCount).fill(0);

    function getKey(rowIndex) {
        return removeSpaces(texts[rowIndex]);
    }

    function getGaps(trigram) {
        if (!gapsByTrigram.has(trigram)) {
            gapsByTrigram.set(trigram, JSON.parse(postingListByTrigram.get(trigram) ?? '[]'));
        }
        return gapsByTrigram.get(trigram);
    }

    /** Only the first row of a key has trigrams, so the rows without any belong to the preceding term. */
    function readTerm(firstRowIndex) {
        const entries = [];
        let rowIndex = firstRowIndex;
        do {
            entries.push({
                id: ids[rowIndex],
                isToken: (flags[rowIndex] & ROW_FLAGS.card) === 0,
                isAlias: (flags[rowIndex] & ROW_FLAGS.alias) !== 0,
                isSuggestionOnly: (flags[rowIndex] & ROW_FLAGS.suggestionOnly) !== 0
            });
            rowIndex++;
        } while (trigramCounts[rowIndex] === 0);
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

    /** Returns the `limit` most popular terms whose key starts with `prefix`. */
    function findTermsByPrefix(prefix, limit) {
        const ranking = createRanking(limit);
        const endRowIndex = findLowerBound(`${prefix}\uffff`);
        let minScore = -1;
        for (let rowIndex = findLowerBound(prefix); rowIndex < endRowIndex; rowIndex++) {
            if (trigramCounts[rowIndex] > 0 && popularities[rowIndex] > minScore) {
                minScore = ranking.addRow(rowIndex, popularities[rowIndex]);
            }
        }
        return ranking.rowIndexes.map(readTerm);
    }

    function addOverlap(gaps, weight, touchedRowIndexes) {
        let rowIndex = 0;
        for (let index = 0, gapCount = gaps.length; index < gapCount; index++) {
            rowIndex += gaps[index];
            const overlap = overlaps[rowIndex];
            if (overlap === 0) touchedRowIndexes.push(rowIndex);
            overlaps[rowIndex] = overlap + weight;
        }
    }

    /** Returns `limit` terms by popularity and mean Dice coefficient with `phrases`, reading each posting list once. */
    function findSimilarTerms(phrases, limit) {
        const weightByTrigram = new Map();
        const share = 1 / phrases.length;
        phrases.forEach((phrase) =>
            getTrigrams(phrase).forEach((trigram) =>
                weightByTrigram.set(trigram, (weightByTrigram.get(trigram) ?? 0) + share)
            )
        );

        const touchedRowIndexes = [];
        let totalWeight = 0;
        weightByTrigram.forEach((weight, trigram) => {
            addOverlap(getGaps(trigram), weight, touchedRowIndexes);
            totalWeight += weight;
        });

        const ranking = createRanking(limit);
        let minScore = -1;
        for (let index = 0, count = touchedRowIndexes.length; index < count; index++) {
            const rowIndex = touchedRowIndexes[index];
            const similarity = (2 * overlaps[rowIndex]) / (totalWeight + trigramCounts[rowIndex]);
            const score = similarity + POPULARITY_WEIGHT * popularities[rowIndex];
            if (score > minScore) minScore = ranking.addRow(rowIndex, score);
            overlaps[rowIndex] = 0;
        }
        return ranking.rowIndexes.map(readTerm);
    }

    return { findExactTerm, findTermsByPrefix, findSimilarTerms };
}
