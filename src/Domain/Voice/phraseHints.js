const MAX_HINT_COUNT = 100;
const COMMAND_HINTS = [
    'Momir',
    'Mister Vig',
    'd20',
    'copy camera',
    'token index',
    'card index',
    'Archenemy',
    'Planechase',
    'chaos draft',
    'tokens for'
];
const KEYWORD_HINTS = ['deathtouch', 'lifelink', 'hexproof', 'vigilance', 'trample'];

/** Returns the phrases that bias the recognizer. `tokens` is in order of importance, and iOS accepts 100 phrases. */
export function listPhraseHints(tokens) {
    const phrases = new Set([...COMMAND_HINTS, ...KEYWORD_HINTS, ...tokens.map(({ face }) => face.name)]);
    return [...phrases].slice(0, MAX_HINT_COUNT);
}
