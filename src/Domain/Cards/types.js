/**
 * @typedef {string} ImageSource An https address, or a path relative to the files directory for the player's photos.
 *
 * @typedef {object} ImageSet The images of one printed side.
 * @property {ImageSource} small
 * @property {ImageSource} normal
 * @property {ImageSource | null} art The illustration alone.
 *
 * @typedef {object} Face
 * @property {string} name
 * @property {string} manaCost Such as '{2}{U}', or ''.
 * @property {string} typeLine
 * @property {string} text
 * @property {string | null} power
 * @property {string | null} toughness
 * @property {string | null} loyalty A planeswalker's loyalty or a battle's defense.
 * @property {string[]} colors A subset of W, U, B, R and G, in that order.
 * @property {string[]} keywords
 *
 * @typedef {object} Artwork One printing of a card.
 * @property {string} id Shared by the printings of one illustration, and stable across card data updates.
 * @property {string} printingId
 * @property {string} artist
 * @property {string} setCode
 * @property {string} setName
 * @property {string} collectorNumber
 * @property {string} rarity
 * @property {string} releasedAt YYYY-MM-DD.
 * @property {boolean} isCrossover
 * @property {boolean} isBorderless
 * @property {boolean} isUser True for the player's photo, which is an illustration without a card frame.
 * @property {ImageSet[]} images One per printed side. Empty when there is no usable image.
 *
 * @typedef {object} Card A card, token or custom token.
 * @property {string} id Stable across card data updates.
 * @property {'card' | 'token' | 'custom'} kind
 * @property {string} name
 * @property {string} layout
 * @property {number} manaValue
 * @property {Face[]} faces A token has exactly one.
 * @property {string[]} tokenIds The tokens that the card makes.
 * @property {Artwork[]} printings Every printing, newest first.
 * @property {Artwork[]} artworks The best printing of each illustration. The first is the default.
 *
 * @typedef {object} TokenSummary The in-memory entry of a token.
 * @property {string} id
 * @property {Face} face
 * @property {('creature' | 'artifact' | 'enchantment' | 'emblem' | 'other')[]} kinds
 * @property {number} makerCount The number of cards that make the token.
 * @property {string[]} artists
 * @property {ImageSource | null} thumbnail
 * @property {boolean} isCustom
 */
export {};
