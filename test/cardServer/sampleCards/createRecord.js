import { createHash } from 'node:crypto';

import { hashText } from 'Utils/hash';

const SETS = {
    emb: { name: 'Ember Peaks', type: 'expansion', releasedAt: '2026-09-18' },
    tid: { name: 'Tidewater', type: 'expansion', releasedAt: '2026-04-10' },
    cor: { name: 'Sample Core Set', type: 'core', releasedAt: '2025-07-11' },
    sta: { name: 'Starfarers', type: 'commander', releasedAt: '2025-02-07', promoTypes: ['universesbeyond'] },
    arx: { name: 'Archenemy Samples', type: 'archenemy', releasedAt: '2024-06-14' },
    pla: { name: 'Planechase Samples', type: 'planechase', releasedAt: '2024-03-08' },
    jok: { name: 'Unserious', type: 'funny', releasedAt: '2023-04-01' }
};
const COLORS = ['W', 'U', 'B', 'R', 'G'];
const KEYWORD_PATTERN =
    /(?<=^|\n|, )(deathtouch|decayed|defender|first strike|flying|haste|lifelink|menace|reach|trample|vigilance)/gi;
const DOUBLE_SIDED_LAYOUTS = ['transform', 'modal_dfc', 'double_faced_token'];
const PLAYABLE_LAYOUTS = ['normal', 'transform', 'modal_dfc', 'split', 'adventure', 'saga', 'meld'];

/** Returns a stable identifier in the form of a UUID. */
function createUuid(...parts) {
    const digest = createHash('md5').update(parts.join('|')).digest('hex');
    return digest.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** As on Scryfall, the tokens of the set 'emb' form the set 'temb'. */
function describeSet(code) {
    const parentSet = SETS[code.slice(1)];
    return SETS[code] ?? { ...parentSet, name: `${parentSet.name} Tokens`, type: 'token' };
}

function createImageUris(id, side) {
    const getUrl = (size) => `https://cards.scryfall.io/${size}/${side}/${id[0]}/${id[1]}/${id}.jpg?1790000000`;
    return Object.fromEntries(['small', 'normal', 'large', 'art_crop'].map((size) => [size, getUrl(size)]));
}

const listManaSymbols = (cost = '') => cost.match(/\d+|\D/g) ?? [];

function getManaValue({ cost }) {
    const symbols = listManaSymbols(cost).filter((symbol) => symbol !== 'X');
    return symbols.reduce((sum, symbol) => sum + (/\d/.test(symbol) ? Number(symbol) : 1), 0);
}

function listKeywords({ text = '' }) {
    return (text.match(KEYWORD_PATTERN) ?? []).map((keyword) => keyword[0].toUpperCase() + keyword.slice(1));
}

function createFaceFields({ name, cost = '', type, text = '', stats, loyalty, defense, colors = cost, icon }) {
    const [power, toughness] = stats?.split('/') ?? [];
    return {
        name,
        mana_cost: listManaSymbols(cost)
            .map((symbol) => `{${symbol}}`)
            .join(''),
        type_line: type,
        oracle_text: text,
        power,
        toughness,
        loyalty,
        defense,
        colors: COLORS.filter((color) => colors.includes(color)),
        sample_icon: icon
    };
}

function createLayoutFields({ id, layout, faces, illustration }) {
    const describeSide = (index) => ({
        illustration_id: createUuid('illustration', faces[index].name, faces[index].stats, illustration),
        image_uris: createImageUris(id, index === 0 ? 'front' : 'back')
    });
    if (faces.length === 1) return { ...createFaceFields(faces[0]), ...describeSide(0) };

    const isDoubleSided = DOUBLE_SIDED_LAYOUTS.includes(layout);
    return {
        name: faces.map(({ name }) => name).join(' // '),
        type_line: faces.map(({ type }) => type).join(' // '),
        ...(!isDoubleSided && describeSide(0)),
        card_faces: faces.map((face, index) => ({
            object: 'card_face',
            ...createFaceFields(face),
            ...(isDoubleSided && describeSide(index))
        }))
    };
}

function createRelatedCard({ id, name, type_line: typeLine }) {
    const component = typeLine.startsWith('Token') ? 'token' : 'combo_piece';
    return { object: 'related_card', id, component, name, type_line: typeLine };
}

/**
 * Expands a short description into a Scryfall card object. The keys that start with `sample_` are not Scryfall's:
 * they choose the generated picture.
 *
 * @param {object} card One face (name, cost, type, text, stats, colors, icon), or several under `faces`.
 * @param {string} [card.illustration] Printings with the same value share an artwork. The set code by default.
 * @param {object[]} [card.makes] The records of the tokens that the card makes.
 * @param {object} [card.fields] Scryfall fields to add or replace.
 */
export function createRecord(card) {
    const { set = 'cor', layout = 'normal', rarity = 'common', faces = [card], illustration = set, makes } = card;
    const { name: setName, type: setType, releasedAt, promoTypes } = describeSet(set);
    const oracleId = createUuid('oracle', ...faces.flatMap(({ name, stats, colors }) => [name, stats, colors]));
    const id = createUuid('printing', oracleId, set, illustration);
    const isLegal = PLAYABLE_LAYOUTS.includes(layout) && !['funny', 'token'].includes(setType);

    return {
        object: 'card',
        id,
        oracle_id: oracleId,
        lang: 'en',
        released_at: releasedAt,
        layout,
        image_status: 'highres_scan',
        ...createLayoutFields({ id, layout, faces, illustration }),
        cmc: (layout === 'split' ? faces : [faces[0]]).reduce((sum, face) => sum + getManaValue(face), 0),
        keywords: [...new Set(faces.flatMap(listKeywords))],
        all_parts: makes?.map(createRelatedCard),
        legalities: { vintage: isLegal ? 'legal' : 'not_legal' },
        set,
        set_name: setName,
        set_type: setType,
        collector_number: String(1 + (hashText(id) % (setType === 'token' ? 40 : 280))),
        digital: false,
        rarity,
        artist: `Sample Studio ${'ABCDEFGH'[hashText(faces[0].name + illustration) % 8]}`,
        border_color: 'black',
        booster: isLegal,
        promo_types: promoTypes,
        edhrec_rank: isLegal ? (card.rank ?? 4000 + (hashText(oracleId) % 20000)) : undefined,
        sample_palette: card.palette,
        ...card.fields
    };
}
