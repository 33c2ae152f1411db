import { describeToken } from '../describeToken';

const FACE = { typeLine: 'Token Creature — Bird', text: '', power: '1', toughness: '1', colors: ['U'], keywords: [] };

it.each([
    ['1/1 blue, flying', { text: 'Flying (It is hard to block.)', keywords: ['Flying'] }],
    ['1/1 blue, with ability', { text: 'This token can’t block.' }],
    ['1/1 black-green', { colors: ['B', 'G'] }],
    ['1/1 colorless', { colors: [] }],
    ['1/1 artifact', { colors: [], typeLine: 'Token Artifact Creature — Thopter' }],
    ['1/1 blue enchantment', { typeLine: 'Token Enchantment Creature — Bird' }],
    ['Artifact', { colors: [], power: null, toughness: null, typeLine: 'Token Artifact — Treasure' }]
])('describes a token as "%s"', (expected, changes) => {
    expect(describeToken({ ...FACE, ...changes })).toBe(expected);
});
