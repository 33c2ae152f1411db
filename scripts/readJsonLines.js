import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

/** Reads a JSON Lines file, which is gzipped when its name ends in .gz. */
export function readJsonLines(filePath) {
    const bytes = readFileSync(filePath);
    const text = new TextDecoder().decode(filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes);
    return text
        .split('\n')
        .filter((line) => line.trim() !== '')
        .map((line) => JSON.parse(line));
}
