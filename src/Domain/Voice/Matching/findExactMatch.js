import { listNameForms, listReadings, readAsName } from '../Grammar/readings';
import { removeSpaces, spellDigits } from '../Grammar/spokenText';
import { isTableTalk } from '../Grammar/tableTalk';
import { filterEntries, satisfiesAttributes } from './attributes';

function findNamedEntries(words, { nameIndexes }) {
    const key = removeSpaces(spellDigits(words.join(' ')));
    return nameIndexes.flatMap((nameIndex) => nameIndex.findExactTerm(key)?.entries ?? []);
}

/** A description needs two facts, since "eleven", "flying" and "artifact" alone are table talk. */
function isSpecific({ words, stats, colors, keywords }) {
    return words.length + keywords.length + (stats === null ? 0 : 1) + (colors === null ? 0 : 1) >= 2;
}

/** Finds tokens by part of their name or type line, as in "2/2 army" and "elspeth emblem". */
function findDescribedEntries(words, reading, { tokenById }) {
    if (!isSpecific(reading)) return [];
    return [...tokenById.values()]
        .filter((token) => words.every((word) => token.words.has(word)) && satisfiesAttributes(token, reading))
        .map(({ id }) => ({ id, isToken: true, isAlias: false, isSuggestionOnly: false }));
}

/** Returns the first non-empty result of `findEntries` over the singular and plural forms of each reading. */
function matchReadings(readings, findEntries) {
    for (const reading of readings) {
        for (const words of listNameForms(reading.words)) {
            const entries = findEntries(words, reading);
            if (entries.length > 0) return { reading, entries };
        }
    }
    return null;
}

/** Table talk prints only when all of it is a card's full name: "Cancel" does, and "five life" does not. */
function isConfident({ reading, entries: [entry] }, isWholePhrasing) {
    const { isForced, isVerbatim, text } = reading.phrasing;
    if (isForced) return true;
    if (entry.isSuggestionOnly) return false;
    return !isTableTalk(text) || (isWholePhrasing && isVerbatim && !entry.isAlias);
}

/** Returns the Match of a Phrasing that is exactly a name, or null. */
export function matchExactName(phrasing, vocabulary) {
    const reading = readAsName(phrasing);
    const match = { reading, entries: findNamedEntries(reading.words, vocabulary) };
    return match.entries.length > 0 ? { ...match, isConfident: isConfident(match, true) } : null;
}

/** Returns the Match of the first Phrasing that is a name, else an exact name or description with numbers, or null. */
export function findExactMatch(phrasings, vocabulary) {
    for (const phrasing of phrasings) {
        const match = matchExactName(phrasing, vocabulary);
        if (match) return match;
    }

    const readings = phrasings.flatMap((phrasing) => listReadings(phrasing, vocabulary));
    const match =
        matchReadings(readings, (words, reading) =>
            filterEntries(findNamedEntries(words, vocabulary), reading, vocabulary)
        ) ?? matchReadings(readings, (words, reading) => findDescribedEntries(words, reading, vocabulary));
    return match && { ...match, isConfident: isConfident(match, false) };
}
