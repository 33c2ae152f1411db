import { CARD_ASPECT_RATIO } from 'Constants/cards';
import { clampValue } from 'Utils/clampValue';

export const NEIGHBOR_SCALE = 0.88;
export const PAGER_PADDING = { top: 8, bottom: 22 };

const CARD_GAP = 16;
const MIN_CARD_WIDTH = 196;
const MAX_CARD_WIDTH = 460;
const MAX_WIDTH_FRACTION = 0.72;

/** The height of the page that the header, the credit, the start of the rules and the footer take. */
const RESERVED_HEIGHT = 410;

/** Takes the page's size. `neighborCount` slides are mounted on each side: those in view and one more. */
export function getPagerLayout({ width, height }) {
    const widthForHeight = (height - RESERVED_HEIGHT) * CARD_ASPECT_RATIO;
    const cardWidth = Math.round(
        clampValue(Math.min(width * MAX_WIDTH_FRACTION, widthForHeight), MIN_CARD_WIDTH, MAX_CARD_WIDTH)
    );
    const cardHeight = cardWidth / CARD_ASPECT_RATIO;
    const stride = (cardWidth * (1 + NEIGHBOR_SCALE)) / 2 + CARD_GAP;
    return {
        width,
        height: cardHeight + PAGER_PADDING.top + PAGER_PADDING.bottom,
        cardWidth,
        stride,
        neighborCount: Math.round(width / 2 / stride) + 1
    };
}

/** Returns the index of the slide at `x` in the pager while slide `currentIndex` is centered. It can be out of range. */
export function getSlideIndex(x, currentIndex, { width, stride }) {
    return currentIndex + Math.round((x - width / 2) / stride);
}
