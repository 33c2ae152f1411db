import { buildTokenSearchIndex, searchTokens } from '../tokenSearch';

function createToken(name, { stats, artists = [], kinds = ['creature'] } = {}) {
    const [power = null, toughness = null] = stats?.split('/') ?? [];
    return { id: stats ? `${name} ${stats}` : name, face: { name, power, toughness }, artists, kinds };
}

const TOKENS = [
    createToken('Treasure', { kinds: ['artifact'], artists: ['Sample Studio A', 'Zoë Q. T. Exemplaire'] }),
    createToken('Zombie Army', { stats: '0/0' }),
    createToken('Zombie', { stats: '2/2', artists: ['Sample Studio A'] }),
    createToken('Pirate'),
    createToken('Zombie', { stats: '*/*' }),
    createToken('Ajani’s Pridemate'),
    createToken('Assembly-Worker', { kinds: ['creature', 'artifact'] }),
    createToken('Giant Rat'),
    createToken('Rat'),
    createToken('50/50 (Coin) 🪙')
];
const searchIndex = buildTokenSearchIndex(TOKENS);

const findIds = (query, kind = null) => searchTokens(searchIndex, { query, kind }).map(({ token }) => token.id);

it('keeps every token in order for a blank query', () => {
    expect(findIds('  ')).toEqual(TOKENS.map(({ id }) => id));
});

it('ranks exact names before longer ones, each in the order of the index', () => {
    expect(findIds('zombie')).toEqual(['Zombie 2/2', 'Zombie */*', 'Zombie Army 0/0']);
});

it('ranks the start of a word before its middle', () => {
    expect(findIds('rat')).toEqual(['Rat', 'Giant Rat', 'Pirate']);
});

it.each([
    ["AJANI'S", 'Ajani’s Pridemate'],
    ['ajanis  pride', 'Ajani’s Pridemate'],
    ['assemblyworker', 'Assembly-Worker'],
    ['worker assembly', 'Assembly-Worker'],
    ['tréasure', 'Treasure'],
    ['treasures', 'Treasure'],
    ['zoe', 'Treasure'],
    ['exempl', 'Treasure'],
    ['zombie sample', 'Zombie 2/2'],
    ['2/2 zombies', 'Zombie 2/2'],
    ['zombie 2/', 'Zombie 2/2'],
    ['X / X', 'Zombie */*'],
    ['50/50 (', '50/50 (Coin) 🪙'],
    ['🪙', '50/50 (Coin) 🪙']
])('matches "%s" to %s', (query, expectedId) => {
    expect(findIds(query)).toEqual([expectedId]);
});

it('reports the artist who matched', () => {
    expect(searchTokens(searchIndex, { query: 'zoe', kind: null })[0].artist).toBe('Zoë Q. T. Exemplaire');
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
