import { identifyRecord } from '../identifyRecord';
import { createRecord } from 'test/cardServer/sampleCards/createRecord';

const TOKEN = { set: 'temb', layout: 'token' };
const GOBLIN = { ...TOKEN, name: 'Goblin', type: 'Token Creature — Goblin', stats: '1/1', colors: 'R' };
const BEAR = { name: 'Bear', type: 'Creature — Bear' };

const listKinds = (card) => identifyRecord(createRecord(card)).map(({ kind }) => kind);
const getId = (card) => identifyRecord(createRecord(card))[0].id;

it('identifies a card by its oracle_id', () => {
    expect(getId({ ...BEAR, fields: { oracle_id: 'oracle-1' } })).toBe('oracle-1');
});

it('identifies a reversible card by the oracle_id of its face', () => {
    const face = { name: 'Bear', type_line: 'Creature — Bear', oracle_id: 'oracle-1' };

    expect(identifyRecord({ layout: 'reversible_card', card_faces: [face, { ...face }] })).toEqual([
        { id: 'oracle-1', kind: 'card', sources: [face] }
    ]);
});

it('accepts an unknown layout', () => {
    expect(listKinds({ ...BEAR, layout: 'triptych' })).toEqual(['card']);
});

it.each([
    ['an emblem', { layout: 'emblem', name: 'Orla Emblem', type: 'Emblem — Orla' }],
    ['a dungeon', { layout: 'normal', name: 'Old Mine', type: 'Dungeon' }],
    ['a helper of a token set', { layout: 'normal', name: 'Poison Counter', type: 'Card' }],
    ['a helper reprinted in another set', { set: 'cor', name: 'The Monarch', type: 'Card' }],
    ['a face-down helper', { name: 'Morph', type: 'Creature' }]
])('treats %s as a token', (_, card) => {
    expect(listKinds({ ...TOKEN, ...card })).toEqual(['token']);
});

it.each([
    ['an art card', { layout: 'art_series', faces: [BEAR, BEAR] }],
    ['a deck front card', { ...TOKEN, name: 'Goblins', type: 'Card', fields: { set_type: 'memorabilia' } }],
    ['a front_card record', { ...TOKEN, layout: 'front_card', name: 'Treasure', type: 'Card' }],
    ['a minigame', { name: 'Booster Race', type: 'Card', fields: { set_type: 'minigame' } }],
    ['a checklist', { ...TOKEN, name: 'Ember Peaks Checklist', type: 'Card' }]
])('ignores %s', (_, card) => {
    expect(listKinds(card)).toEqual([]);
});

it('returns one token per face of a double-faced token', () => {
    const faces = [GOBLIN, { name: 'Clue', type: 'Token Artifact — Clue' }];

    expect(listKinds({ ...TOKEN, layout: 'double_faced_token', faces })).toEqual(['token', 'token']);
});

it('ignores the full-art back of a token', () => {
    const faces = [GOBLIN, { name: 'Goblin', type: 'Token' }];

    expect(listKinds({ ...TOKEN, layout: 'double_faced_token', faces })).toEqual(['token']);
});

it.each(['Sacrifice this creature: Scry 1.', 'Sacrifice Goblin: Scry 1.', 'Sacrifice this token: Scry 1. (Look.)'])(
    'gives the wording "%s" the same token id',
    (text) => {
        expect(getId({ ...GOBLIN, text })).toBe(getId({ ...GOBLIN, text: 'Sacrifice this token: Scry 1.' }));
    }
);

it.each([{ stats: '2/1' }, { colors: 'BR' }, { text: 'Haste' }, { type: 'Token Artifact Creature — Goblin' }])(
    'gives a token with %j another id',
    (difference) => {
        expect(getId({ ...GOBLIN, ...difference })).not.toBe(getId(GOBLIN));
    }
);

it('keeps the token ids under which players have stored preferences', () => {
    expect(getId(GOBLIN)).toBe('token-goblin-1xx9ggn');
});
