import { serializePrintingRows, unpackPrintings } from './storedRows';
import { getModeDeckName, listAliases, selectMadeTokens } from 'Domain/Cards/cardRelations';
import { getTokenKinds } from 'Domain/Cards/tokenKinds';
import { compareValues } from 'Utils/compare';
import { normalizeText } from 'Utils/text';
import { mapInSteps, sortInSteps } from 'Utils/timeSlicing';

// Each generator takes the cards or sets of createRecordCollector, and is run by a time slicer.

const getThumbnail = (artworks) => artworks[0].images[0]?.small ?? null;
const getReferenceKey = ({ name, typeLine }) => `${name}|${typeLine}`;

function readPrintings({ entries }, setsByCode) {
    return unpackPrintings(JSON.parse(serializePrintingRows(entries)), setsByCode);
}

function appendToGroup(groups, key, item) {
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
}

/** Returns a map from the id of each card that makes tokens to the ids of those tokens. */
export function* linkTokens(cards, tokens, setsByCode) {
    const tokensByPrintingId = new Map();
    const tokensByReferenceKey = new Map();
    for (const token of tokens) {
        appendToGroup(tokensByReferenceKey, getReferenceKey(token.definition.faces[0]), token.definition);
        for (const { printingId } of readPrintings(token, setsByCode).printings) {
            appendToGroup(tokensByPrintingId, printingId, token.definition);
        }
        yield;
    }

    /** A reference to a printing that is absent from the file counts when only one token fits it. */
    function resolveReference(reference) {
        if (tokensByPrintingId.has(reference.printingId)) return tokensByPrintingId.get(reference.printingId);
        const candidates = tokensByReferenceKey.get(getReferenceKey(reference));
        return candidates?.length === 1 ? candidates : [];
    }

    const tokenIdsByCardId = new Map();
    for (const { definition, tokenReferences } of cards.filter((card) => card.tokenReferences.length > 0)) {
        const madeTokens = tokenReferences.flatMap((reference) =>
            selectMadeTokens(definition, resolveReference(reference))
        );
        tokenIdsByCardId.set(definition.id, [...new Set(madeTokens.map(({ id }) => id))]);
        yield;
    }
    return tokenIdsByCardId;
}

/** Returns the TokenSummary of each token, most-made first. */
export function* buildTokenSummaries(tokens, tokenIdsByCardId, setsByCode) {
    const makerIdsByTokenId = new Map();
    for (const [cardId, tokenIds] of tokenIdsByCardId) {
        tokenIds.forEach((tokenId) => appendToGroup(makerIdsByTokenId, tokenId, cardId));
        yield;
    }

    function summarizeToken(token) {
        const { id, faces } = token.definition;
        const { artworks } = readPrintings(token, setsByCode);
        return {
            id,
            face: faces[0],
            kinds: getTokenKinds(faces[0].typeLine),
            makerCount: makerIdsByTokenId.get(id)?.length ?? 0,
            artists: [...new Set(artworks.map(({ artist }) => artist).filter(Boolean))],
            thumbnail: getThumbnail(artworks),
            isCustom: false
        };
    }

    return yield* sortInSteps(
        yield* mapInSteps(tokens, summarizeToken, 1),
        (first, second) => second.makerCount - first.makerCount || compareValues(first.id, second.id)
    );
}

/** Returns the `normal` and `art` address of every token artwork. */
export function* listTokenImages(tokens, setsByCode) {
    const listImages = (token) => readPrintings(token, setsByCode).artworks.flatMap(({ images }) => images);
    return (yield* mapInSteps(tokens, listImages, 1)).flat().map(({ normal, art }) => ({ normal, art }));
}

/** Returns the input of buildNameIndex. */
export function* listNameEntries(cardsAndTokens, tokenSummaries) {
    const makerCounts = new Map(tokenSummaries.map(({ id, makerCount }) => [id, makerCount]));
    return yield* mapInSteps(cardsAndTokens, ({ definition, printedNames, edhrecRank, isRegular }) => ({
        id: definition.id,
        kind: definition.kind,
        name: definition.name,
        aliases: listAliases(definition, printedNames),
        edhrecRank,
        makerCount: makerCounts.get(definition.id) ?? 0,
        isSuggestionOnly: !isRegular
    }));
}

/** Returns the CardList. */
export function* buildCardList(cards) {
    const unsortedRows = yield* mapInSteps(cards, ({ definition, firstReleasedAt, firstSetCode }) => ({
        definition,
        firstReleasedAt,
        firstSetCode,
        searchName: normalizeText(definition.name)
    }));
    const rows = yield* sortInSteps(unsortedRows, (first, second) =>
        compareValues(first.searchName, second.searchName)
    );

    /** Keys have few distinct values, so grouping is faster than sorting the rows. */
    function* orderRows(getKey, compareKeys) {
        const indexesByKey = new Map();
        yield* mapInSteps(rows, (row, index) => appendToGroup(indexesByKey, getKey(row), index));
        const keys = yield* sortInSteps([...indexesByKey.keys()], compareKeys);
        return [].concat(...keys.map((key) => indexesByKey.get(key)));
    }

    return {
        ids: yield* mapInSteps(rows, (row) => row.definition.id),
        names: yield* mapInSteps(rows, (row) => row.definition.name),
        searchNames: yield* mapInSteps(rows, (row) => row.searchName),
        typeLines: yield* mapInSteps(rows, (row) => row.definition.faces[0].typeLine),
        manaCosts: yield* mapInSteps(rows, (row) => row.definition.faces[0].manaCost),
        manaValues: yield* mapInSteps(rows, (row) => row.definition.manaValue),
        setCodes: yield* mapInSteps(rows, (row) => row.firstSetCode),
        releaseDateOrder: yield* orderRows(
            (row) => row.firstReleasedAt,
            (first, second) => compareValues(second, first)
        ),
        manaValueOrder: yield* orderRows((row) => row.definition.manaValue, compareValues)
    };
}

/** Returns the ids of the creatures that Momir can pick, by mana value. */
export function* buildMomirIndex(cards) {
    const idsByManaValue = new Map();
    yield* mapInSteps(
        cards.filter((card) => card.isMomirCreature),
        ({ definition }) => appendToGroup(idsByManaValue, definition.manaValue, definition.id)
    );
    return Object.fromEntries(idsByManaValue);
}

/** Returns the ModeCards, without those of novelty sets. */
export function* buildModeCards(cards, setsByCode) {
    const modeCards = { schemes: [], planes: [], phenomena: [] };
    const deckNames = yield* mapInSteps(cards, (card) => card.isRegular && getModeDeckName(card.definition));
    for (const card of cards.filter((_, index) => deckNames[index])) {
        const { id, name, faces } = card.definition;
        const thumbnail = getThumbnail(readPrintings(card, setsByCode).artworks);
        modeCards[getModeDeckName(card.definition)].push({ id, name, typeLine: faces[0].typeLine, thumbnail });
        yield;
    }
    return modeCards;
}

/** Returns `isInBooster(entry)`. Scryfall leaves the flag off in some sets, and off the basic lands of others. */
export function createBoosterFilter(entries) {
    const hasFlaggedSpells = entries.some((entry) => entry.hasBoosterFlag && !entry.card.isBasicLand);
    const hasFlaggedBasicLands = entries.some((entry) => entry.hasBoosterFlag && entry.card.isBasicLand);
    return ({ card, hasBoosterFlag }) =>
        hasBoosterFlag || !(card.isBasicLand ? hasFlaggedBasicLands : hasFlaggedSpells);
}

function summarizeSet({ entries, ...set }) {
    const slotsByName = new Map();
    entries.filter(createBoosterFilter(entries)).forEach(({ card, rarity }) => {
        slotsByName.set(card.definition.name, card.isBasicLand ? 'basicLand' : rarity);
    });
    const boosterCounts = {};
    slotsByName.forEach((slot) => {
        boosterCounts[slot] = (boosterCounts[slot] ?? 0) + 1;
    });
    return { ...set, cardCount: new Set(entries.map(({ card }) => card)).size, boosterCounts };
}

/** Returns the CardSet of each set, newest first. Token sets have a `cardCount` of 0. */
export function* buildSetSummaries(sets) {
    return yield* sortInSteps(
        yield* mapInSteps(sets, summarizeSet, 1),
        (first, second) => compareValues(second.releasedAt, first.releasedAt) || compareValues(first.name, second.name)
    );
}
