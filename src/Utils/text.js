const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /['`\u00b4\u02bc\u2018\u2019]/g;
// Everything except digits and the letters of the Latin, Greek, Cyrillic, Semitic, Indic and East Asian scripts.
const SEPARATOR_PATTERN = /[^a-z0-9\u00df-\u00f6\u00f8-\u1fff\u3040-\u9fff]+/g;
const UNDECOMPOSED_LETTER_PATTERN = /[æœøßðł]/g;
const ASCII_BY_UNDECOMPOSED_LETTER = { æ: 'ae', œ: 'oe', ø: 'o', ß: 'ss', ð: 'd', ł: 'l' };

function removeAccents(lowercaseText) {
    return lowercaseText
        .normalize('NFKD')
        .toLowerCase()
        .replace(COMBINING_MARK_PATTERN, '')
        .replace(UNDECOMPOSED_LETTER_PATTERN, (letter) => ASCII_BY_UNDECOMPOSED_LETTER[letter]);
}

/**
 * Returns the search form of `text`: lowercase words without accents, separated by single spaces. Apostrophes are
 * removed and other punctuation separates words, so "Lim-Dûl’s Vault" gives "lim duls vault".
 */
export function normalizeText(text) {
    const lowercaseText = text.toLowerCase().replace(APOSTROPHE_PATTERN, '');
    const unaccentedText = NON_ASCII_PATTERN.test(lowercaseText) ? removeAccents(lowercaseText) : lowercaseText;
    return unaccentedText.replace(SEPARATOR_PATTERN, ' ').trim();
}
