import { clampGameOptions, getModeOptions } from '../modeState';

it.each([
    ['standard', null, { archenemyIndex: 0, isRolesOnly: false }],
    ['archenemy', { archenemyIndex: 2 }, { archenemyIndex: 2, isRolesOnly: false }],
    ['treachery', { identities: [{ identityId: null }] }, { archenemyIndex: 0, isRolesOnly: true }]
])('returns the options of a game of %s', (mode, modeState, expectedOptions) => {
    expect(getModeOptions({ mode, modeState })).toEqual(expectedOptions);
});

it('raises the player count to Treachery’s minimum', () => {
    expect(clampGameOptions({ mode: 'treachery', playerCount: 2, archenemyIndex: 0 }).playerCount).toBe(4);
});

it('moves the archenemy from a removed seat to the last seat', () => {
    expect(clampGameOptions({ mode: 'archenemy', playerCount: 3, archenemyIndex: 5 }).archenemyIndex).toBe(2);
});
