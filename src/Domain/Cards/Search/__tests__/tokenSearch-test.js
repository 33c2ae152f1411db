import { buildTokenSearchIndex, searchTokens } from '../tokenSearch';

function createToken(name, { stats, artists = [], kinds = ['creature'], ...faceFields } = {}) {
    const [power = null, toughness = null] = stats?.split('/') ?? [];
    const face = { name, typeLine: 'Token', power, toughness, colors: [], keywords: [], ...faceFields };
    return { id: stats ? `${name} ${stats}` : name, face, artists, kinds };
}

const TOKENS = [
    createToken('Treasure', { kinds: ['artifact'], artists: ['Sample Studio A', 'Zoë Q. T. Exemplaire'] }),
    createToken('Zombie Army', { stats: '0/0' }),
    createToken('Zombie', { stats: '2/2', colors: ['B'], artists: ['Sample Studio A'] }),
    createToken('Pirate', { text: 'Menace', keywords: ['Menace'] }),
    createToken('Zombie', { stats: '*/*' }),
    createToken('Ajani’s Pridemate'),
    createToken('Assembly-Worker', { kinds: ['creature', 'artifact'] }),
    createToken('Giant Rat'),
    createToken('Rat'),
    createToken('Cat Soldier'),
    createToken('Cat'),
    createToken('Wicked', { kinds: ['enchantment'], typeLine: 'Token Enchantment — Aura Role' }),
    createToken('50/50 (Coin) 🪙')
];
const searchIndex = buildTokenSearchIndex(TOKENS);

const runSearch = (query, kind = null) => searchTokens(searchIndex, { query, kind });
const findIds = (query, kind) => runSearch(query, kind).matches.map(({ token }) => token.id);

it('keeps every token in order for a blank query', () => {
    expect(findIds('  ')).toEqual(TOKENS.map(({ id }) => id));
});

it('ranks exact names before longer ones, each in the order of the index', () => {
    expect(findIds('zombie')).toEqual(['Zombie 2/2', 'Zombie */*', 'Zombie Army 0/0']);
});

it('ranks the start of a word before its middle', () => {
    expect(findIds('rat')).toEqual(['Rat', 'Giant Rat', 'Pirate']);
});

it('ranks the singular of a plural first', () => {
    expect(findIds('cats')).toEqual(['Cat', 'Cat Soldier']);
});

it.each([
    ["AJANI'S", 'Ajani’s Pridemate'],
    ['ajanis  pride', 'Ajani’s Pridemate'],
    ['assemblyworker', 'Assembly-Worker'],
    ['worker assembly', 'Assembly-Worker'],
    ['tréasure', 'Treasure'],
    ['treasures', 'Treasure'],
    ['Treasure tokens', 'Treasure'],
    ['black zombie', 'Zombie 2/2'],
    ['pirate with menace', 'Pirate'],
    ['wicked role', 'Wicked'],
    ['zoe', 'Treasure'],
    ['ex', 'Treasure'],
    ['exempl', 'Treasure'],
    ['zombie sample', 'Zombie 2/2'],
    ['2/2 zombies', 'Zombie 2/2'],
    ['2-2 zombie', 'Zombie 2/2'],
    ['zombie 2/', 'Zombie 2/2'],
    ['X / X', 'Zombie */*'],
    ['50/50 (', '50/50 (Coin) 🪙'],
    ['🪙', '50/50 (Coin) 🪙']
])('matches "%s" to %s', (query, expectedId) => {
    expect(findIds(query)).toEqual([expectedId]);
});

it('reports the artist who matched', () => {
    expect(runSearch('zoe').matches[0].artist).toBe('Zoë Q. T. Exemplaire');
});

it.each([
    ['Tresure', 'Treasure'],
    ['2/2 zombei', 'Zombie 2/2']
])('suggests a token for the misspelled "%s"', (query, expectedId) => {
    expect(runSearch(query)).toMatchObject({ matches: [{ token: { id: expectedId } }], isApproximate: true });
});

it('does not combine the names of two artists', () => {
    expect(findIds('zoe studio')).toEqual([]);
});

it('lists a token under each of its kinds', () => {
    expect(findIds('', 'artifact')).toEqual(['Treasure', 'Assembly-Worker']);
});

it('treats pattern syntax as text', () => {
    expect(findIds('.*')).toEqual([]);
});
