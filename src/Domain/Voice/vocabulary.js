import { buildNameIndex } from './buildNameIndex';
import { COMMAND_PHRASES } from './Grammar/commands';
import { normalizeSpeech, removeSpaces } from './Grammar/spokenText';
import { openNameIndex } from './openNameIndex';
import { buildPhraseIndex, MAX_POPULARITY } from './Search/buildPhraseIndex';
import { openPhraseIndex } from './Search/openPhraseIndex';
import { getTokenPopularity } from './Search/popularity';
import { mapInSteps } from 'Utils/timeSlicing';

/**
 * @typedef {object} Vocabulary Everything that a request can name.
 * @property {boolean} hasCatalog
 * @property {object} catalogNames This and the next three are opened phrase indexes.
 * @property {object} customNames
 * @property {object} descriptions Token descriptions, such as "2 2 drake with flying".
 * @property {object} commands Its ids are indexes into COMMAND_PHRASES.
 * @property {Map<string, object>} tokenById The searchable fields of each token.
 * @property {Set<string>} tokenWords The words of every token's name and type line.
 * @property {Set<string>} knownStats
 * @property {Set<string>} knownKeywords
 */

const TOKENS_PER_STEP = 50;
const STOP_WORDS = ['a', 'the', 'of', 'to', 'token'];

// Abilities that players name like keywords, although Scryfall does not list them.
const ABILITY_PATTERNS = { cantblock: /can't block\b/, unblockable: /can't be blocked\./ };

function listKeywords({ keywords, text }) {
    const abilities = Object.keys(ABILITY_PATTERNS).filter((ability) => ABILITY_PATTERNS[ability].test(text));
    return keywords.map((keyword) => removeSpaces(normalizeSpeech(keyword))).concat(abilities);
}

/** An emblem also goes by a possessive, as in "Sorin's emblem". */
function listTokenWords(name, typeLine, kinds) {
    const words = `${name} ${normalizeSpeech(typeLine)}`.split(' ').filter((word) => !STOP_WORDS.includes(word));
    return kinds.includes('emblem') ? [...words, `${words[0]}s`] : words;
}

function createSearchableToken({ id, face, kinds, makerCount, isCustom }) {
    const name = normalizeSpeech(face.name);
    return {
        id,
        name,
        words: listTokenWords(name, face.typeLine, kinds),
        stats: face.power === null ? null : `${face.power}/${face.toughness}`,
        colors: face.colors,
        keywords: listKeywords(face),
        makerCount,
        isCustom,
        isPermanent: !kinds.includes('other') && !kinds.includes('emblem'),
        popularity: isCustom ? MAX_POPULARITY : getTokenPopularity(makerCount)
    };
}

/** Returns the canonical word order of a description. Each part may be absent. */
export function formatDescription({ stats, name, keyword }) {
    return [stats?.replace('/', ' '), name, keyword && `with ${keyword}`].filter(Boolean).join(' ');
}

function listDescriptionRows({ id, name, stats, keywords, popularity }) {
    if (!/^\d+\/\d+$/.test(stats)) return [];
    const descriptions = keywords.flatMap((keyword) => [{ name, keyword }, { keyword }]);
    return [{ name }, ...descriptions].map((parts) => ({
        id,
        name: formatDescription({ stats, ...parts }),
        popularity
    }));
}

function listCommandRows([id, { text }]) {
    return [{ id, name: text, popularity: MAX_POPULARITY }];
}

/**
 * Yields between short steps, and returns a Vocabulary.
 *
 * @param {object | null} nameIndex The catalog's opened name index, or null before card data is downloaded.
 * @param {import('Domain/Cards/types').TokenSummary[]} tokenSummaries Custom and catalog tokens.
 */
export function* buildVocabulary(nameIndex, tokenSummaries) {
    const tokens = yield* mapInSteps(tokenSummaries, createSearchableToken, TOKENS_PER_STEP);
    const customTokens = tokens.filter((token) => token.isCustom);
    const tokenNames = new Set(tokens.map((token) => token.name));
    // Scryfall lists "Treasure" and "Food" as keywords of the tokens that make them.
    const keywords = tokens.flatMap((token) => token.keywords).filter((keyword) => !tokenNames.has(keyword));
    return {
        hasCatalog: nameIndex !== null,
        catalogNames: nameIndex ?? openNameIndex(yield* buildNameIndex([])),
        customNames: openPhraseIndex(yield* buildPhraseIndex(customTokens, (token) => [token])),
        descriptions: openPhraseIndex(yield* buildPhraseIndex(tokens, listDescriptionRows)),
        commands: openPhraseIndex(yield* buildPhraseIndex([...COMMAND_PHRASES.entries()], listCommandRows)),
        tokenById: new Map(tokens.map((token) => [token.id, token])),
        tokenWords: new Set(tokens.flatMap((token) => token.words)),
        knownStats: new Set(tokens.map((token) => token.stats)),
        knownKeywords: new Set(keywords)
    };
}
