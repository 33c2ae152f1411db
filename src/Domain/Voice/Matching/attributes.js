function hasColors(token, colors) {
    return colors.length === 0 ? token.colors.length === 0 : colors.every((color) => token.colors.includes(color));
}

export function satisfiesAttributes(token, { stats, colors, keywords }) {
    return (
        (stats === null || stats === token.stats) &&
        (colors === null || hasColors(token, colors)) &&
        keywords.every((keyword) => token.keywords.includes(keyword))
    );
}

/** Returns the `entries` of a Term that have the stats, colors and keywords of `reading`. Only tokens have any. */
export function filterEntries(entries, reading, { tokenById }) {
    if (!reading.isTokenOnly && reading.stats === null) return entries;
    return entries.filter(({ id }) => tokenById.has(id) && satisfiesAttributes(tokenById.get(id), reading));
}
