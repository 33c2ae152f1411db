import { mapFace } from './mapFace';
import { hashText } from 'Utils/hash';

const NON_CARD_LAYOUTS = ['art_series', 'front_card'];
const TOKEN_LAYOUTS = ['token', 'double_faced_token', 'emblem'];
const TOKEN_TYPE_PATTERN = /^(Token|Emblem|Dungeon)\b/;

/** Inserts have the type "Card". Those of token sets are game helpers, except card backs and substitutes. */
const INSERT_TYPE = 'Card';
const PLACEHOLDER_NAME_PATTERN = /Checklist|Substitute Card|Punchcard|^Wanted!$/;

/** Helpers that have a creature type, or that are also printed outside token sets. */
const HELPER_NAMES = new Set([
    'A Mysterious Creature',
    "City's Blessing",
    'Cyberman',
    'Manifest',
    'Max Speed',
    'Morph',
    'Start Your Engines!',
    'Storm Counter',
    'The Initiative',
    'The Monarch'
]);

const REMINDER_TEXT_PATTERN = /\([^)]*\)/g;
const SELF_REFERENCE_PATTERN = /\bthis (artifact|aura|creature|enchantment|equipment|land|permanent|token|vehicle)\b/g;

/**
 * @typedef {object} CardIdentity
 * @property {string} id
 * @property {'card' | 'token'} kind
 * @property {object[]} sources The faces of the record that belong to the card, or the record itself.
 */

/** Some tokens repeat their illustration on the back, without types or rules. */
function isFullArtBack({ card_faces: faces }, source) {
    return source === faces?.[1] && source.name === faces[0].name && source.type_line === 'Token';
}

function isTokenSource(record, source) {
    const typeLine = source.type_line ?? record.type_line;
    if (TOKEN_TYPE_PATTERN.test(typeLine)) return !isFullArtBack(record, source);
    const isInsert = typeLine === INSERT_TYPE;
    if (isInsert && record.set_type === 'token') return !PLACEHOLDER_NAME_PATTERN.test(source.name);
    return (isInsert || TOKEN_LAYOUTS.includes(record.layout)) && HELPER_NAMES.has(source.name);
}

function normalizeRules({ name, text }) {
    return text
        .replace(REMINDER_TEXT_PATTERN, '')
        .replaceAll(name, 'this')
        .toLowerCase()
        .replace(SELF_REFERENCE_PATTERN, 'this')
        .replaceAll('enters the battlefield', 'enters')
        .replace(/[\s.,;]/g, '');
}

/** Equal for token faces that play identically. The player's preferences are stored under it. */
function getTokenId(face) {
    const { name, typeLine, power, toughness, colors } = face;
    const characteristics = [name, typeLine, power, toughness, colors.join(''), normalizeRules(face)];
    const slug = name.toLowerCase().replace(/[^a-z0-9]+/g, '-');
    return `token-${slug}-${hashText(characteristics.join('|')).toString(36)}`;
}

/**
 * Returns what a Scryfall record is a printing of: one card, a token per token face, or nothing.
 *
 * @returns {CardIdentity[]}
 */
export function identifyRecord(record) {
    if (NON_CARD_LAYOUTS.includes(record.layout) || record.set_type === 'minigame') return [];

    const sources = record.card_faces ?? [record];
    const tokenSources = sources.filter((source) => isTokenSource(record, source));
    if (tokenSources.length > 0) {
        return tokenSources.map((source) => ({
            id: getTokenId(mapFace(record, source)),
            kind: 'token',
            sources: [source]
        }));
    }

    const front = sources[0];
    if (TOKEN_LAYOUTS.includes(record.layout) || front.type_line === INSERT_TYPE) return [];
    if (record.oracle_id) return [{ id: record.oracle_id, kind: 'card', sources }];
    // A reversible card shows one card on both sides, and has its oracle_id on the faces.
    return [{ id: front.oracle_id ?? record.id, kind: 'card', sources: [front] }];
}
