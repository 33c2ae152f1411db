import { listNameForms, listReadings, readAsName } from '../Grammar/readings';
import { createComparer } from '../Search/similarity';
import { formatDescription } from '../vocabulary';

/** A filler or a number may be a misheard syllable, so a name that explains every word is preferred. */
const OMISSION_PENALTY = 0.08;

function createQuery(reading, phrase, penalty) {
    return { reading, phrase, comparer: createComparer(phrase), penalty, canBePrefix: false };
}

/** Returns the Queries for all of a hypothesis and, when it has fillers, for the rest of it. */
export function listPlainQueries(phrasings, encodePhrase) {
    const longestPhrasing = phrasings.find((phrasing) => phrasing.isForced) ?? phrasings[0];
    return [...new Set([longestPhrasing, phrasings[phrasings.length - 1]])].map((phrasing) =>
        createQuery(
            readAsName(phrasing),
            encodePhrase(phrasing.text),
            phrasing === longestPhrasing ? 0 : OMISSION_PENALTY
        )
    );
}

/** The index holds descriptions only with stats. Colors and further keywords narrow the tokens after the match. */
function getQueryText({ words, quantity, stats, keywords }) {
    const name = (quantity > 1 ? (listNameForms(words)[1] ?? words) : words).join(' ');
    return stats === null ? name : formatDescription({ stats, name, keyword: keywords[0] });
}

function listHypothesisQueries(phrasings, vocabulary, encodePhrase) {
    const queries = listPlainQueries(phrasings, encodePhrase);
    for (const reading of listReadings(phrasings[phrasings.length - 1], vocabulary).slice(0, 2)) {
        if (reading.words.join(' ') === reading.phrasing.text) continue;
        const phrase = encodePhrase(getQueryText(reading));
        const isNew = phrase.key !== '' && queries.every((query) => query.phrase.key !== phrase.key);
        if (isNew) queries.push(createQuery(reading, phrase, reading.stats === null ? OMISSION_PENALTY : 0));
    }
    return queries;
}

/** Returns, for each hypothesis, its plain Queries and those for its most likely quantity and attributes. */
export function listCardQueries({ phrasingsByHypothesis, encodePhrase }, vocabulary) {
    const [firstQueries, ...otherQueries] = phrasingsByHypothesis.map((phrasings) =>
        listHypothesisQueries(phrasings, vocabulary, encodePhrase)
    );
    return [firstQueries.map((query) => ({ ...query, canBePrefix: true })), ...otherQueries];
}
