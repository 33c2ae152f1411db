import {
    buildCardList,
    buildModeCards,
    buildMomirIndex,
    buildSetSummaries,
    buildTokenSummaries,
    createBoosterFilter,
    linkTokens,
    listNameEntries,
    listTokenImages
} from './buildIndexes';
import { serializeValue, writeCatalogFile } from './catalogFiles';
import { getShardIndex, serializePrintingRows, serializeSetRow } from './storedRows';
import { buildNameIndex } from 'Domain/Voice/buildNameIndex';
import { compareValues } from 'Utils/compare';
import { mapInSteps, sortInSteps } from 'Utils/timeSlicing';

// Both give shards of about 50 kB, which a phone reads in a few milliseconds.
const CARDS_PER_SHARD = 48;
const SETS_PER_SHARD = 4;

const DIGITS_PATTERN = /\d+/;

function* groupIntoShards(items, itemsPerShard, getKey) {
    const shards = Array.from({ length: Math.ceil(items.length / itemsPerShard) }, () => []);
    yield* mapInSteps(items, (item) => shards[getShardIndex(getKey(item), shards.length)].push(item));
    return shards;
}

function* serializeCardShard(cards, tokenIdsByCardId) {
    yield '[';
    for (let index = 0; index < cards.length; index++) {
        const { definition, entries } = cards[index];
        const tokenIds = JSON.stringify(tokenIdsByCardId.get(definition.id) ?? []);
        const fields = `"definition":${JSON.stringify(definition)},"tokenIds":${tokenIds}`;
        yield `${index > 0 ? ',' : ''}{${fields},"printingRows":${serializePrintingRows(entries)}}`;
    }
    yield ']';
}

function* sortByCollectorNumber(entries) {
    const keyedEntries = yield* mapInSteps(entries, (entry) => ({
        entry,
        key: entry.collectorNumber.replace(DIGITS_PATTERN, (digits) => digits.padStart(6, '0'))
    }));
    const sortedEntries = yield* sortInSteps(keyedEntries, (first, second) => compareValues(first.key, second.key));
    return sortedEntries.map(({ entry }) => entry);
}

function* serializeSetShard(sets) {
    yield '[';
    for (const [setIndex, { code, entries }] of sets.entries()) {
        const isInBooster = createBoosterFilter(entries);
        yield `${setIndex > 0 ? ',' : ''}{"code":${JSON.stringify(code)},"rows":[`;
        for (let index = 0; index < entries.length; index++) {
            yield (index > 0 ? ',' : '') + serializeSetRow(entries[index], isInBooster(entries[index]));
        }
        yield ']}';
    }
    yield ']';
}

/** Builds the indexes and shards of the collected records in `directory`, and resolves their counts. */
export async function writeCatalog({ files, timeSlicer }, directory, { cardsById, setsByCode }) {
    const { runSteps } = timeSlicer;
    const writeFile = (name, fragments) =>
        writeCatalogFile({ files, timeSlicer }, `${directory}/${name}.json`, fragments);

    async function writeIndex(name, steps) {
        const index = await runSteps(steps);
        await writeFile(name, serializeValue(index));
        return index;
    }

    const cardsAndTokens = Array.from(cardsById.values());
    const cards = cardsAndTokens.filter(({ definition }) => definition.kind === 'card');
    const tokens = cardsAndTokens.filter(({ definition }) => definition.kind === 'token');
    const sets = Array.from(setsByCode.values());

    const tokenIdsByCardId = await runSteps(linkTokens(cards, tokens, setsByCode));
    const tokenSummaries = await writeIndex('tokens', buildTokenSummaries(tokens, tokenIdsByCardId, setsByCode));
    await writeIndex('names', buildNameIndex(await runSteps(listNameEntries(cardsAndTokens, tokenSummaries))));
    await writeIndex('tokenImages', listTokenImages(tokens, setsByCode));
    const cardList = await writeIndex('cardList', buildCardList(cards.filter((card) => !card.isRebalanced)));
    await writeIndex('momir', buildMomirIndex(cards));
    await writeIndex('modeCards', buildModeCards(cards, setsByCode));
    await writeIndex('sets', buildSetSummaries(sets));

    const cardShards = await runSteps(groupIntoShards(cardsAndTokens, CARDS_PER_SHARD, (card) => card.definition.id));
    for (const [index, shard] of cardShards.entries()) {
        await writeFile(`cards-${index}`, serializeCardShard(shard, tokenIdsByCardId));
    }
    for (const set of sets) set.entries = await runSteps(sortByCollectorNumber(set.entries));
    const setShards = await runSteps(groupIntoShards(sets, SETS_PER_SHARD, (set) => set.code));
    for (const [index, shard] of setShards.entries()) {
        await writeFile(`setCards-${index}`, serializeSetShard(shard));
    }

    return {
        cardCount: cardList.ids.length,
        tokenCount: tokens.length,
        cardShardCount: cardShards.length,
        setShardCount: setShards.length
    };
}
