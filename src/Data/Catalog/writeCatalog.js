import {
    buildCardList,
    buildModeCards,
    buildMomirIndex,
    buildSetSummaries,
    buildTokenSummaries,
    findBoosterFlags,
    linkTokens,
    listNameEntries,
    listTokenImages
} from './buildIndexes';
import { serializeValue, writeCatalogFile } from './catalogFiles';
import { getShardIndex } from './storedRows';
import { buildNameIndex } from 'Domain/Voice/buildNameIndex';
import { mapInSteps } from 'Utils/timeSlicing';

// Both give shards of about 100 kB, which a phone reads within a frame.
const CARDS_PER_SHARD = 96;
const SETS_PER_SHARD = 4;

function* groupIntoShards(items, itemsPerShard, getKey) {
    const shards = Array.from({ length: Math.ceil(items.length / itemsPerShard) }, () => []);
    yield* mapInSteps(items, (item) => shards[getShardIndex(getKey(item), shards.length)].push(item));
    return shards;
}

function* serializeCardShard(cards, tokenIdsByCardId) {
    yield '[';
    for (let index = 0; index < cards.length; index++) {
        const { definition, printingRows } = cards[index];
        const tokenIds = JSON.stringify(tokenIdsByCardId.get(definition.id) ?? []);
        const fields = `"definition":${JSON.stringify(definition)},"tokenIds":${tokenIds}`;
        yield `${index > 0 ? ',' : ''}{${fields},"printingRows":[${printingRows.join(',')}]}`;
    }
    yield ']';
}

function* serializeSetShard(sets) {
    yield '[';
    for (const [setIndex, set] of sets.entries()) {
        const fields = JSON.stringify({ code: set.code, ...findBoosterFlags(set) }).slice(1, -1);
        yield `${setIndex > 0 ? ',' : ''}{${fields},"rows":[`;
        for (let index = 0; index < set.entries.length; index++) {
            yield (index > 0 ? ',' : '') + set.entries[index].row;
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
    await writeIndex('cardList', buildCardList(cards));
    await writeIndex('momir', buildMomirIndex(cards));
    await writeIndex('modeCards', buildModeCards(cards, setsByCode));
    await writeIndex('sets', buildSetSummaries(sets));

    const cardShards = await runSteps(groupIntoShards(cardsAndTokens, CARDS_PER_SHARD, (card) => card.definition.id));
    for (const [index, shard] of cardShards.entries()) {
        await writeFile(`cards-${index}`, serializeCardShard(shard, tokenIdsByCardId));
    }
    const setShards = await runSteps(groupIntoShards(sets, SETS_PER_SHARD, (set) => set.code));
    for (const [index, shard] of setShards.entries()) {
        await writeFile(`setCards-${index}`, serializeSetShard(shard));
    }

    return {
        cardCount: cards.length,
        tokenCount: tokens.length,
        cardShardCount: cardShards.length,
        setShardCount: setShards.length
    };
}
