import { createRecord } from 'test/cardServer/sampleCards/createRecord';
import { findTokenRecord } from 'test/cardServer/sampleCards/tokens';
import { createDownloadedFixture } from 'test/createCatalogFixture';

const BEAR = { name: 'Bear', cost: '1G', type: 'Creature — Bear', stats: '2/2' };
const FOREST = { name: 'Forest', type: 'Basic Land — Forest' };

let sampleCatalog;

beforeAll(async () => {
    sampleCatalog = (await createDownloadedFixture()).catalog;
});

const importCards = async (cards) => (await createDownloadedFixture(cards.map(createRecord))).catalog;
const findToken = (name) => sampleCatalog.store.getState().tokens.find(({ face }) => face.name === name);

async function loadCardByName(catalog, name) {
    const { ids, names } = await catalog.loadCardList();
    return catalog.loadCard(ids[names.indexOf(name)]);
}

describe('tokens', () => {
    it('lists the most-made token first', () => {
        expect(sampleCatalog.store.getState().tokens[0]).toMatchObject({ face: { name: 'Treasure' }, makerCount: 5 });
    });

    it('merges the printings of one illustration into one artwork', async () => {
        const { printings, artworks } = await sampleCatalog.loadCard(findToken('Treasure').id);

        expect([printings.length, artworks.length]).toEqual([7, 6]);
    });

    it('marks crossover art per printing', async () => {
        const { artworks } = await sampleCatalog.loadCard(findToken('Treasure').id);

        expect(artworks.filter(({ isCrossover }) => isCrossover)).toMatchObject([{ setName: 'Starfarers Tokens' }]);
    });

    it('links a card only to the Role that it names', async () => {
        const { tokenIds } = await loadCardByName(sampleCatalog, 'Séance Gone Wrong');

        expect(tokenIds).toEqual([findToken('Cursed').id]);
    });

    it('links a card to a token whose referenced printing is absent', async () => {
        const clue = findTokenRecord('Clue');
        const maker = createRecord({ ...BEAR, makes: [{ ...clue, id: 'absent' }] });
        const { catalog } = await createDownloadedFixture([clue, maker]);

        expect((await loadCardByName(catalog, 'Bear')).tokenIds).toEqual([findToken('Clue').id]);
    });
});

describe('cards', () => {
    it('resolves null for an unknown id', async () => {
        expect(await sampleCatalog.loadCard('unknown')).toBeNull();
    });

    it.each([
        ['the usual form', createRecord(BEAR).image_uris],
        ['another form', { small: 'https://a.scryfall.io/s', normal: 'https://b.scryfall.io/n?1', art_crop: 'a' }]
    ])('restores image addresses of %s exactly', async (_, uris) => {
        const catalog = await importCards([{ ...BEAR, fields: { image_uris: uris } }]);

        const { artworks } = await loadCardByName(catalog, 'Bear');

        expect(artworks[0].images).toEqual([{ small: uris.small, normal: uris.normal, art: uris.art_crop }]);
    });

    it.each([{ lang: 'ja' }, { image_status: 'missing' }, { digital: true }, { border_color: 'borderless' }])(
        'prefers an older printing as the default to one with %j',
        async (fields) => {
            const catalog = await importCards([{ ...BEAR, set: 'emb', fields }, BEAR]);

            expect((await loadCardByName(catalog, 'Bear')).artworks[0].setCode).toBe('cor');
        }
    );

    it.each(['moonlitprowler', 'captainofthecomet', 'wickedrole'])('indexes the alias %s', (key) => {
        expect(sampleCatalog.getNameIndex().findExactTerm(key).entries).toMatchObject([{ isAlias: true }]);
    });
});

describe('the card list', () => {
    const CARDS = [
        { ...BEAR, name: 'Zebra', cost: '1', set: 'tid' },
        { ...BEAR, name: 'Éland', cost: '10', set: 'emb' },
        { ...BEAR, name: 'ape', cost: '2', set: 'cor' }
    ];

    it('is in name order, whatever the case or accents', async () => {
        const { names } = await (await importCards(CARDS)).loadCardList();

        expect(names).toEqual(['ape', 'Éland', 'Zebra']);
    });

    it('prefers a regular printing to a promo of the same date as the first printing', async () => {
        const promo = { ...BEAR, illustration: 'promo', fields: { set: 'pcor', promo: true } };

        const { setCodes } = await (await importCards([promo, BEAR])).loadCardList();

        expect(setCodes).toEqual(['cor']);
    });

    it.each([
        ['manaValueOrder', ['Zebra', 'ape', 'Éland']],
        ['releaseDateOrder', ['Éland', 'Zebra', 'ape']]
    ])('stores %s', async (orderName, expectedNames) => {
        const list = await (await importCards(CARDS)).loadCardList();

        expect(list[orderName].map((index) => list.names[index])).toEqual(expectedNames);
    });
});

describe('Momir creatures', () => {
    it('counts a reprinted card once', async () => {
        const catalog = await importCards([BEAR, { ...BEAR, set: 'emb' }]);

        expect(await catalog.loadMomirCardIds(2)).toHaveLength(1);
    });

    it.each([
        ['a card that is not legal on paper', { ...BEAR, set: 'jok' }],
        ['a back face', { layout: 'transform', faces: [{ name: 'Den', cost: '2', type: 'Artifact' }, BEAR] }],
        ['a meld result', { ...BEAR, fields: { all_parts: [{ component: 'meld_result', name: 'Bear' }] } }]
    ])('excludes %s', async (_, card) => {
        const catalog = await importCards([card, { ...BEAR, name: 'Cub', fields: { oracle_id: 'cub' } }]);

        expect(await catalog.loadMomirCardIds(2)).toEqual(['cub']);
    });
});

describe('sets', () => {
    const listBoosterFlags = async (cards) =>
        Object.fromEntries(
            (await (await importCards(cards)).loadSetCards('cor')).map(({ name, isInBooster }) => [name, isInBooster])
        );

    it('lists sets newest first, without token sets', async () => {
        const codes = (await sampleCatalog.loadSets()).map(({ code }) => code);

        expect(codes).toEqual(['emb', 'tid', 'cor', 'sta', 'arx', 'pla', 'jok']);
    });

    it('counts distinct booster names per rarity', async () => {
        const catalog = await importCards([BEAR, { ...BEAR, illustration: 'second' }, FOREST]);

        expect((await catalog.loadSets())[0].boosterCounts).toEqual({ common: 1, basicLand: 1 });
    });

    it('orders a set by collector number', async () => {
        const describeCard = (number) => ({ ...BEAR, name: number, fields: { collector_number: number } });
        const catalog = await importCards(['10', '9★', '9', '100'].map(describeCard));

        expect((await catalog.loadSetCards('cor')).map(({ name }) => name)).toEqual(['9', '9★', '10', '100']);
    });

    it('follows the booster flag in a set that has it', async () => {
        const flags = await listBoosterFlags([BEAR, { ...BEAR, name: 'Cub', fields: { booster: false } }]);

        expect(flags).toEqual({ Bear: true, Cub: false });
    });

    it('puts every card in boosters when the set flags none', async () => {
        expect(await listBoosterFlags([{ ...BEAR, fields: { booster: false } }])).toEqual({ Bear: true });
    });

    it('puts basic lands in boosters when the set flags only spells', async () => {
        expect((await listBoosterFlags([BEAR, { ...FOREST, fields: { booster: false } }])).Forest).toBe(true);
    });
});

it('separates schemes, planes and phenomena', async () => {
    const { schemes, planes, phenomena } = await sampleCatalog.loadModeCards();

    expect([schemes.length, planes.length, phenomena.length]).toEqual([12, 40, 4]);
});
