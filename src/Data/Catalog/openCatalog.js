import { readCatalogFile } from './catalogFiles';
import { getShardIndex, unpackPrintings, unpackSetCard } from './storedRows';
import { openNameIndex } from 'Domain/Voice/openNameIndex';

const CACHED_FILE_COUNT = 24;

/** Returns a reader that keeps the most recently used files in memory. */
function createCachedReader(readFile) {
    const readsByName = new Map();

    return function readCachedFile(name) {
        const read = readsByName.get(name) ?? readFile(name);
        readsByName.delete(name);
        readsByName.set(name, read);
        if (readsByName.size > CACHED_FILE_COUNT) readsByName.delete(readsByName.keys().next().value);
        read.catch(() => readsByName.delete(name));
        return read;
    };
}

/** Loads the name, token and set indexes of the catalog in `directory`. Everything else is read on demand. */
export async function openCatalog(files, directory, manifest) {
    const readFile = (name) => readCatalogFile(files, `${directory}/${name}.json`);
    const readCachedFile = createCachedReader(readFile);

    const tokens = await readFile('tokens');
    const sets = await readFile('sets');
    const nameIndex = openNameIndex(await readFile('names'));
    const setsByCode = new Map(sets.map((set) => [set.code, set]));
    const cardSets = sets.filter((set) => set.cardCount > 0);

    async function loadCard(id) {
        const shard = await readCachedFile(`cards-${getShardIndex(id, manifest.cardShardCount)}`);
        const entry = shard.find(({ definition }) => definition.id === id);
        if (!entry) return null;
        return { ...entry.definition, tokenIds: entry.tokenIds, ...unpackPrintings(entry.printingRows, setsByCode) };
    }

    async function loadSetCards(setCode) {
        const shard = await readCachedFile(`setCards-${getShardIndex(setCode, manifest.setShardCount)}`);
        const entry = shard.find(({ code }) => code === setCode);
        return entry ? entry.rows.map(unpackSetCard) : [];
    }

    return {
        manifest,
        tokens,
        nameIndex,
        loadCard,
        loadSetCards,
        loadSets: async () => cardSets,
        loadCardList: () => readCachedFile('cardList'),
        loadModeCards: () => readCachedFile('modeCards'),
        loadTokenImages: () => readCachedFile('tokenImages'),
        loadMomirCardIds: async (manaValue) => (await readCachedFile('momir'))[manaValue] ?? []
    };
}
