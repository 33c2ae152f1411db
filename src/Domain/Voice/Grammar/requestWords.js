import { applyRules } from './spokenText';

const NUMBER = '(?:\\d+|zero|one|two|three|four|five|six|seven|eight|nine|ten)';
const NUMBER_FORMAT_RULES = [
    [/\btutus?\b/, 'two two'],
    [/^(?:couple|pair)(?: of)? /, 'two '],
    [/^half (?:a )?dozen /, 'six '],
    [/\bhundred and /, 'hundred '],
    [new RegExp(`\\b(${NUMBER}) (?:x|by|slash|over) (?=${NUMBER}\\b(?! ${NUMBER}\\b))`), '$1 '],
    [new RegExp(`^(.+) (?:(?:x|times) (${NUMBER})|(${NUMBER}) (?:x|times))$`), '$2$3 $1'],
    [/^x (\d+) /, '$1 '],
    [/\bxx\b/, 'x x'],
    [/^(?!x )(\S+) (?:x(?! x )|more|copies of|copy of) /, '$1 ']
];

// Players read a token's description aloud from the card that makes it.
const ORACLE_WORDING_RULES = [
    [/^tapped (?:and attacking )?|(?: that(?:s| is| are))? tapped(?: and attacking)?\b/, ''],
    [/\bcant be blocked\b/, 'unblockable'],
    [/^emblem (?:for|from|of) (.+)/, '$1 emblem']
];

/** Returns the words of a card request, with its numbers and its rules wording in the forms that the grammar reads. */
export function listRequestWords(normalizedText) {
    return applyRules(applyRules(normalizedText, ORACLE_WORDING_RULES), NUMBER_FORMAT_RULES).split(' ');
}
