import { selectArtworks } from 'Domain/Cards/cardRelations';
import { compareValues } from 'Utils/compare';
import { hashText } from 'Utils/hash';

// Printings outnumber everything else in the catalog, so each is stored as two arrays without keys: a summary, which
// card shards and set shards both hold, and details, which only card shards hold.

export function getShardIndex(key, shardCount) {
    return hashText(key) % shardCount;
}

/** Lossless: the addresses are reduced to a side and a query only when those restore all three exactly. */
function packImageSet(imageSet, printingId) {
    const { small, normal, art } = imageSet;
    const shortForm = [normal.includes('/back/') ? 'back' : 'front', normal.slice(normal.lastIndexOf('?') + 1)];
    const restored = unpackImageSet(shortForm, printingId);
    return restored.small === small && restored.normal === normal && restored.art === art ? shortForm : imageSet;
}

function unpackImageSet(value, printingId) {
    if (!Array.isArray(value)) return value;
    const suffix = `${value[0]}/${printingId[0]}/${printingId[1]}/${printingId}.jpg?${value[1]}`;
    return {
        small: `https://cards.scryfall.io/small/${suffix}`,
        normal: `https://cards.scryfall.io/normal/${suffix}`,
        art: `https://cards.scryfall.io/art_crop/${suffix}`
    };
}

export function packSummary({ printingId, collectorNumber, rarity, images }) {
    return [printingId, collectorNumber, rarity, images.map((imageSet) => packImageSet(imageSet, printingId))];
}

export function packDetails({ id, artist, setCode, releasedAt, isCrossover, isBorderless }, score) {
    return [id, artist, setCode, releasedAt, Number(isCrossover), Number(isBorderless), score];
}

function unpackPrinting([summary, details], setsByCode) {
    const [printingId, collectorNumber, rarity, images] = summary;
    const [id, artist, setCode, releasedAt, isCrossover, isBorderless, score] = details;
    const printing = {
        id,
        printingId,
        artist,
        setCode,
        setName: setsByCode.get(setCode).name,
        collectorNumber,
        rarity,
        releasedAt,
        isCrossover: Boolean(isCrossover),
        isBorderless: Boolean(isBorderless),
        isUser: false,
        images: images.map((imageSet) => unpackImageSet(imageSet, printingId))
    };
    return { score, printing };
}

function compareNewestFirst({ printing: first }, { printing: second }) {
    return compareValues(second.releasedAt, first.releasedAt) || compareValues(first.printingId, second.printingId);
}

/** Returns the JSON text of the rows that unpackPrintings reads, from the entries of createRecordCollector. */
export function serializePrintingRows(entries) {
    return `[${entries.map(({ summaryJson, detailsJson }) => `[${summaryJson},${detailsJson}]`).join(',')}]`;
}

/** Returns the `printings` and `artworks` of a Card. */
export function unpackPrintings(rows, setsByCode) {
    const entries = rows.map((row) => unpackPrinting(row, setsByCode));
    const printings = entries.sort(compareNewestFirst).map(({ printing }) => printing);
    entries.sort((first, second) => second.score - first.score || compareNewestFirst(first, second));
    return { printings, artworks: selectArtworks(entries.map(({ printing }) => printing)) };
}

/** Returns the JSON text of the row that unpackSetCard reads. */
export function serializeSetRow({ card, summaryJson }, isInBooster) {
    const { id, name } = card.definition;
    return `[${summaryJson},${JSON.stringify([id, name, Number(card.isBasicLand), Number(isInBooster)])}]`;
}

/** @returns {import('Domain/Cards/types').SetCard} */
export function unpackSetCard([summary, membership]) {
    const [printingId, collectorNumber, rarity, images] = summary;
    const [cardId, name, isBasicLand, isInBooster] = membership;
    return {
        cardId,
        printingId,
        name,
        collectorNumber,
        rarity,
        thumbnail: unpackImageSet(images[0], printingId)?.small ?? null,
        isBasicLand: Boolean(isBasicLand),
        isInBooster: Boolean(isInBooster)
    };
}
