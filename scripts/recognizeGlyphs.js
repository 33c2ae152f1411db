// Prints one {"glyph": …} line for each {"points": [[x, y], …]} line of the input file.
import * as v from 'valibot';

import { readJsonLines } from './readJsonLines';
import { recognizeGlyph } from 'Domain/Gestures/Glyphs/recognizeGlyph';

const strokeSchema = v.object({ points: v.array(v.tuple([v.number(), v.number()])) });

try {
    const [strokesPath] = process.argv.slice(2);
    if (!strokesPath) throw new Error('Usage: npm run -s recognize-glyphs -- <strokes.jsonl[.gz]>');
    for (const { points } of readJsonLines(strokesPath, strokeSchema)) {
        console.log(JSON.stringify({ glyph: recognizeGlyph(points.map(([x, y]) => ({ x, y }))) }));
    }
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
}
