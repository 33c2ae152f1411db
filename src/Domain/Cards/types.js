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
 *
 * @typedef {object} CardList Every card except tokens and digital "A-" variants, as parallel arrays in name order.
 * @property {string[]} ids
 * @property {string[]} names
 * @property {string[]} searchNames The `normalizeText` form of each name.
 * @property {string[]} typeLines Of the front face.
 * @property {string[]} manaCosts Of the front face.
 * @property {number[]} manaValues
 * @property {string[]} setCodes Of the first printing.
 * @property {number[]} releaseDateOrder Row indexes, from the newest first printing to the oldest.
 * @property {number[]} manaValueOrder Row indexes, from the lowest mana value to the highest.
 *
 * @typedef {object} CardSet
 * @property {string} code
 * @property {string} name
 * @property {string} type Scryfall's set_type.
 * @property {string} releasedAt The date of its earliest printing.
 * @property {boolean} isDigital
 * @property {number} cardCount The number of distinct cards.
 * @property {Record<string, number>} boosterCounts Distinct booster card names per rarity, and under 'basicLand'.
 *
 * @typedef {object} SetCard One printing in a set. A set lists them in collector number order.
 * @property {string} cardId
 * @property {string} printingId
 * @property {string} name
 * @property {string} collectorNumber
 * @property {string} rarity
 * @property {ImageSource | null} thumbnail
 * @property {boolean} isBasicLand
 * @property {boolean} isInBooster Scryfall's flag. A set that flags no spell, or no basic land, has them all.
 *
 * @typedef {{ id: string, name: string, typeLine: string, thumbnail: ImageSource | null }} ModeCard
 * @typedef {{ schemes: ModeCard[], planes: ModeCard[], phenomena: ModeCard[] }} ModeCards
 */
export {};
