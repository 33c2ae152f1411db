/** Code points of the Mana font by symbol code. */
const ICONS = {
    W: '\ue600',
    U: '\ue601',
    B: '\ue602',
    R: '\ue603',
    G: '\ue604',
    C: '\ue904',
    S: '\ue619',
    H: '\ue618',
    T: '\ue61a',
    Q: '\ue61b',
    E: '\ue907',
    P: '\uea32',
    A: '\ue929',
    L: '\uea2d',
    D: '\uea2e',
    TK: '\ue9c4',
    PW: '\ue623',
    CHAOS: '\ue61d'
};

const CODES_WITHOUT_CIRCLE = ['E', 'P', 'A', 'TK', 'PW', 'CHAOS'];
const LETTERED_CODE_PATTERN = /^(\d{1,7}|[XYZ½∞])$/;
const MAX_PART_COUNT = 3;

/**
 * @typedef {object} ManaSymbol
 * @property {{ code: string, icon: string | null }[]} parts Several for hybrid and Phyrexian mana. A part without an
 *     icon is shown as its code.
 * @property {boolean} hasCircle
 */

function parseSymbol(notation) {
    // {P} alone is a paw print, but {W/P} is Phyrexian mana, whose own code is H. {HW} is half a white mana.
    const codes = notation
        .toUpperCase()
        .replace(/\/P$/, '/H')
        .replace(/^H(?=[WUBRG]$)/, '½/')
        .split('/');
    const isKnown = codes.every((code) => code in ICONS || LETTERED_CODE_PATTERN.test(code));
    if (!isKnown || codes.length > MAX_PART_COUNT) return null;

    return {
        parts: codes.map((code) => ({ code, icon: ICONS[code] ?? null })),
        hasCircle: !CODES_WITHOUT_CIRCLE.includes(codes[0])
    };
}

/**
 * Splits `text` at symbols such as {T} and {2/W}. Braces around anything else stay text.
 *
 * @returns {{ text: string, symbol: ManaSymbol | null }[]}
 */
export function splitManaText(text) {
    return text
        .split(/(\{[^{}\s]+\})/)
        .map((segment, index) => ({ text: segment, symbol: index % 2 ? parseSymbol(segment.slice(1, -1)) : null }))
        .filter((segment) => segment.text !== '');
}
