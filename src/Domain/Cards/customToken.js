import { parseKeywords } from './keywords';
import { getTokenKinds } from './tokenKinds';

/**
 * @typedef {object} CustomToken
 * @property {string} id
 * @property {string} name
 * @property {string} typeLine
 * @property {string} power Empty for a token without stats.
 * @property {string} toughness
 * @property {string} text
 * @property {string[]} colors
 * @property {string[]} photoPaths Relative to the files directory. A path is also the id of its artwork.
 * @property {number} createdAt
 */

function createFace({ name, typeLine, text, power, toughness, colors }) {
    const hasStats = power !== '' || toughness !== '';
    return {
        name,
        manaCost: '',
        typeLine,
        text,
        power: hasStats ? power : null,
        toughness: hasStats ? toughness : null,
        loyalty: null,
        colors,
        keywords: parseKeywords(text)
    };
}

function createPhotoArtwork(path) {
    return {
        id: path,
        printingId: path,
        artist: '',
        setCode: '',
        setName: '',
        collectorNumber: '',
        rarity: 'common',
        releasedAt: '',
        isCrossover: false,
        isBorderless: false,
        isUser: true,
        images: [{ small: path, normal: path, art: path }]
    };
}

/** @returns {import('./types').Card} */
export function createCustomCard(customToken) {
    const artworks = customToken.photoPaths.map(createPhotoArtwork);
    return {
        id: customToken.id,
        kind: 'custom',
        name: customToken.name,
        layout: 'token',
        manaValue: 0,
        faces: [createFace(customToken)],
        tokenIds: [],
        printings: artworks,
        artworks
    };
}

/** @returns {import('./types').TokenSummary} */
export function summarizeCustomToken(customToken) {
    return {
        id: customToken.id,
        face: createFace(customToken),
        kinds: getTokenKinds(customToken.typeLine),
        makerCount: 0,
        artists: [],
        thumbnail: customToken.photoPaths[0] ?? null,
        isCustom: true
    };
}
