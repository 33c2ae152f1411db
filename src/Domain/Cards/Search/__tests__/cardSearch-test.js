import { buildCardSearchIndex, searchCards } from '../cardSearch';
import { createRecord } from 'test/cardServer/sampleCards/createRecord';
import { createDownloadedFixture } from 'test/createCatalogFixture';
import { runAllSteps } from 'test/runAllSteps';

// The sets from newest to oldest are emb, tid, cor and sta.
const CARDS = [
    { name: 'Bolt Hound', cost: '2R', type: 'Creature — Dog', set: 'sta' },
    { name: 'Lightning Bolt', cost: 'R', type: 'Instant', set: 'tid' },
    { name: 'Firebolt', cost: '1R', type: 'Sorcery', set: 'emb' },
    { name: 'Lim-Dûl’s Vault', type: 'Instant' },
    { name: 'Star Lit Path', type: 'Enchantment' },
    { name: 'Starlit', type: 'Enchantment' },
    { name: '_____ Goblin', type: 'Creature — Goblin' },
    { name: 'Ash Queen', type: 'Legendary Creature — Dragon', fields: { flavor_name: 'Terror of the Comet' } },
    { name: 'Cave Whelp', type: 'Creature — Dragon' },
    { name: 'Dragon Egg', type: 'Creature — Egg' },
    {
        layout: 'split',
        faces: [
            { name: 'Ebb', type: 'Instant' },
            { name: 'Glow', type: 'Instant' }
        ]
    }
];

let searchIndex;

function findNames(query, sort = 'name') {
    return searchCards(searchIndex, { query, sort }).rows.map((row) => searchIndex.cardList.names[row]);
}

beforeAll(async () => {
    const { catalog } = await createDownloadedFixture(CARDS.map(createRecord));
    searchIndex = runAllSteps(buildCardSearchIndex(await catalog.loadCardList(), catalog.getNameIndex()));
});

it.each(['', '  '])('lists every card for the blank query "%s"', (query) => {
    expect(findNames(query)).toHaveLength(CARDS.length);
});

it('ranks a name prefix, then a word prefix, then a substring', () => {
    expect(findNames('bolt')).toEqual(['Bolt Hound', 'Lightning Bolt', 'Firebolt']);
});

it('ranks the exact name first', () => {
    expect(findNames('starlit')).toEqual(['Starlit', 'Star Lit Path']);
});

it.each([
    ['releaseDate', ['Firebolt', 'Lightning Bolt', 'Bolt Hound']],
    ['manaValue', ['Lightning Bolt', 'Firebolt', 'Bolt Hound']]
])('orders the matches by %s', (sort, expectedNames) => {
    expect(findNames('bolt', sort)).toEqual(expectedNames);
});

it('matches two letters only at the start of a name', () => {
    expect(findNames('bo')).toEqual(['Bolt Hound']);
});

it.each(["Lim-Dul's Vault", 'LIM DÛLS VAULT', 'limdulsvault', ' vault  lim '])(
    'ignores case, accents, punctuation, spacing and word order in "%s"',
    (query) => {
        expect(searchCards(searchIndex, { query, sort: 'name' })).toEqual({
            rows: [searchIndex.cardList.names.indexOf('Lim-Dûl’s Vault')],
            isApproximate: false
        });
    }
);

it('matches the name of a second face', () => {
    expect(findNames('glow')).toEqual(['Ebb // Glow']);
});

it('does not match text that spans two adjacent names', () => {
    expect(findNames('eenbol')).toEqual([]);
});

it('lists type line matches after name matches', () => {
    expect(findNames('dragon')).toEqual(['Dragon Egg', 'Ash Queen', 'Cave Whelp']);
});

it('matches several type words, in the plural too', () => {
    expect(findNames('legendary dragons')).toEqual(['Ash Queen']);
});

it.each([
    ['___', ['_____ Goblin']],
    ['.*', []]
])('matches the symbols "%s" literally', (query, expectedNames) => {
    expect(findNames(query)).toEqual(expectedNames);
});

describe('without a match', () => {
    it.each([
        ['a misspelled name', 'lightening blot', 'Lightning Bolt'],
        ['a misspelled start of a name', 'ligthning', 'Lightning Bolt'],
        ['a flavor name', 'terror of the', 'Ash Queen']
    ])('suggests the card for %s', (_, query, expectedName) => {
        expect(findNames(query)).toEqual([expectedName]);
    });

    it('marks suggestions as approximate', () => {
        expect(searchCards(searchIndex, { query: 'ligthning', sort: 'name' }).isApproximate).toBe(true);
    });

    it.each(['qqqq zzzz', '稲妻', '9'.repeat(150)])('suggests nothing for "%s"', (query) => {
        expect(findNames(query)).toEqual([]);
    });
});
