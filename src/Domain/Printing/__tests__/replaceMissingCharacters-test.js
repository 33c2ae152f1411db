import { replaceMissingCharacters } from '../replaceMissingCharacters';

const hasGlyph = (character) => /[ -~é]/.test(character);

it.each([
    ['composes a letter with its combining accent', 'Cafe\u0301', 'Café'],
    ['removes an accent that the font lacks', 'Jötun', 'Jotun'],
    ['converts styled letters to plain ones', '𝐄𝐥𝐟', 'Elf'],
    ['omits a joined emoji sequence', 'Mage🧙‍♀️', 'Mage'],
    ['omits a lone surrogate', 'Elf\ud83d', 'Elf'],
    ['marks each letter of another script', '天使', '??'],
    ['converts a tab to a space', 'a\tb', 'a b'],
    ['substitutes a star', '★/★', '*/*']
])('%s', (_, text, expectedText) => {
    expect(replaceMissingCharacters(text, hasGlyph)).toBe(expectedText);
});
