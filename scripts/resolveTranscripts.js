// Prints what the app would do for each {"hypotheses": […]} line of the input file, as one JSON line each.
import { closest as findClosestText } from 'fastest-levenshtein';
import * as v from 'valibot';

import { openBulkCatalog } from './openBulkCatalog';
import { readJsonLines } from './readJsonLines';
import { parseCommand } from 'Domain/Voice/parseCommand';
import { buildVocabulary } from 'Domain/Voice/vocabulary';
import { runAllSteps } from 'test/runAllSteps';

const transcriptSchema = v.object({ hypotheses: v.array(v.string()) });

/** Returns the face of `card` whose name is nearest to `spokenText`. */
function describeCandidate({ faces }, spokenText) {
    const faceNames = faces.map((face) => face.name.toLowerCase());
    const { name, power, toughness, keywords } =
        faces[faceNames.indexOf(findClosestText(spokenText.toLowerCase(), faceNames))];
    return { name, power, toughness, keywords };
}

async function resolveHypotheses(hypotheses, catalog, vocabulary) {
    const { action, command, argument, quantity, candidateIds, target } = parseCommand(hypotheses, vocabulary);
    if (!candidateIds) return { action, command, argument };

    const printsMadeTokens = action === 'print' && target === 'madeTokens';
    const cardIds = printsMadeTokens ? (await catalog.loadCard(candidateIds[0])).tokenIds : candidateIds;
    if (cardIds.length === 0) return { action: 'none' };
    const cards = await Promise.all(cardIds.map(catalog.loadCard));
    return { action, quantity, candidates: cards.map((card) => describeCandidate(card, hypotheses[0])) };
}

async function resolveTranscripts(bulkFilePath, transcriptsPath) {
    const rows = readJsonLines(transcriptsPath, transcriptSchema);
    const { catalog } = await openBulkCatalog(bulkFilePath);
    const vocabulary = runAllSteps(buildVocabulary(catalog.getNameIndex(), catalog.store.getState().tokens));
    for (const { hypotheses } of rows) {
        console.log(JSON.stringify(await resolveHypotheses(hypotheses, catalog, vocabulary)));
    }
}

if (process.argv.length !== 4) {
    console.error('Usage: npm run -s resolve-transcripts -- <default-cards.jsonl.gz> <transcripts.jsonl>');
    process.exit(2);
}
resolveTranscripts(...process.argv.slice(2)).catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
});
