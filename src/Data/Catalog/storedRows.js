import { selectArtworks } from 'Domain/Cards/cardRelations';
import { compareValues } from 'Utils/compare';
import { hashText } from 'Utils/hash';

// Printings outnumber everything else in the catalog, so they are stored as arrays without keys.

const NORMAL_IMAGE_PREFIX = 'https://cards.scryfall.io/normal/';
const SMALL_IMAGE_PREFIX = 'https://cards.scryfall.io/small/';
const ART_IMAGE_PREFIX = 'https://cards.scryfall.io/art_crop/';

export function getShardIndex(key, shardCount) {
    return hashText(key) % shardCount;
}

/** Lossless: three addresses are reduced to their common suffix only when that restores them exactly. */
function packImageSet(imageSet) {
    const suffix = imageSet.normal.slice(NORMAL_IMAGE_PREFIX.length);
    const { small, normal, art } = unpackImageSet(suffix);
    return small === imageSet.small && normal === imageSet.normal && art === imageSet.art ? suffix : imageSet;
}

function unpackImageSet(value) {
    if (typeof value !== 'string') return value;
    return { small: SMALL_IMAGE_PREFIX + value, normal: NORMAL_IMAGE_PREFIX + value, art: ART_IMAGE_PREFIX + value };
}

export function packPrinting(printing, score) {
    return [
        score,
        printing.id,
        printing.printingId,
        printing.artist,
        printing.setCode,
        printing.collectorNumber,
        printing.rarity,
        printing.releasedAt,
        Number(printing.isCrossover),
        Number(printing.isBorderless),
        printing.images.map(packImageSet)
    ];
}

function unpackPrinting(row, setsByCode) {
    const [score, id, printingId, artist, setCode, collectorNumber, rarity, releasedAt, ...appearance] = row;
    const [isCrossover, isBorderless, images] = appearance;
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
        images: images.map(unpackImageSet)
    };
    return { score, printing };
}

function compareNewestFirst({ printing: first }, { printing: second }) {
    return compareValues(second.releasedAt, first.releasedAt) || compareValues(first.printingId, second.printingId);
}

/** Returns the `printings` and `artworks` of a Card. */
export function unpackPrintings(rows, setsByCode) {
    const entries = rows.map((row) => unpackPrinting(row, setsByCode));
    const printings = entries.sort(compareNewestFirst).map(({ printing }) => printing);
    entries.sort((first, second) => second.score - first.score || compareNewestFirst(first, second));
    return { printings, artworks: selectArtworks(entries.map(({ printing }) => printing)) };
}

export function packSetCard(definition, printing, { isBasicLand, hasBoosterFlag }) {
    return [
        definition.id,
        printing.printingId,
        definition.name,
        printing.collectorNumber,
        printing.rarity,
        Number(isBasicLand),
        Number(hasBoosterFlag),
        printing.images.length > 0 ? packImageSet(printing.images[0]) : null
    ];
}

/** @returns {import('Domain/Cards/types').SetCard[]} In collector number order. */
export function unpackSetCards({ rows, hasFlaggedSpells, hasFlaggedBasicLands }) {
    return rows
        .map(([cardId, printingId, name, collectorNumber, rarity, isBasicLand, hasBoosterFlag, image]) => ({
            sortKey: collectorNumber.replace(/\d+/, (digits) => digits.padStart(6, '0')),
            setCard: {
                cardId,
                printingId,
                name,
                collectorNumber,
                rarity,
                thumbnail: unpackImageSet(image)?.small ?? null,
                isBasicLand: Boolean(isBasicLand),
                isInBooster: Boolean(hasBoosterFlag) || !(isBasicLand ? hasFlaggedBasicLands : hasFlaggedSpells)
            }
        }))
        .sort((first, second) => compareValues(first.sortKey, second.sortKey))
        .map(({ setCard }) => setCard);
}
