import { parse, safeParse } from 'valibot';

import { EMPTY_TOKEN_DRAFT, tokenDraftSchema, truncateDraft } from '../tokenDraft';

const createDraft = (changes) => ({ ...EMPTY_TOKEN_DRAFT, name: 'Biscuit', ...changes });

function listErrors(changes) {
    const { issues = [] } = safeParse(tokenDraftSchema, createDraft(changes));
    return issues.map(({ path, message }) => `${path[0].key}: ${message}`);
}

it.each([
    [{ name: '   ' }, 'name: missingName'],
    [{ name: 'a'.repeat(41) }, 'name: tooLong'],
    [{ typeLine: '' }, 'typeLine: missingTypeLine'],
    [{ text: 'a'.repeat(401) }, 'text: tooLong'],
    [{ power: '2' }, 'toughness: missingStat'],
    [{ toughness: '2' }, 'power: missingStat'],
    [{ power: 'two', toughness: '2' }, 'power: invalidStat'],
    [{ power: '1', toughness: '1000' }, 'toughness: invalidStat']
])('rejects invalid draft %#', (changes, expectedError) => {
    expect(listErrors(changes)).toEqual([expectedError]);
});

it.each(['0', '999', '-1', '*', 'x', '1 + *'])('accepts the stat "%s"', (stat) => {
    expect(listErrors({ power: stat, toughness: stat })).toEqual([]);
});

it('counts an emoji as one character', () => {
    expect(listErrors({ name: '🐉'.repeat(40) })).toEqual([]);
});

it('normalizes the spacing of a name and keeps its symbols', () => {
    expect(parse(tokenDraftSchema, createDraft({ name: ' “Sir”\n ../Biscuit 🐶 ' })).name).toBe('“Sir” ../Biscuit 🐶');
});

it('truncates an overlong draft between code points', () => {
    expect(truncateDraft(createDraft({ name: '🐉'.repeat(50) })).name).toBe('🐉'.repeat(40));
});
