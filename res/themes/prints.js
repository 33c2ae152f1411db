/** The PostScript and file name of the symbol font. */
export const MANA_FONT = 'Mana';

/** Symbol backgrounds by mana code. */
export const manaColors = {
    W: '#FFF6CF',
    U: '#AAE0FA',
    B: '#B3A8B5',
    R: '#F9AA8F',
    G: '#9BD3AE',
    generic: '#D9D6D4'
};

export const paperColors = { sheet: '#FBFAF5', ink: '#45443F' };
