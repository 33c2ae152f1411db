export const TOKEN_KINDS = ['creature', 'artifact', 'enchantment', 'emblem', 'other'];

/** Returns every kind that `typeLine` names, or ['other']. */
export function getTokenKinds(typeLine) {
    const words = typeLine.toLowerCase().split(/[^a-z]+/);
    const kinds = TOKEN_KINDS.filter((kind) => words.includes(kind));
    return kinds.length > 0 ? kinds : ['other'];
}
