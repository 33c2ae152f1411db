import pluralize from 'pluralize';

import { findSimilarCardIds } from './findSimilarCardIds';
import { buildNameTable, includesAll, isNameMatch, listRowsByRank, rankNames, RANKS, splitQuery } from './nameSearch';
import { normalizeText } from 'Utils/text';
import { mapInSteps } from 'Utils/timeSlicing';

export const CARD_SORTS = ['name', 'releaseDate', 'manaValue'];

/**
 * Yields between steps, and returns the input of `searchCards`.
 *
 * @param {import('../types').CardList} cardList
 * @param {object} nameIndex The result of `openNameIndex`.
 */
export function* buildCardSearchIndex(cardList, nameIndex) {
    const rowsById = new Map();
    const typeGroupsByLine = new Map();
    const nameOrder = yield* mapInSteps(cardList.typeLines, (typeLine, row) => {
        if (!typeGroupsByLine.has(typeLine)) {
            typeGroupsByLine.set(typeLine, { key: ` ${normalizeText(typeLine)} `, rows: [] });
        }
        typeGroupsByLine.get(typeLine).rows.push(row);
        rowsById.set(cardList.ids[row], row);
        return row;
    });
    const typeGroups = [...typeGroupsByLine.values()];
    const typeWords = new Set(typeGroups.flatMap(({ key }) => key.trim().split(' ')));
    yield;

    return {
        cardList,
        nameIndex,
        rowsById,
        typeGroups,
        typeWords,
        nameTable: buildNameTable(cardList.searchNames),
        orders: { name: nameOrder, releaseDate: cardList.releaseDateOrder, manaValue: cardList.manaValueOrder }
    };
}

/** Returns the type groups that hold each of `words`, or its singular, as a whole word. */
function findTypeGroups({ typeGroups, typeWords }, words) {
    const singularWords = words.map((word) => [pluralize.singular(word), word].find((form) => typeWords.has(form)));
    if (singularWords.includes(undefined)) return [];
    const paddedWords = singularWords.map((word) => ` ${word} `);
    return typeGroups.filter(({ key }) => includesAll(key, paddedWords));
}

function rankCards(searchIndex, words) {
    const ranks = rankNames(searchIndex.nameTable, words);
    for (const { rows } of findTypeGroups(searchIndex, words)) {
        rows.forEach((row) => {
            if (!isNameMatch(ranks[row])) ranks[row] = RANKS.otherFields;
        });
    }
    return ranks;
}

function listRowsInOrder(ranks, order) {
    const rows = [];
    for (let index = 0, rowCount = order.length; index < rowCount; index++) {
        if (ranks[order[index]] !== 0) rows.push(order[index]);
    }
    return rows;
}

/** A query without letters or digits can still be part of a name, as in "_____ Goblin" or "Fire // Ice". */
function listRowsWithSymbols({ names }, order, symbols) {
    return symbols === '' ? order : order.filter((row) => names[row].includes(symbols));
}

/**
 * Finds cards by name or type line. The 'name' sort puts better matches first. When nothing matches, `rows` holds the
 * cards with a similar name, closest first, and `isApproximate` is true.
 *
 * @param {{ query: string, sort: 'name' | 'releaseDate' | 'manaValue' }} criteria
 * @returns {{ rows: number[], isApproximate: boolean }} `rows` are indexes into the CardList.
 */
export function searchCards(searchIndex, { query, sort }) {
    const { cardList, nameIndex, rowsById, orders } = searchIndex;
    const words = splitQuery(query);
    if (words.length === 0) {
        return { rows: listRowsWithSymbols(cardList, orders[sort], query.trim()), isApproximate: false };
    }

    const ranks = rankCards(searchIndex, words);
    const rows = sort === 'name' ? listRowsByRank(ranks) : listRowsInOrder(ranks, orders[sort]);
    if (rows.length > 0) return { rows, isApproximate: false };
    return { rows: findSimilarCardIds(nameIndex, words).flatMap((id) => rowsById.get(id) ?? []), isApproximate: true };
}
