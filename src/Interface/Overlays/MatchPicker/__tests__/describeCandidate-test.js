import { describeCandidate } from '../describeCandidate';

function createGoblin(fields) {
    const face = {
        typeLine: 'Token Creature — Goblin',
        text: '',
        power: '1',
        toughness: '1',
        colors: ['R'],
        keywords: []
    };
    return { kind: 'token', name: 'Goblin', faces: [{ ...face, ...fields }] };
}

const goblin = createGoblin({ text: 'This token can’t block.' });

it('omits the rules of a token whose stats distinguish it', () => {
    const otherGoblin = createGoblin({ power: '2' });

    expect(describeCandidate(goblin, [goblin, otherGoblin])).not.toContain('can’t block');
});

it('adds the rules of a token that differs from another only in them', () => {
    const otherGoblin = createGoblin({ text: 'This token attacks each combat if able.' });

    expect(describeCandidate(goblin, [goblin, otherGoblin])).toContain('can’t block');
});
