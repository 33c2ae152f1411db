import { isVerbatimName, listExactReadings, listNameForms, readAsName, VARIABLE_STATS } from '../Grammar/readings';
import { removeSpaces, spellDigits } from '../Grammar/spokenText';
import { isTableTalk } from '../Grammar/tableTalk';
import { filterEntries, satisfiesAttributes } from './attributes';

/** Before a singular noun, a larger number is probably joined stats, as in "66 worm". */
const MAX_SINGULAR_QUANTITY = 20;

function findNamedEntries(reading, vocabulary) {
    const key = removeSpaces(spellDigits(reading.words.join(' ')));
    const entries = [vocabulary.catalogNames, vocabulary.customNames].flatMap(
        (index) => index.findExactTerm(key)?.entries ?? []
    );
    return filterEntries(
        entries.filter((entry) => !entry.isNickname),
        reading,
        vocabulary
    );
}

/** A description needs two facts, since "eleven", "flying" and "artifact" alone are table talk. */
function isSpecific({ words, stats, colors, keywords }) {
    return words.length + keywords.length + (stats === null ? 0 : 1) + (colors === null ? 0 : 1) >= 2;
}

/**
 * Finds tokens by part of their name or type line, as in "2/2 army" and "elspeth emblem". A partial name counts as an
 * alias, so that "artifact golem" ranks Golem above Phyrexian Golem.
 */
function findDescribedEntries(reading, { tokenById, tokenWords }) {
    if (!reading.words.every((word) => tokenWords.has(word))) return [];
    const isPartlyNamed = (name) => name.split(' ').some((word) => !reading.words.includes(word));
    return [...tokenById.values()]
        .filter(
            (token) => reading.words.every((word) => token.words.includes(word)) && satisfiesAttributes(token, reading)
        )
        .map(({ id, name }) => ({ id, isToken: true, isAlias: isPartlyNamed(name) }));
}

/** Returns one Reading for each form of the name. `isGrammatical` tells whether its number agrees with the quantity. */
function listInflectedReadings(reading) {
    const isSingleCopy = (reading.quantity ?? 1) === 1;
    return listNameForms(reading.words).map((words, formIndex) => {
        const isPlural = formIndex > 0 || reading.phrasing.hasPluralSuffix;
        return { ...reading, words, isGrammatical: isPlural !== isSingleCopy };
    });
}

/** Returns the Readings of every Phrasing, the grammatical ones first. */
function listRankedReadings(phrasings, vocabulary) {
    const readings = phrasings
        .flatMap((phrasing) => listExactReadings(phrasing, vocabulary))
        .flatMap(listInflectedReadings);
    return [
        ...readings.filter(({ isGrammatical }) => isGrammatical),
        ...readings.filter(({ isGrammatical, quantity }) => !isGrammatical && quantity <= MAX_SINGULAR_QUANTITY)
    ];
}

function matchReadings(readings, findEntries) {
    for (const reading of readings) {
        const entries = findEntries(reading);
        if (entries.length > 0) return { reading, entries };
    }
    return null;
}

/** Table talk prints only when all of it is a card's full name: "Cancel" does, and "five life" does not. */
function addConfidence(match) {
    const { isForced, text } = match.reading.phrasing;
    const printableEntries = match.entries.filter((entry) => !entry.isSuggestionOnly);
    const isFullName = isVerbatimName(match.reading) && printableEntries.some((entry) => !entry.isAlias);
    const isRequest = !isTableTalk(text) || match.reading.stats !== null || isFullName;
    return { ...match, isConfident: isForced || (isRequest && printableEntries.length > 0) };
}

/** Returns the Match of the first Phrasing that is exactly a name, or null. */
export function matchExactName(phrasings, vocabulary) {
    return matchReadings(phrasings.map(readAsName), (reading) => findNamedEntries(reading, vocabulary));
}

/** No token is a "7/7 Ooze", but the Ooze with variable stats is probably the one that is meant. */
function matchVariableToken(readings, vocabulary) {
    const match = matchReadings(
        readings.filter(({ stats }) => stats !== null),
        (reading) => findNamedEntries({ ...reading, stats: VARIABLE_STATS }, vocabulary)
    );
    return match && { ...match, isConfident: false };
}

function matchExactRequest(readings, vocabulary) {
    return (
        matchReadings(readings, (reading) => findNamedEntries(reading, vocabulary)) ??
        matchReadings(readings.filter(isSpecific), (reading) => findDescribedEntries(reading, vocabulary))
    );
}

/** Returns the Match of an exact name, else of an exact name or description with numbers and attributes, or null. */
export function findExactMatch(phrasings, vocabulary) {
    const nameMatch = matchExactName(phrasings, vocabulary);
    if (nameMatch) return addConfidence(nameMatch);

    const readings = listRankedReadings(phrasings, vocabulary);
    const requestMatch = matchExactRequest(readings, vocabulary);
    return requestMatch ? addConfidence(requestMatch) : matchVariableToken(readings, vocabulary);
}
