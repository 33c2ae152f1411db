import { readString } from './readField';

const COLORS = ['W', 'U', 'B', 'R', 'G'];

function getColors(record, source) {
    // The halves of a split or adventure card have no colors field, but their mana costs name the colors.
    const colorSymbols = source.colors ?? (source.mana_cost || record.colors) ?? [];
    return COLORS.filter((color) => colorSymbols.includes(color));
}

/** A record lists the keywords of all its faces together. */
function getKeywords(record, source, text) {
    const keywords = (record.keywords ?? []).map((keyword) => readString(keyword));
    if (source === record) return keywords;
    return keywords.filter((keyword) => text.toLowerCase().includes(keyword.toLowerCase()));
}

/**
 * @param {object} record A Scryfall card object.
 * @param {object} source One of its `card_faces`, or the record itself.
 * @returns {import('./types').Face}
 */
export function mapFace(record, source) {
    const text = readString(source.oracle_text, '');
    return {
        name: readString(source.name),
        manaCost: readString(source.mana_cost, ''),
        typeLine: readString(source.type_line ?? record.type_line, ''),
        text,
        power: readString(source.power, null),
        toughness: readString(source.toughness, null),
        loyalty: readString(source.loyalty ?? source.defense, null),
        colors: getColors(record, source),
        keywords: getKeywords(record, source, text)
    };
}
