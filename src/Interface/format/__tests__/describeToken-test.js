import { describeDistinctly, describeToken } from '../describeToken';

const FACE = {
    name: 'Bird',
    typeLine: 'Token Creature — Bird',
    text: '',
    power: '1',
    toughness: '1',
    colors: ['U'],
    keywords: []
};

it.each([
    ['1/1 blue, flying', { text: 'Flying (It is hard to block.)', keywords: ['Flying'] }],
    ['1/1 blue, with ability', { text: 'This token can’t block.' }],
    ['1/1 blue, haste, with ability', { text: 'Haste\nWhen it dies, scry 1.', keywords: ['Haste', 'Scry'] }],
    ['1/1 black-green', { colors: ['B', 'G'] }],
    ['1/1 colorless', { colors: [] }],
    ['1/1 artifact', { colors: [], typeLine: 'Token Artifact Creature — Thopter' }],
    ['1/1 blue enchantment', { typeLine: 'Token Enchantment Creature — Bird' }],
    ['Artifact', { colors: [], power: null, toughness: null, typeLine: 'Token Artifact — Treasure' }]
])('describes a token as "%s"', (expected, changes) => {
    expect(describeToken({ ...FACE, ...changes })).toBe(expected);
});

describe('describeDistinctly', () => {
    const face = { ...FACE, text: 'This token can’t block.' };

    it('omits the rules of a token whose stats distinguish it', () => {
        expect(describeDistinctly(face, [face, { ...face, power: '2' }])).toBe('1/1 blue, with ability');
    });

    it('quotes the rules of a token that differs from another only in them', () => {
        const otherFace = { ...FACE, text: 'This token attacks each combat if able.' };

        expect(describeDistinctly(face, [face, otherFace])).toBe('1/1 blue · This token can’t block.');
    });
});
