import { mapFace } from './mapFace';
import { readString } from './readField';

const UNUSABLE_IMAGE_STATUSES = ['missing', 'placeholder'];
const MAIN_SET_TYPES = ['core', 'expansion', 'token'];
const NOVELTY_SET_TYPES = ['funny', 'memorabilia'];
const TOKEN_COMPONENTS = ['token', 'combo_piece'];

const hasPromoType = (record, promoType) => record.promo_types?.includes(promoType) ?? false;
const isCrossover = (record) => hasPromoType(record, 'universesbeyond') || hasPromoType(record, 'godzillaseries');
const isLegalOnPaper = (record) => (record.legalities?.vintage ?? 'not_legal') !== 'not_legal';

/** Returns the part of a Card that its printings share. */
export function mapDefinition(record, { id, kind, sources }) {
    const faces = sources.map((source) => mapFace(record, source));
    return {
        id: readString(id),
        kind,
        name: faces.length === 1 ? faces[0].name : readString(record.name),
        layout: readString(record.layout, 'normal'),
        manaValue: Number(record.cmc ?? sources[0].cmc) || 0,
        faces
    };
}

/** A record that pairs a card with an unrelated back describes that card less reliably than any other printing. */
export function hasUnrelatedFaces(record, { sources }) {
    return sources.length < (record.card_faces?.length ?? 1);
}

function mapImageSet(imageUris) {
    const normal = readString(imageUris?.jpeg ?? imageUris?.normal ?? imageUris?.large ?? imageUris?.png, null);
    return normal && { small: readString(imageUris.small, normal), normal, art: readString(imageUris.art_crop, null) };
}

function mapImages(record, sources) {
    if (UNUSABLE_IMAGE_STATUSES.includes(record.image_status)) return [];
    const sides = record.image_uris ? [record] : sources;
    return sides.map((side) => mapImageSet(side.image_uris)).filter(Boolean);
}

/** @returns {import('./types').Artwork} */
export function mapPrinting(record, { sources }) {
    const front = sources[0];
    return {
        id: `${front.name}:${front.illustration_id ?? record.illustration_id ?? record.id}`,
        printingId: readString(record.id),
        artist: readString(sources.length === 1 ? (front.artist ?? record.artist) : record.artist, ''),
        setCode: readString(record.set),
        setName: readString(record.set_name, record.set),
        collectorNumber: readString(record.collector_number, ''),
        rarity: readString(record.rarity, 'common'),
        releasedAt: readString(record.released_at, ''),
        isCrossover: isCrossover(record),
        isBorderless: record.border_color === 'borderless',
        isUser: false,
        images: mapImages(record, sources)
    };
}

/** Scores how well `printing` represents its card on paper. Each term outweighs all later terms together. */
export function scorePrinting(record, printing) {
    const hasRegularFrame = !printing.isBorderless && !record.promo && !record.oversized && !record.flavor_name;
    return (
        (printing.images.length > 0 ? 64 : 0) +
        (record.lang === 'en' && !record.textless ? 32 : 0) +
        (record.digital ? 0 : 16) +
        (hasRegularFrame && !hasPromoType(record, 'boosterfun') ? 8 : 0) +
        (record.image_status === 'highres_scan' ? 4 : 0) +
        (printing.isCrossover ? 0 : 2) +
        (MAIN_SET_TYPES.includes(record.set_type) ? 1 : 0)
    );
}

/** False for Un-cards, playtest cards and digital printings, unless the card is legal in tournaments. */
export function isRegularPrinting(record) {
    if (isLegalOnPaper(record)) return true;
    const isUnCard = record.border_color === 'silver' || record.security_stamp === 'acorn';
    const isNovelty = isUnCard || NOVELTY_SET_TYPES.includes(record.set_type) || hasPromoType(record, 'playtest');
    return !record.digital && !isNovelty;
}

/** True for a digital variant of a paper card, whose name is that card's with the prefix "A-". */
export function isRebalanced(record) {
    return hasPromoType(record, 'rebalanced') && record.name.startsWith('A-');
}

export function isMomirCreature(record, definition) {
    const isMeldResult = record.all_parts?.some(
        ({ component, name }) => component === 'meld_result' && name === definition.name
    );
    const isCreatureCard = definition.kind === 'card' && definition.faces[0].typeLine.includes('Creature');
    return isCreatureCard && isLegalOnPaper(record) && !isMeldResult;
}

/** Returns the names that this printing shows in place of the card's own. */
export function listPrintedNames(record, { sources }) {
    const names = [];
    for (const source of sources[0] === record ? sources : [record, ...sources]) {
        if (source.flavor_name) names.push(readString(source.flavor_name));
        if (source.printed_name && record.lang === 'en') names.push(readString(source.printed_name));
    }
    return names;
}

/** Returns the related printings that may be tokens. Emblems and helpers have the component 'combo_piece'. */
export function listTokenReferences(record) {
    return (record.all_parts ?? [])
        .filter(({ component, name }) => TOKEN_COMPONENTS.includes(component) && name !== record.name)
        .map((part) => ({ printingId: part.id, name: part.name, typeLine: part.type_line }));
}
