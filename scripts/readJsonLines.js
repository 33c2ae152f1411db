import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { parse } from 'valibot';

/** Reads a JSON Lines file, which is gzipped when its name ends in .gz. Throws on a line that fails `rowSchema`. */
export function readJsonLines(filePath, rowSchema) {
    const bytes = readFileSync(filePath);
    const text = new TextDecoder().decode(filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes);

    return text.split('\n').flatMap((line, index) => {
        try {
            return line.trim() === '' ? [] : [parse(rowSchema, JSON.parse(line))];
        } catch (error) {
            throw new Error(`${filePath}, line ${index + 1}: ${error.message}`);
        }
    });
}
