/** The width of a card divided by its height. */
export const CARD_ASPECT_RATIO = 63 / 88;
