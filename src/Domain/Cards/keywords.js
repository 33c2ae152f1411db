import { normalizeText } from 'Utils/text';

/** In Scryfall's spelling. */
const COMMON_KEYWORDS = [
    'Changeling',
    'Deathtouch',
    'Decayed',
    'Defender',
    'Double strike',
    'First strike',
    'Flying',
    'Haste',
    'Hexproof',
    'Indestructible',
    'Infect',
    'Lifelink',
    'Menace',
    'Prowess',
    'Reach',
    'Shroud',
    'Toxic',
    'Trample',
    'Vigilance',
    'Ward'
];
const KEYWORDS_BY_LETTERS = new Map(COMMON_KEYWORDS.map((name) => [name.toLowerCase().replace(' ', ''), name]));
const COST_OR_REMINDER_PATTERN = /\{.*?\}|\(.*?\)/g;

/** Returns the `normalizeText` form of each sentence and line of rules `text`. */
function splitSentences(text) {
    return text.replace(COST_OR_REMINDER_PATTERN, '').split(/[.\n]/).map(normalizeText).filter(Boolean);
}

/** A keyword can be typed as one word or two, as in "firststrike" and "life link". */
function listLeadingKeywords(words) {
    const getKeyword = (wordCount) => KEYWORDS_BY_LETTERS.get(words.slice(0, wordCount).join(''));
    const wordCount = [1, 2].find(getKeyword);
    return wordCount ? [getKeyword(wordCount), ...listLeadingKeywords(words.slice(wordCount))] : [];
}

/** Returns the common keywords that start a sentence of a player's rules `text`, with any separators between them. */
export function parseKeywords(text) {
    const listWords = (sentence) => sentence.split(' ').filter((word) => !/^(and|\d+)$/.test(word));
    return [...new Set(splitSentences(text).map(listWords).flatMap(listLeadingKeywords))];
}

/**
 * Separates the keyword lines of a face from its other rules. Scryfall's `keywords` also holds words that the other
 * rules only mention, such as Treasure and Scry.
 *
 * @returns {{ ownKeywords: string[], hasOtherRules: boolean }}
 */
export function classifyRules({ text, keywords }) {
    const sentences = splitSentences(text).map((sentence) => ` ${sentence} `);
    const padKeyword = (keyword) => ` ${keyword.toLowerCase()} `;
    const keywordLines = sentences.filter((line) => keywords.some((keyword) => line.startsWith(padKeyword(keyword))));
    return {
        ownKeywords: keywords.filter((keyword) => keywordLines.some((line) => line.includes(padKeyword(keyword)))),
        hasOtherRules: keywordLines.length < sentences.length
    };
}
