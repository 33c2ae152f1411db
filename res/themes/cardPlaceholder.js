import { seatColors } from './main';

const [red, blue, green, purple, gold, , slate] = seatColors;

/** Keyed by a card's joined colors. Any other combination is multicolored. */
export const placeholderColors = {
    '': slate,
    W: { light: '#FFF1C4', middle: '#9C8348', dark: '#3A2E1E' },
    U: blue,
    B: purple,
    R: red,
    G: green,
    multicolored: gold
};
