import { COMMAND_PHRASES, findExactCommand } from './Grammar/commands';
import { findNumberRun, parseNumber } from './Grammar/numberWords';
import { readAsName } from './Grammar/readings';
import { isTableTalk } from './Grammar/tableTalk';
import { matchExactName } from './Matching/findExactMatch';
import { rankTerms } from './Matching/rankTerms';

const SHORTLIST_SIZE = 6;
const MIN_SCORE = 0.85;
const MIN_TABLE_TALK_SCORE = 1.1;
const MIN_MARGIN = 0.02;

/** Returns the `{ command, argument }` of the first Phrasing that is one. A longer or forced card name wins over it. */
export function matchExactCommand(phrasings, vocabulary) {
    for (const phrasing of phrasings) {
        const command = findExactCommand(phrasing.text);
        if (command && !phrasing.isForced) return command;
        if (matchExactName(phrasing, vocabulary)) return null;
        if (command) return command;
    }
    return null;
}

/** A number that was heard is kept as it is, so that "mo mere 17" is refused and does not become Momir 7. */
function readCommand({ term, query, score }) {
    const { command, argument } = COMMAND_PHRASES[term.entries[0].id];
    const { words } = query.reading;
    const run = argument !== undefined && findNumberRun(words);
    return { command, argument: run ? parseNumber(words.slice(run.start, run.end)) : argument, score };
}

/** Returns the `{ command, argument, score }` that the utterance sounds like beyond doubt, or null. */
export function matchSimilarCommand({ phrasingsByHypothesis, encodePhrase }, { commandIndex }) {
    const queriesByHypothesis = phrasingsByHypothesis.map((phrasings) =>
        [...new Set([phrasings[0], phrasings[phrasings.length - 1]])].map((phrasing) => ({
            reading: readAsName(phrasing),
            phrase: encodePhrase(phrasing.text)
        }))
    );
    const phrases = queriesByHypothesis.flat().map(({ phrase }) => phrase);
    const terms = commandIndex.findSimilarTerms(phrases, SHORTLIST_SIZE);
    const [best, ...others] = rankTerms(terms, queriesByHypothesis).map(readCommand);
    if (!best || best.score < (isTableTalk(phrases[0].text) ? MIN_TABLE_TALK_SCORE : MIN_SCORE)) return null;

    const rival = others.find(({ command, argument }) => command !== best.command || argument !== best.argument);
    return rival && best.score - rival.score < MIN_MARGIN ? null : best;
}
