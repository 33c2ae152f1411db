const ROLE_TYPE_PATTERN = /\bRole$/;

/** Returns the other names by which a player may ask for a card. */
export function listAliases({ name, kind, faces }, printedNames) {
    const aliases = faces.map((face) => face.name).concat(printedNames);
    if (kind === 'token' && ROLE_TYPE_PATTERN.test(faces[0].typeLine)) aliases.push(`${name} Role`);
    return aliases.filter((alias, index) => alias !== name && aliases.indexOf(alias) === index);
}

/** Of the `tokens` that share one printing, such as two Roles, returns those that the rules of `card` name. */
export function selectMadeTokens(card, tokens) {
    if (tokens.length < 2) return tokens;
    const namedTokens = tokens.filter((token) => card.faces.some((face) => face.text.includes(token.name)));
    return namedTokens.length > 0 ? namedTokens : tokens;
}

export function isBasicLand({ faces }) {
    return /^Basic (Snow )?Land/.test(faces[0].typeLine);
}

/** Returns the game mode deck that a card belongs in: 'schemes', 'planes', 'phenomena' or null. */
export function getModeDeckName({ layout, faces }) {
    if (layout === 'scheme') return 'schemes';
    if (layout !== 'planar') return null;
    return faces[0].typeLine.startsWith('Phenomenon') ? 'phenomena' : 'planes';
}

/** Returns the first printing of each illustration. Printings without an image count only when none has one. */
export function selectArtworks(rankedPrintings) {
    const artworksById = new Map();
    for (const printing of rankedPrintings) {
        if (printing.images.length > 0 && !artworksById.has(printing.id)) artworksById.set(printing.id, printing);
    }
    return artworksById.size > 0 ? [...artworksById.values()] : rankedPrintings.slice(0, 1);
}
