/** An ascending comparator for numbers, or for strings by code unit, which is far faster than localeCompare. */
export function compareValues(first, second) {
    if (first === second) return 0;
    return first < second ? -1 : 1;
}
