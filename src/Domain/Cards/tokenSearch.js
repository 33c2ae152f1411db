import pluralize from 'pluralize';

import { normalizeText } from 'Utils/text';

/** @typedef {{ token: import('./types').TokenSummary, artist: string | null }} TokenMatch */

const RANKS = { exactName: 0, namePrefix: 1, nameWords: 2, artistWords: 3, nameSubstring: 4 };
const STATS_PATTERN = /([\d*x]+)\s*\/\s*([\d*x]*)/i;

const removeSpaces = (text) => text.replace(/ /g, '');

/** Every word of a key follows a space. The key ends with its words joined, so that "jp" finds "J. P. Targete". */
function createWordKey(text) {
    const normalizedText = normalizeText(text);
    return ` ${normalizedText} ${removeSpaces(normalizedText)}`;
}

export function buildTokenSearchIndex(tokens) {
    const artistKeys = new Map();

    function getArtistKey(artist) {
        if (!artistKeys.has(artist)) artistKeys.set(artist, createWordKey(artist));
        return artistKeys.get(artist);
    }

    return tokens.map((token) => {
        const nameKey = createWordKey(token.face.name);
        const tokenArtistKeys = token.artists.map(getArtistKey);
        return {
            token,
            nameMatch: { token, artist: null },
            compactName: nameKey.slice(nameKey.lastIndexOf(' ') + 1),
            nameKey,
            artistKeys: tokenArtistKeys,
            combinedKey: nameKey + tokenArtistKeys.join('')
        };
    });
}

/** Scryfall writes variable stats as *, where the printed token says X. A half-typed "2/" matches any toughness. */
function createStatsFilter([, power, toughness]) {
    const isSameStat = (stat, queryStat) => stat?.replace(/x/i, '*') === queryStat.replace(/x/i, '*');
    return ({ token: { face } }) =>
        isSameStat(face.power, power) && (toughness === '' || isSameStat(face.toughness, toughness));
}

function hasWordPrefixes(key, prefixes) {
    for (let index = 0; index < prefixes.length; index++) {
        if (!key.includes(prefixes[index])) return false;
    }
    return true;
}

/** Returns the artist who, together with the token's name, has all `prefixes`, or undefined. */
function findArtist({ token, nameKey, artistKeys, combinedKey }, prefixes) {
    if (!hasWordPrefixes(combinedKey, prefixes)) return undefined;
    return token.artists.find((_, index) => hasWordPrefixes(nameKey + artistKeys[index], prefixes));
}

function rankEntries(entries, words) {
    const compactQuery = words.join('');
    const prefixes = words.map((word) => ` ${word}`);
    const matchesByRank = Object.values(RANKS).map(() => []);

    entries.forEach((entry) => {
        const { token, compactName, nameKey, nameMatch } = entry;
        const position = compactName.indexOf(compactQuery);
        if (position === 0) {
            matchesByRank[compactName === compactQuery ? RANKS.exactName : RANKS.namePrefix].push(nameMatch);
        } else if (hasWordPrefixes(nameKey, prefixes)) {
            matchesByRank[RANKS.nameWords].push(nameMatch);
        } else {
            const artist = findArtist(entry, prefixes);
            if (artist) matchesByRank[RANKS.artistWords].push({ token, artist });
            else if (position > 0) matchesByRank[RANKS.nameSubstring].push(nameMatch);
        }
    });
    return [].concat(...matchesByRank);
}

function matchText(entries, text) {
    const normalizedText = normalizeText(text);
    if (normalizedText === '') {
        // A query without letters or digits can still be part of a custom name, such as an emoji.
        const symbols = text.trim();
        return entries.filter(({ token }) => token.face.name.includes(symbols)).map(({ nameMatch }) => nameMatch);
    }
    const words = normalizedText.split(' ');
    const matches = rankEntries(entries, words);
    return matches.length > 0
        ? matches
        : rankEntries(
              entries,
              words.map((word) => pluralize.singular(word) || word)
          );
}

function matchStatsAndText(entries, query) {
    const stats = STATS_PATTERN.exec(query);
    return stats ? matchText(entries.filter(createStatsFilter(stats)), query.replace(STATS_PATTERN, ' ')) : [];
}

/**
 * Finds tokens by name, artist or both, narrowed by stats such as "2/2". Matches of one rank keep the index's order.
 *
 * @param {{ query: string, kind: string | null }} criteria
 * @returns {TokenMatch[]}
 */
export function searchTokens(searchIndex, { query, kind }) {
    const kindEntries = kind ? searchIndex.filter(({ token }) => token.kinds.includes(kind)) : searchIndex;
    const statsMatches = matchStatsAndText(kindEntries, query);
    return statsMatches.length > 0 ? statsMatches : matchText(kindEntries, query);
}
