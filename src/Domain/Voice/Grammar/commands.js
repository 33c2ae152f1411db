import { findNumberRun, parseNumber, replaceHomophone } from './numberWords';
import { applyRules } from './spokenText';
import { DIE_SIDE_COUNTS } from 'Domain/Dice/dice';
import { PLAYER_COUNTS } from 'Domain/Game/game';
import { MOMIR_MANA_VALUES } from 'Domain/Modes/momir';

/**
 * `phrases` match by sound as well as exactly, and `synonyms` match only exactly. "#" stands for one of `values`.
 *
 * @type {{ command: string, phrases: string[], synonyms?: string[], values?: number[] }[]}
 */
const COMMAND_DEFINITIONS = [
    {
        command: 'setPlayerCount',
        phrases: ['# players'],
        synonyms: [
            '# player',
            '# player game',
            'players #',
            'players to #',
            'player count #',
            'player count to #',
            '# seats',
            '# people'
        ],
        values: PLAYER_COUNTS
    },
    {
        command: 'rollDie',
        phrases: ['roll a d #', 'roll d #'],
        synonyms: ['d #', 'roll #', 'roll d # die', 'throw d #', '# sided die', 'roll # sided die', 'roll # sided'],
        values: DIE_SIDE_COUNTS
    },
    {
        command: 'printMomirCreature',
        phrases: ['momir #'],
        synonyms: ['momir for #', 'momir vig #', 'momir x #', 'momir x equals #'],
        values: MOMIR_MANA_VALUES
    },
    {
        command: 'flipCoin',
        phrases: ['flip a coin', 'flip coin'],
        synonyms: ['coin flip', 'toss a coin', 'coin toss', 'heads or tails']
    },
    {
        command: 'openMomirPayphone',
        phrases: ['calling mister vig'],
        synonyms: ['call mister vig', 'momir', 'payphone', 'momir payphone']
    },
    { command: 'openCopyCamera', phrases: ['copy camera'], synonyms: ['camera'] },
    { command: 'openTokenIndex', phrases: ['token index'], synonyms: ['tokens index', 'token list', 'browse tokens'] },
    { command: 'openCardIndex', phrases: ['card index'], synonyms: ['cards index', 'card list', 'browse cards'] },
    { command: 'openFavorites', phrases: ['favorites'], synonyms: ['favourites', 'favorite'] },
    { command: 'openGameModes', phrases: ['game modes'], synonyms: ['game mode'] },
    { command: 'openArchenemy', phrases: ['archenemy'] },
    { command: 'openTreachery', phrases: ['treachery'] },
    { command: 'openPlanechase', phrases: ['plane chase'] },
    { command: 'openChaosDraft', phrases: ['chaos draft'] },
    { command: 'openSettings', phrases: ['settings'], synonyms: ['setting'] },
    { command: 'openQueue', phrases: ['print queue'], synonyms: ['queue'] },
    { command: 'openGuide', phrases: ['guide'], synonyms: ['help'] },
    { command: 'openDice', phrases: [], synonyms: ['roll a die'] },
    { command: 'drawScheme', phrases: [], synonyms: ['draw a scheme', 'next scheme'] },
    { command: 'changePlane', phrases: [], synonyms: ['planeswalk', 'plains walk', 'next plane'] },
    { command: 'rollPlanarDie', phrases: [], synonyms: ['roll the planar die', 'roll the planer die', 'planar die'] },
    { command: 'openNewGame', phrases: ['new game'], synonyms: ['restart the game', 'reset the game'] },
    {
        command: 'pickFirstPlayer',
        phrases: ['who goes first'],
        synonyms: [
            'whos first',
            'whos going first',
            'who starts',
            'who plays first',
            'pick the first player',
            'random player'
        ]
    },
    {
        command: 'repeatRequest',
        phrases: ['again'],
        synonyms: [
            'repeat',
            'repeat that',
            'once more',
            'same again',
            'do it again',
            'do that again',
            'one more time',
            'print again',
            'print it again',
            'print that again'
        ]
    },
    { command: 'undoEvent', phrases: ['undo'], synonyms: ['undo that', 'undo it', 'undo last'] },
    { command: 'redoEvent', phrases: ['redo'], synonyms: ['redo that', 'redo it'] }
];

const LEADING_VERB_PATTERN =
    /^(?:open(?: up)?|show(?: me)?|see|(?:go|switch|change|set(?: it)?) to|set(?: up)?|change|start|play|we (?:have|are)|there are|were|it|my) (?:my )?/;
const SPELLING_RULES = [
    [/\b(?:ad|dee|(?:1|one) d)\b/, 'd'],
    // Several dice form one run of numbers, which is not a valid argument.
    [/\b(\d+|two|three) d /, 'd $1 '],
    [/\brole\b/, 'roll'],
    // "A d" sounds like "eighty", and "d" like other letters.
    [/\broll (?:80 ?|(?:eighty|at|(?:an? )?[bet]) )(?=[1-9a-z])/, 'roll d '],
    [/ dice\b/, ' die'],
    [/\b(?:q|cue|que)$/, 'queue'],
    [/\bundue\b/, 'undo'],
    [/\bknew\b/, 'new'],
    [/\b(?:an?|the) /g, '']
];

function listCommandWords(text) {
    return applyRules(text, SPELLING_RULES).split(' ');
}

const DEFINITION_BY_KEY = new Map(
    COMMAND_DEFINITIONS.flatMap((definition) =>
        [...definition.phrases, ...(definition.synonyms ?? [])].map((phrase) => [
            listCommandWords(phrase).join(''),
            definition
        ])
    )
);

/** Every phrase that matches by sound, with each value in place of "#". */
export const COMMAND_PHRASES = COMMAND_DEFINITIONS.flatMap(({ command, phrases, values }) =>
    phrases.flatMap((text) =>
        values
            ? values.map((argument) => ({ text: text.replace('#', argument), command, argument }))
            : [{ text, command }]
    )
);

function findNumberedCommand(words) {
    const run = findNumberRun(words);
    if (!run) return null;
    const definition = DEFINITION_BY_KEY.get([...words.slice(0, run.start), '#', ...words.slice(run.end)].join(''));
    return definition && { command: definition.command, argument: parseNumber(words.slice(run.start, run.end)) };
}

function findCommand(text) {
    const words = listCommandWords(text);
    const definition = DEFINITION_BY_KEY.get(words.join(''));
    if (definition) return { command: definition.command };
    return findNumberedCommand(words) ?? findNumberedCommand(words.map(replaceHomophone)) ?? null;
}

/** Returns the `{ command, argument }` that `normalizedText` states, or null. `argument` may be out of range. */
export function findExactCommand(normalizedText) {
    return findCommand(normalizedText) ?? findCommand(normalizedText.replace(LEADING_VERB_PATTERN, ''));
}

export function isArgumentInRange({ command, argument }) {
    const { values } = COMMAND_DEFINITIONS.find((definition) => definition.command === command);
    return values === undefined || values.includes(argument);
}
