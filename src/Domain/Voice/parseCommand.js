import { isArgumentInRange } from './Grammar/commands';
import { listPhrasings } from './Grammar/phrasings';
import { normalizeSpeech } from './Grammar/spokenText';
import { matchCards } from './matchCards';
import { matchExactCommand, matchSimilarCommand } from './matchCommand';
import { createPhraseEncoder } from './Search/phrase';
import { MAX_QUANTITY } from 'Constants/cards';

/**
 * @typedef {object} CardIntent
 * @property {'print' | 'suggest'} action
 * @property {string[]} candidateIds One to five card ids, best first.
 * @property {number} quantity
 * @property {'card' | 'madeTokens'} target 'madeTokens' asks for the tokens that the card makes.
 *
 * @typedef {{ action: 'command', command: string, argument?: number }} CommandIntent
 *
 * @typedef {object} Refusal
 * @property {'none'} action
 * @property {'empty' | 'tooLong' | 'notFound' | 'quantityOutOfRange' | 'argumentOutOfRange'} reason
 * @property {string} [command] The command whose argument is out of range.
 */

export const MAX_UTTERANCE_LENGTH = 200;

const MAX_HYPOTHESIS_COUNT = 5;
/** Stands in for the best card before card data is downloaded, so that "three plants" does not seat three players. */
const MISSING_CATALOG_SCORE = 0.88;
const MADE_TOKENS_PATTERN = /^(?:all (?:the )?)?tokens? (?:for|four|4|from|of) (.+)/;

function createUtterance(phrasingsByHypothesis) {
    return { phrasingsByHypothesis, encodePhrase: createPhraseEncoder() };
}

function toCommandIntent({ command, argument }) {
    if (!isArgumentInRange({ command, argument })) return { action: 'none', reason: 'argumentOutOfRange', command };
    return { action: 'command', command, argument };
}

function toCardIntent(cardMatch, target) {
    if (!cardMatch) return { action: 'none', reason: 'notFound' };
    const { candidateIds, quantity, isConfident } = cardMatch;
    if (quantity < 1 || quantity > MAX_QUANTITY) return { action: 'none', reason: 'quantityOutOfRange' };
    return { action: isConfident ? 'print' : 'suggest', candidateIds, quantity, target };
}

/** Returns the Phrasings of the card in "tokens for <card>", or null for any other hypothesis. */
function findTokenMakerPhrasings(phrasings) {
    const match = phrasings.map(({ text }) => MADE_TOKENS_PATTERN.exec(text)).find(Boolean);
    return match
        ? listPhrasings(match[1]).map((phrasing) => ({ ...phrasing, isCardPreferred: true, isTokenPreferred: false }))
        : null;
}

/**
 * Decides what a spoken or typed utterance asks for.
 *
 * @param {string[]} hypotheses The recognizer's alternatives, best first.
 * @param {import('./vocabulary').Vocabulary} vocabulary
 * @param {string[]} [pickedTokenIds] The token that the player last picked for each name, oldest pick first.
 * @returns {CardIntent | CommandIntent | Refusal}
 */
export function parseCommand(hypotheses, vocabulary, pickedTokenIds = []) {
    const texts = hypotheses.slice(0, MAX_HYPOTHESIS_COUNT);
    if (texts.some((text) => text.length > MAX_UTTERANCE_LENGTH)) return { action: 'none', reason: 'tooLong' };
    const phrasingsByHypothesis = texts.map(normalizeSpeech).filter(Boolean).map(listPhrasings);
    if (phrasingsByHypothesis.length === 0) return { action: 'none', reason: 'empty' };

    const exactCommand = matchExactCommand(phrasingsByHypothesis[0], vocabulary);
    if (exactCommand) return toCommandIntent(exactCommand);

    const makerPhrasings = phrasingsByHypothesis.map(findTokenMakerPhrasings);
    if (makerPhrasings[0]) {
        const makerMatch = matchCards(createUtterance(makerPhrasings.filter(Boolean)), vocabulary, pickedTokenIds);
        return toCardIntent(makerMatch, 'madeTokens');
    }

    const utterance = createUtterance(phrasingsByHypothesis);
    const cardMatch = matchCards(utterance, vocabulary, pickedTokenIds);
    const similarCommand = matchSimilarCommand(utterance, vocabulary);
    const cardScore = Math.max(cardMatch?.score ?? 0, vocabulary.hasCatalog ? 0 : MISSING_CATALOG_SCORE);
    const isCommand = similarCommand !== null && similarCommand.score >= cardScore;
    return isCommand ? toCommandIntent(similarCommand) : toCardIntent(cardMatch, 'card');
}
