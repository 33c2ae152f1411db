/** The width of a card divided by its height. */
export const CARD_ASPECT_RATIO = 63 / 88;

/** The most copies of a card that one request prints. */
export const MAX_QUANTITY = 100;

/** A longer request whose count the player did not set by hand is confirmed first. */
export const MAX_UNCONFIRMED_QUANTITY = 10;
