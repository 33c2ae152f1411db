/** @typedef {() => number} RandomSource Returns a uniform value in [0, 1), as Math.random does. */

/** Returns a uniform integer in [0, count). */
export function pickIndex(count, random) {
    return Math.floor(random() * count);
}

export function pickItem(items, random) {
    return items[pickIndex(items.length, random)];
}

/** Returns a Fisher–Yates permutation of `items`, which is not modified. */
export function shuffleItems(items, random) {
    const shuffledItems = [...items];
    for (let index = shuffledItems.length - 1; index > 0; index--) {
        const swapIndex = pickIndex(index + 1, random);
        [shuffledItems[index], shuffledItems[swapIndex]] = [shuffledItems[swapIndex], shuffledItems[index]];
    }
    return shuffledItems;
}

/** Returns an identifier that is safe in a file name. */
export function createId({ clock, random }) {
    return `${Math.floor(clock.getTime()).toString(36)}-${pickIndex(Number.MAX_SAFE_INTEGER, random).toString(36)}`;
}
