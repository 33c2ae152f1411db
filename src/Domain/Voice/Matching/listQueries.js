import { hasAttributes, listNameForms, listReadings, readAsName } from '../Grammar/readings';
import { formatDescription } from '../vocabulary';

/** The index holds descriptions only with stats. Colors and further keywords narrow the tokens after the match. */
function getQueryText({ words, quantity, stats, keywords }) {
    const [spokenWords, singularWords = spokenWords] = listNameForms(words);
    const name = (quantity > 1 ? singularWords : spokenWords).join(' ');
    return stats === null ? name : formatDescription({ stats, name, keyword: keywords[0] });
}

/**
 * Returns the Queries for one hypothesis: all of it, since "the mere signet" is Dimir Signet; the hypothesis without
 * fillers; and its most likely reading with a quantity or attributes.
 */
export function listQueries(phrasings, vocabulary, encodePhrase) {
    const longestPhrasing = phrasings.find((phrasing) => phrasing.isForced) ?? phrasings[0];
    const shortestPhrasing = phrasings[phrasings.length - 1];
    const queries = [...new Set([longestPhrasing, shortestPhrasing])].map((phrasing) => ({
        reading: readAsName(phrasing),
        phrase: encodePhrase(phrasing.text)
    }));

    for (const reading of listReadings(shortestPhrasing, vocabulary).slice(0, 2).reverse()) {
        if (reading.quantity === null && !hasAttributes(reading)) continue;
        const phrase = encodePhrase(getQueryText(reading));
        const isNew = phrase.key !== '' && queries.every((query) => query.phrase.key !== phrase.key);
        if (isNew) queries.push({ reading, phrase });
    }
    return queries;
}
