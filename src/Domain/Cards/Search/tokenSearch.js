import { distance as getEditDistance } from 'fastest-levenshtein';
import pluralize from 'pluralize';

import { classifyRules } from '../keywords';
import {
    buildNameTable,
    findCandidateRows,
    includesAll,
    isNameMatch,
    listRowsByRank,
    rankNames,
    RANKS,
    splitQuery
} from './nameSearch';
import { normalizeText } from 'Utils/text';

/** @typedef {{ token: import('../types').TokenSummary, artist?: string }} TokenMatch `artist` is one that matched. */

const COLOR_NAMES = { W: 'white', U: 'blue', B: 'black', R: 'red', G: 'green' };
const CONNECTING_WORDS = ['and', 'with'];
const STATS_PATTERN = /([\d*x]+)\s*[/\\-]\s*([\d*x]*)/i;
const CHARACTERS_PER_EDIT = 3;
const MAX_EDIT_COUNT = 2;

/** Every word of a key follows a space. Players also call emblems and helpers such as The Monarch "token". */
function createFaceKey({ name, typeLine, colors, text, keywords }) {
    const ownKeywords = keywords.length > 0 ? classifyRules({ text, keywords }).ownKeywords : [];
    const colorNames = colors.length > 0 ? colors.map((color) => COLOR_NAMES[color]) : ['colorless'];
    return ` ${normalizeText([name, typeLine, ...colorNames, ...ownKeywords, 'token'].join(' '))}`;
}

/** The key ends with its words joined, so that "jp" finds "J. P. Targete". */
function createArtistKey(artist) {
    const words = splitQuery(artist);
    return ` ${words.join(' ')} ${words.join('')}`;
}

export function buildTokenSearchIndex(tokens) {
    const artists = new Set(tokens.flatMap((token) => token.artists));
    const keysByArtist = new Map(Array.from(artists, (artist) => [artist, createArtistKey(artist)]));
    const faceKeys = tokens.map(({ face }) => createFaceKey(face));
    const joinKeys = (token, row) => faceKeys[row] + token.artists.map((artist) => keysByArtist.get(artist)).join('');

    return {
        tokens,
        faceKeys,
        keysByArtist,
        faceWords: [...new Set(faceKeys.join('').trim().split(' '))],
        nameTable: buildNameTable(tokens.map(({ face }) => normalizeText(face.name))),
        keyTable: buildNameTable(tokens.map(joinKeys))
    };
}

/** Outside the name, each word must start a word of the face or of one and the same artist. */
function matchWords({ tokens, faceKeys, keysByArtist, nameTable, keyTable }, words) {
    const wordPrefixes = words.map((word) => ` ${word}`);
    const ranks = rankNames(nameTable, words);
    const artistsByRow = new Map();

    findCandidateRows(keyTable, words).forEach((row) => {
        if (isNameMatch(ranks[row]) || !includesAll(keyTable.searchNames[row], wordPrefixes)) return;
        const artistPrefixes = wordPrefixes.filter((prefix) => !faceKeys[row].includes(prefix));
        if (artistPrefixes.length > 0) {
            const artist = tokens[row].artists.find((name) => includesAll(keysByArtist.get(name), artistPrefixes));
            if (!artist) return;
            artistsByRow.set(row, artist);
        }
        ranks[row] = RANKS.otherFields;
    });
    return listRowsByRank(ranks).map((row) => ({ token: tokens[row], artist: artistsByRow.get(row) }));
}

/** A plural such as "cats" also starts "Cat Soldier", so the matches of its singular come first. */
function matchWordForms(searchIndex, words) {
    const matches = matchWords(searchIndex, words);
    const singularWords = words.map((word) => {
        const singularWord = pluralize.singular(word);
        return singularWord !== word && searchIndex.faceWords.includes(singularWord) ? singularWord : word;
    });
    if (singularWords.every((word, index) => word === words[index])) return matches;

    const singularMatches = matchWords(searchIndex, singularWords);
    const singularTokens = new Set(singularMatches.map(({ token }) => token));
    return singularMatches.concat(matches.filter(({ token }) => !singularTokens.has(token)));
}

function matchText(searchIndex, text) {
    const words = splitQuery(text).filter((word, index) => index === 0 || !CONNECTING_WORDS.includes(word));
    if (words.length > 0) return matchWordForms(searchIndex, words);
    // A query without letters or digits can still be part of a custom name, such as an emoji.
    const symbols = text.trim();
    return searchIndex.tokens.filter(({ face }) => face.name.includes(symbols)).map((token) => ({ token }));
}

/** Scryfall writes variable stats as *, where the printed token says X. A half-typed "2/" matches any toughness. */
function createStatsFilter([, power, toughness]) {
    const listSpellings = (stat) => (/^[*x]$/i.test(stat) ? ['*', 'X'] : [stat]);
    const powers = listSpellings(power);
    const toughnesses = listSpellings(toughness);
    return ({ token: { face } }) =>
        powers.includes(face.power) && (toughness === '' || toughnesses.includes(face.toughness));
}

/** Stats that no token has are matched as text, since a name such as "50/50" can contain them. */
function matchQuery(searchIndex, query) {
    const stats = STATS_PATTERN.exec(query);
    if (!stats) return matchText(searchIndex, query);
    const statsMatches = matchText(searchIndex, query.replace(STATS_PATTERN, ' ')).filter(createStatsFilter(stats));
    return statsMatches.length > 0 ? statsMatches : matchText(searchIndex, query);
}

/** Returns the closest face word with the initial of `word`, or `word` when it is known or no spelling is close. */
function correctSpelling({ faceWords, keyTable }, word) {
    if (keyTable.text.includes(word)) return word;
    const maxEditCount = Math.min(MAX_EDIT_COUNT, Math.floor(word.length / CHARACTERS_PER_EDIT));
    const [closest] = faceWords
        .filter((faceWord) => faceWord[0] === word[0])
        .map((faceWord) => ({ faceWord, editCount: getEditDistance(word, faceWord) }))
        .filter(({ editCount }) => editCount <= maxEditCount)
        .sort((first, second) => first.editCount - second.editCount);
    return closest?.faceWord ?? word;
}

/**
 * Finds tokens by name, artist, type, color and keyword, narrowed by stats such as "2/2". Matches of one rank keep the
 * index's order. `isApproximate` is true when `query` matches nothing and its spelling was corrected.
 *
 * @param {{ query: string, kind: string | null }} criteria
 * @returns {{ matches: TokenMatch[], isApproximate: boolean }}
 */
export function searchTokens(searchIndex, { query, kind }) {
    const filterByKind = (matches) => (kind ? matches.filter(({ token }) => token.kinds.includes(kind)) : matches);
    const matches = matchQuery(searchIndex, query);
    if (matches.length > 0) return { matches: filterByKind(matches), isApproximate: false };

    const lowercaseQuery = query.toLowerCase();
    const correctedQuery = lowercaseQuery.replace(/[a-z]+/g, (word) => correctSpelling(searchIndex, word));
    const isApproximate = correctedQuery !== lowercaseQuery;
    return { matches: isApproximate ? filterByKind(matchQuery(searchIndex, correctedQuery)) : [], isApproximate };
}
