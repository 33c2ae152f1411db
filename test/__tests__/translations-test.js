import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import en from 'res/langs/en';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const COMMENT_LINE = /^\s*(\/\/|\/?\*).*$/gm;
const PLURAL_SUFFIX = /_(zero|one|other)$/;
const NAMESPACE_PATTERN = `(?:${Object.keys(en).join('|')})`;

function listKeys(translations, prefix = '') {
    return Object.entries(translations).flatMap(([name, value]) =>
        typeof value === 'object' && !Array.isArray(value)
            ? listKeys(value, `${prefix}${name}.`)
            : [prefix + name.replace(PLURAL_SUFFIX, '')]
    );
}

const sourceCode = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => filePath.endsWith('.js') && !filePath.includes('__tests__'))
    .map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
    .join('\n')
    .replace(COMMENT_LINE, '');

/** Matches a key in quotes, or a template such as `dice.coinFaces.${face}`, but not a JSON file name. */
const KEY_REFERENCE = new RegExp(`['\`](${NAMESPACE_PATTERN}\\.(?!jsonl?\\b)(?:[\\w.-]|\\$\\{[^}]+\\})+)['\`]`, 'g');

const definedKeys = listKeys(en);
const references = [...sourceCode.matchAll(KEY_REFERENCE)].map(([, reference]) => {
    const literalParts = reference.split(/\$\{[^}]+\}/).map((part) => part.replaceAll('.', '\\.'));
    return { reference, pattern: new RegExp(`^${literalParts.join('.+')}(\\..+)?$`) };
});

it('defines every translation key that the source references', () => {
    const missingReferences = references.filter(({ pattern }) => !definedKeys.some((key) => pattern.test(key)));

    expect(missingReferences.map(({ reference }) => reference)).toEqual([]);
});

it('references every defined translation key', () => {
    expect(definedKeys.filter((key) => !references.some(({ pattern }) => pattern.test(key)))).toEqual([]);
});
