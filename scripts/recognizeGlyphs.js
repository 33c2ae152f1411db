// Prints one {"glyph": …} line for each {"points": [[x, y], …]} line of the input file.
import { readJsonLines } from './readJsonLines';
import { recognizeGlyph } from 'Domain/Gestures/Glyphs/recognizeGlyph';

const [strokesPath] = process.argv.slice(2);
if (!strokesPath) {
    console.error('Usage: npm run -s recognize-glyphs -- <strokes.jsonl[.gz]>');
    process.exit(2);
}

for (const { points } of readJsonLines(strokesPath)) {
    console.log(JSON.stringify({ glyph: recognizeGlyph(points.map(([x, y]) => ({ x, y }))) }));
}
