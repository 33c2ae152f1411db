/** Characters of real card text that the print font lacks, and the closest ones that it has. */
const SUBSTITUTES = { '★': '*', '☆': '*', '♦': '•', '➧': '>', '☐': '[ ]', '꞉': ':', '―': '—', '→': '->' };

const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;
const INVISIBLE_PATTERN = /[\p{Cc}\p{Cf}\p{Cs}]/u;

function replaceCharacter(character, hasGlyph) {
    if (/\s/.test(character)) return ' ';
    if (INVISIBLE_PATTERN.test(character)) return '';
    if (hasGlyph(character)) return character;

    const substitute = SUBSTITUTES[character] ?? [...character.normalize('NFKD')].filter(hasGlyph).join('');
    return substitute || (LETTER_OR_DIGIT_PATTERN.test(character) ? '?' : '');
}

/**
 * Returns one line of `text` with only characters for which `hasGlyph` is true. A missing character becomes its plain
 * form where it has one. Otherwise a letter becomes a question mark, and a symbol such as an emoji is left out.
 */
export function replaceMissingCharacters(text, hasGlyph) {
    return [...text.normalize('NFC')].map((character) => replaceCharacter(character, hasGlyph)).join('');
}
