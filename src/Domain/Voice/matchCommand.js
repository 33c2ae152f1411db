import { COMMAND_PHRASES, findExactCommand } from './Grammar/commands';
import { findNumberRun, parseNumber } from './Grammar/numberWords';
import { isTableTalk } from './Grammar/tableTalk';
import { matchExactName } from './Matching/findExactMatch';
import { listPlainQueries } from './Matching/listQueries';
import { getConfidence, rankTerms } from './Matching/rankTerms';
import { poolNgrams } from './Search/ngrams';

const SHORTLIST_SIZE = 4;
const MIN_CONFIDENCE = 0.64;
const MIN_TABLE_TALK_CONFIDENCE = 0.78;
const MIN_MARGIN = 0.02;

/** Returns the `{ command, argument }` of the first Phrasing that is one. A longer or forced card name wins over it. */
export function matchExactCommand(phrasings, vocabulary) {
    for (const phrasing of phrasings) {
        const command = findExactCommand(phrasing.text);
        if (command && !phrasing.isForced && !phrasing.isCardPreferred) return command;
        if (matchExactName([phrasing], vocabulary)) return null;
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

/** Table talk counts only when it starts like the command: "roll be six" does, and "I rolled a six" does not. */
function isConfident(rankedTerm, queriesByHypothesis) {
    const transcript = queriesByHypothesis[0][0].phrase.text;
    const confidence = getConfidence(rankedTerm, queriesByHypothesis.length);
    if (!isTableTalk(transcript)) return confidence >= MIN_CONFIDENCE;
    return confidence >= MIN_TABLE_TALK_CONFIDENCE && transcript.split(' ')[0] === rankedTerm.term.text.split(' ')[0];
}

/** Returns the `{ command, argument, score }` that the utterance sounds like beyond doubt, or null. */
export function matchSimilarCommand({ phrasingsByHypothesis, encodePhrase }, { commands }) {
    const queriesByHypothesis = phrasingsByHypothesis.map((phrasings) => listPlainQueries(phrasings, encodePhrase));
    const ngramPool = poolNgrams(queriesByHypothesis.flat().map(({ phrase }) => phrase));
    const rankedTerms = rankTerms(commands.findSimilarTerms(ngramPool, SHORTLIST_SIZE), queriesByHypothesis);
    if (rankedTerms.length === 0 || !isConfident(rankedTerms[0], queriesByHypothesis)) return null;

    const [best, ...others] = rankedTerms.map(readCommand);
    const secondBest = others.find(({ command, argument }) => command !== best.command || argument !== best.argument);
    return secondBest && best.score - secondBest.score < MIN_MARGIN ? null : best;
}
